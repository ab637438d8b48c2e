import {
  type DiaryEntry,
  type DiaryEntryInput,
  diaryEntryInputSchema,
  MAX_ENTRY_PHOTO_COUNT,
} from "../../domain/diary/diaryEntry";
import type { DraftTarget } from "../../domain/draft/draft";
import { useDeleteDiaryEntry, useSaveDiaryEntry } from "../../hooks/diary";
import type { FormSource } from "../../hooks/useFormSource";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { type FormParams, useStackNavigation } from "../../navigation/routes";
import { useDefaultIdolId } from "../form/IdolField";
import { useConfirmDelete } from "../form/useConfirmDelete";
import { type Form, useForm } from "../form/useForm";
import { useMultiplePhotoImport } from "../form/useFormPhotos";
import type { PhotoImport } from "../form/usePhotoImport";

type DiaryEntryFormModel = {
  form: Form<DiaryEntryInput>;
  photoImport: PhotoImport;
  confirmAndDelete: (entry: DiaryEntry) => Promise<boolean>;
};

export function useDiaryEntryForm(
  { record, draft }: FormSource<DiaryEntry>,
  params: FormParams,
): DiaryEntryFormModel {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const saveDiaryEntry = useSaveDiaryEntry();
  const deleteDiaryEntry = useDeleteDiaryEntry();
  const confirmDelete = useConfirmDelete();
  const today = useToday();
  const idolId = useDefaultIdolId(params.idolId);
  const target: DraftTarget = { form: "diaryEntry", recordId: record?.id ?? null };

  const form = useForm<DiaryEntryInput, DiaryEntryInput>({
    initialValues: record ?? {
      date: params.date ?? today,
      title: "",
      kind: "live",
      idolId,
      venue: null,
      seat: null,
      text: null,
      photoPaths: [],
      reminders: [],
      ticketStatus: null,
      resultDate: null,
      paymentDeadline: null,
    },
    schema: diaryEntryInputSchema,
    draft: { target, restored: draft },
    async save(input) {
      const id = await saveDiaryEntry(target.recordId, input);
      return record ? navigation.goBack : () => navigation.replace("DiaryEntry", { id });
    },
  });

  return {
    form,
    photoImport: useMultiplePhotoImport(form, target, params, MAX_ENTRY_PHOTO_COUNT),
    async confirmAndDelete({ id, title }) {
      if (!(await confirmDelete(t("form.deleteTitle", { name: title }), t("diary.deleteMessage"))))
        return false;
      await deleteDiaryEntry(id);
      return true;
    },
  };
}
