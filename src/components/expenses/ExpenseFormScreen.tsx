import type { ReactElement } from "react";

import type { Expense } from "../../domain/expense/expense";
import { useExpenseFormSource, useLastCategoryId } from "../../hooks/expenses";
import { useTranslation } from "../../hooks/useTranslation";
import type { StackRoutes, StackScreenProps } from "../../navigation/routes";
import { RecordUnavailableScreen } from "../common/RecordUnavailableScreen";
import { LeadingAmountField } from "../form/AmountField";
import { CategoryField } from "../form/CategoryField";
import { DateField } from "../form/DateField";
import { DeleteButton } from "../form/DeleteButton";
import { FormScreen } from "../form/FormScreen";
import { IdolField } from "../form/IdolField";
import { TextField } from "../form/TextField";
import { DiaryEntryField } from "./DiaryEntryField";
import { useExpenseForm } from "./useExpenseForm";

function ExpenseForm({
  record,
  params,
}: {
  record: Expense | null;
  params: StackRoutes["ExpenseForm"];
}): ReactElement {
  const { t } = useTranslation();
  const { form, confirmAndDelete } = useExpenseForm(record, params);
  const { getFieldProps } = form;
  return (
    <FormScreen title={t(record ? "expense.editTitle" : "expense.newTitle")} form={form}>
      <LeadingAmountField
        {...getFieldProps("amount")}
        label={t("expense.amount")}
        autoFocus={record === null && params.amount === undefined}
      />
      <CategoryField {...getFieldProps("categoryId")} />
      <IdolField {...getFieldProps("idolId")} />
      <DateField {...getFieldProps("date")} label={t("common.date")} />
      <TextField {...getFieldProps("notes")} label={t("common.notes")} multiline />
      <DiaryEntryField {...getFieldProps("diaryEntryId")} />
      {record && (
        <DeleteButton
          form={form}
          recordId={record.id}
          label={t("expense.delete")}
          onDelete={() => confirmAndDelete(record)}
        />
      )}
    </FormScreen>
  );
}

export function ExpenseFormScreen({
  route: { params },
}: StackScreenProps<"ExpenseForm">): ReactElement {
  const source = useExpenseFormSource(params.id ?? null);
  const lastCategoryId = useLastCategoryId();
  if (!source || lastCategoryId === undefined)
    return <RecordUnavailableScreen isLoading={source !== null} />;
  return (
    <ExpenseForm
      record={source.record}
      params={{ categoryId: lastCategoryId ?? undefined, ...params }}
    />
  );
}
