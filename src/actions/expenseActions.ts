import type { SqlExecutor } from "../db/database";
import { requireRecord } from "../domain/errors";
import { type ExpenseInput, expenseInputSchema } from "../domain/expense/expense";
import { deleteExpenseRow, findExpense, upsertExpenses } from "../repositories/expenseRepository";
import { findMerchItem, upsertMerchItems } from "../repositories/merchRepository";
import type { AppServices } from "./appServices";
import { commitChange, findEditedRecord, getRecordIdentity } from "./commitChange";

/** An item bought without a price takes the amount of the expense recorded for it. */
async function prepareLinkedMerchItem(
  executor: SqlExecutor,
  id: string,
  amount: number,
): Promise<void> {
  const item = requireRecord(await findMerchItem(executor, id), id);
  if (item.status === "wanted")
    throw new Error(`merch item ${id} is wanted and cannot have an expense`);
  if (item.price === null) await upsertMerchItems(executor, [{ ...item, price: amount }]);
}

/** Creates an expense when `id` is null. Returns the expense's id. */
export async function saveExpense(
  services: AppServices,
  id: string | null,
  input: ExpenseInput,
): Promise<string> {
  const fields = expenseInputSchema.parse(input);
  return commitChange(services, async (transaction) => {
    const identity = getRecordIdentity(await findEditedRecord(transaction, findExpense, id));
    if (fields.merchItemId !== null) {
      await prepareLinkedMerchItem(transaction, fields.merchItemId, fields.amount);
    }
    await upsertExpenses(transaction, [{ ...fields, ...identity }]);
    return identity.id;
  });
}

export function linkExpenseToDiaryEntry(
  services: AppServices,
  id: string,
  diaryEntryId: string,
): Promise<void> {
  return commitChange(services, async (transaction) => {
    const expense = requireRecord(await findExpense(transaction, id), id);
    await upsertExpenses(transaction, [{ ...expense, diaryEntryId }]);
  });
}

export function deleteExpense(services: AppServices, id: string): Promise<void> {
  return commitChange(services, (transaction) => deleteExpenseRow(transaction, id));
}
