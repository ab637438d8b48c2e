import type { DraftTarget } from "../../domain/draft/draft";
import {
  getLinkedExpenseQuestion,
  type LinkedExpenseChange,
} from "../../domain/merch/linkedExpense";
import {
  createMerchFormSchema,
  type MerchFormValues,
  type MerchSubmission,
} from "../../domain/merch/merchForm";
import type { MerchItem } from "../../domain/merch/merchItem";
import { useDeleteMerchItem, useSaveMerchItem } from "../../hooks/merch";
import type { FormSource } from "../../hooks/useFormSource";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { type FormParams, useStackNavigation } from "../../navigation/routes";
import { getAmountText } from "../form/AmountField";
import { useConfirmDelete } from "../form/useConfirmDelete";
import { type Form, useForm } from "../form/useForm";
import { useSinglePhotoImport } from "../form/useFormPhotos";
import type { PhotoImport } from "../form/usePhotoImport";
import { useNewMerchValues } from "./MerchCommonFields";

type MerchFormModel = {
  form: Form<MerchFormValues>;
  photoImport: PhotoImport;
  confirmAndDelete: (item: MerchItem) => Promise<boolean>;
};

export function useMerchForm(
  { record, draft }: FormSource<MerchItem>,
  params: FormParams,
): MerchFormModel {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showAlert } = useServices();
  const { currency } = useReferenceData();
  const newValues = useNewMerchValues(params);
  const saveMerchItem = useSaveMerchItem();
  const deleteMerchItem = useDeleteMerchItem();
  const confirmDelete = useConfirmDelete();
  const target: DraftTarget = { form: "merch", recordId: record?.id ?? null };

  /** Asks at most one question. Resolves with null when the user cancels the save. */
  async function chooseExpenseChange({
    input,
    expenseCategoryId,
  }: MerchSubmission): Promise<LinkedExpenseChange | null> {
    if (!record?.linkedExpenseId) {
      return expenseCategoryId === null
        ? { kind: "keep" }
        : { kind: "create", categoryId: expenseCategoryId };
    }
    const question = getLinkedExpenseQuestion(record, input);
    if (question === null) return { kind: "keep" };
    return showAlert<LinkedExpenseChange>({
      title: t(`merch.linkedExpense.${question}Title`),
      message: t(`merch.linkedExpense.${question}Message`),
      cancelLabel: t("common.cancel"),
      buttons:
        question === "update"
          ? [
              { label: t("merch.linkedExpense.leave"), value: { kind: "keep" } },
              { label: t("merch.linkedExpense.update"), value: { kind: "update" } },
            ]
          : [
              {
                label: t("merch.linkedExpense.delete"),
                value: { kind: "delete" },
                isDestructive: true,
              },
              { label: t("merch.linkedExpense.unlink"), value: { kind: "unlink" } },
            ],
    });
  }

  const form = useForm<MerchFormValues, MerchSubmission>({
    initialValues: {
      ...newValues,
      photoPath: null,
      notes: null,
      ...record,
      price: getAmountText(record?.price, currency),
      quantity: String(record?.quantity ?? 1),
    },
    schema: createMerchFormSchema(currency),
    draft: { target, restored: draft },
    async save(submission) {
      const expenseChange = await chooseExpenseChange(submission);
      if (expenseChange === null) return null;
      await saveMerchItem(target.recordId, submission.input, expenseChange);
      return navigation.goBack;
    },
  });

  /** Resolves with whether to delete the linked expense too, or null on cancellation. */
  async function askAboutDeletion(item: MerchItem): Promise<boolean | null> {
    const title = t("form.deleteTitle", { name: item.name });
    if (item.linkedExpenseId === null) return (await confirmDelete(title)) ? false : null;
    return showAlert({
      title,
      message: t("merch.deleteMessage"),
      cancelLabel: t("common.cancel"),
      buttons: [
        { label: t("merch.deleteBoth"), value: true, isDestructive: true },
        { label: t("merch.deleteKeepingExpense"), value: false },
      ],
    });
  }

  return {
    form,
    photoImport: useSinglePhotoImport(form, target, params),
    async confirmAndDelete(item) {
      const deleteLinkedExpense = await askAboutDeletion(item);
      if (deleteLinkedExpense === null) return false;
      await deleteMerchItem(item.id, { deleteLinkedExpense });
      return true;
    },
  };
}
