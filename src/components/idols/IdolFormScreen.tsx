import type { ReactElement } from "react";

import { type Idol, parseHexColor } from "../../domain/idol/idol";
import { useIdolFormSource } from "../../hooks/idols";
import type { FormSource } from "../../hooks/useFormSource";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import type { FormParams, StackScreenProps } from "../../navigation/routes";
import { ThemeScope } from "../../theme/ThemeScope";
import { Card } from "../common/Card";
import { Columns } from "../common/Columns";
import { RecordUnavailableScreen } from "../common/RecordUnavailableScreen";
import { RECORD_ICONS } from "../common/recordIcons";
import { ToggleRow } from "../common/ToggleRow";
import { OptionalDateField } from "../form/DateField";
import { DeleteButton } from "../form/DeleteButton";
import { FormScreen } from "../form/FormScreen";
import { SinglePhotoField } from "../form/SinglePhotoField";
import { TextField } from "../form/TextField";
import { ColorField } from "./ColorField";
import { useIdolForm } from "./useIdolForm";

function IdolForm({
  source,
  params,
}: {
  source: FormSource<Idol>;
  params: FormParams;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, photoImport, mainLockReason, confirmAndDelete } = useIdolForm(source, params);
  const { getFieldProps, values } = form;
  const { record } = source;

  return (
    <ThemeScope color={parseHexColor(values.color) ?? undefined}>
      <FormScreen
        title={t(record ? "idol.editTitle" : "idol.newTitle")}
        form={form}
        photoImport={photoImport}
      >
        <SinglePhotoField
          {...getFieldProps("photoPath")}
          photoImport={photoImport}
          placeholderIcon={RECORD_ICONS.idol}
        />
        <TextField {...getFieldProps("name")} label={t("common.name")} autoCapitalize="words" />
        <Columns>
          <TextField
            {...getFieldProps("genre")}
            label={t("idol.genre")}
            placeholder={t("idol.genrePlaceholder")}
          />
          <OptionalDateField
            {...getFieldProps("fanSince")}
            label={t("idol.fanSince")}
            dateStyle="date"
            maximumDate={today}
          />
        </Columns>
        <ColorField {...getFieldProps("color")} />
        <Card>
          <ToggleRow
            label={t("idol.setAsMain")}
            hint={mainLockReason ?? t("idol.setAsMainHint")}
            value={values.isMain || mainLockReason !== null}
            onChange={(isMain) => form.update({ isMain })}
            isDisabled={mainLockReason !== null}
          />
        </Card>
        <TextField {...getFieldProps("notes")} label={t("common.notes")} multiline />
        {record && (
          <DeleteButton
            form={form}
            recordId={record.id}
            label={t("idol.delete")}
            onDelete={() => confirmAndDelete(record)}
          />
        )}
      </FormScreen>
    </ThemeScope>
  );
}

export function IdolFormScreen({ route: { params } }: StackScreenProps<"IdolForm">): ReactElement {
  const source = useIdolFormSource(params.id ?? null);
  if (!source) return <RecordUnavailableScreen isLoading={source === undefined} />;
  return <IdolForm source={source} params={params} />;
}
