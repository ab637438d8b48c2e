import { selectActiveCategoryId } from "../../domain/category/category";
import {
  createExpenseFormSchema,
  type Expense,
  type ExpenseFormValues,
  type ExpenseInput,
} from "../../domain/expense/expense";
import { useDeleteExpense, useSaveExpense } from "../../hooks/expenses";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { type StackRoutes, useStackNavigation } from "../../navigation/routes";
import { getAmountText } from "../form/AmountField";
import { useDefaultIdolId } from "../form/IdolField";
import { useConfirmDelete } from "../form/useConfirmDelete";
import { type Form, useForm } from "../form/useForm";

type ExpenseFormModel = {
  form: Form<ExpenseFormValues>;
  confirmAndDelete: (expense: Expense) => Promise<boolean>;
};

/** A new expense starts from `params`, and otherwise from today and the main idol. */
export function useExpenseForm(
  record: Expense | null,
  params: StackRoutes["ExpenseForm"],
): ExpenseFormModel {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { currency, categories } = useReferenceData();
  const saveExpense = useSaveExpense();
  const deleteExpense = useDeleteExpense();
  const confirmDelete = useConfirmDelete();
  const today = useToday();
  const idolId = useDefaultIdolId(params.idolId);

  const form = useForm<ExpenseFormValues, ExpenseInput>({
    initialValues: {
      idolId,
      categoryId: selectActiveCategoryId(categories, params.categoryId ?? null),
      date: params.date ?? today,
      notes: params.notes ?? null,
      merchItemId: params.merchItemId ?? null,
      diaryEntryId: params.diaryEntryId ?? null,
      ...record,
      amount: getAmountText(record?.amount ?? params.amount, currency),
    },
    schema: createExpenseFormSchema(currency),
    async save(input) {
      await saveExpense(record?.id ?? null, input);
      return navigation.goBack;
    },
  });

  async function confirmAndDelete({ id, merchItemId }: Expense): Promise<boolean> {
    const message = merchItemId === null ? undefined : t("expense.deleteLinkedMessage");
    if (!(await confirmDelete(t("expense.deleteTitle"), message))) return false;
    await deleteExpense(id);
    return true;
  }

  return { form, confirmAndDelete };
}
