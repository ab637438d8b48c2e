import type { ReactElement } from "react";

import { DIARY_KINDS, type DiaryEntry, MAX_ENTRY_PHOTO_COUNT } from "../../domain/diary/diaryEntry";
import { useDiaryEntryFormSource } from "../../hooks/diary";
import type { FormSource } from "../../hooks/useFormSource";
import { useTranslation } from "../../hooks/useTranslation";
import type { FormParams, StackScreenProps } from "../../navigation/routes";
import { RecordUnavailableScreen } from "../common/RecordUnavailableScreen";
import { ChipField } from "../form/ChoiceField";
import { DateField } from "../form/DateField";
import { DeleteButton } from "../form/DeleteButton";
import { FormScreen } from "../form/FormScreen";
import { IdolField } from "../form/IdolField";
import { PhotoGridField } from "../form/PhotoGridField";
import { TextField } from "../form/TextField";
import { PlanFields } from "./PlanFields";
import { useDiaryEntryForm } from "./useDiaryEntryForm";
import { VenueField } from "./VenueField";

function DiaryEntryForm({
  source,
  params,
}: {
  source: FormSource<DiaryEntry>;
  params: FormParams;
}): ReactElement {
  const { t } = useTranslation();
  const { form, photoImport, confirmAndDelete } = useDiaryEntryForm(source, params);
  const { getFieldProps } = form;
  const { record } = source;
  return (
    <FormScreen
      title={t(record ? "diary.editTitle" : "diary.newTitle")}
      form={form}
      photoImport={photoImport}
    >
      <TextField {...getFieldProps("title")} label={t("common.title")} />
      <DateField {...getFieldProps("date")} label={t("common.date")} />
      <ChipField
        {...getFieldProps("kind")}
        label={t("common.kind")}
        options={DIARY_KINDS.map((value) => ({ value, label: t(`diary.kinds.${value}`) }))}
      />
      <IdolField {...getFieldProps("idolId")} />
      <PhotoGridField
        {...getFieldProps("photoPaths")}
        photoImport={photoImport}
        limit={MAX_ENTRY_PHOTO_COUNT}
        marking="cover"
      />
      <TextField
        {...getFieldProps("text")}
        label={t("diary.text")}
        placeholder={t("diary.textPlaceholder")}
        multiline
      />
      <VenueField {...getFieldProps("venue")} />
      <TextField {...getFieldProps("seat")} label={t("diary.seat")} />
      <PlanFields form={form} />
      {record && (
        <DeleteButton
          form={form}
          recordId={record.id}
          label={t("diary.delete")}
          onDelete={() => confirmAndDelete(record)}
        />
      )}
    </FormScreen>
  );
}

export function DiaryEntryFormScreen({
  route: { params },
}: StackScreenProps<"DiaryEntryForm">): ReactElement {
  const source = useDiaryEntryFormSource(params.id ?? null);
  if (!source) return <RecordUnavailableScreen isLoading={source === undefined} />;
  return <DiaryEntryForm source={source} params={params} />;
}
