import type { SqlExecutor } from "../db/database";
import { toLocalDate } from "../domain/date/localDate";
import { requireRecord } from "../domain/errors";
import type { Expense } from "../domain/expense/expense";
import {
  canHaveExpense,
  getLinkedExpenseUpdate,
  type LinkedExpenseChange,
} from "../domain/merch/linkedExpense";
import type { BulkMerchSubmission } from "../domain/merch/merchForm";
import {
  clearUnusedMerchDates,
  type MerchInput,
  type MerchItem,
  merchInputSchema,
  type StoredMerchItem,
} from "../domain/merch/merchItem";
import { deleteDraftRow, deleteOrphanedDraftRows } from "../repositories/draftRepository";
import { deleteExpenseRow, findExpense, upsertExpenses } from "../repositories/expenseRepository";
import {
  deleteMerchItemRow,
  findMerchItem,
  upsertMerchItems,
} from "../repositories/merchRepository";
import type { AppServices } from "./appServices";
import { commitChange, findEditedRecord, getRecordIdentity } from "./commitChange";
import { deleteUnusedPhotos } from "./photoActions";
import { reconcileReminders } from "./reconcileReminders";

function createMerchExpense(item: StoredMerchItem, categoryId: string): Expense {
  if (!canHaveExpense(item)) {
    throw new Error(
      `merch with status ${item.status} and price ${item.price} cannot have an expense`,
    );
  }
  return {
    ...getRecordIdentity(null),
    amount: item.price,
    idolId: item.idolId,
    categoryId,
    date: item.purchaseDate ?? toLocalDate(new Date()),
    notes: item.name,
    merchItemId: item.id,
    diaryEntryId: null,
  };
}

async function applyExpenseChange(
  executor: SqlExecutor,
  previous: MerchItem | null,
  item: StoredMerchItem,
  change: LinkedExpenseChange,
): Promise<void> {
  if (change.kind === "create") {
    return upsertExpenses(executor, [createMerchExpense(item, change.categoryId)]);
  }
  const expense = await findEditedRecord(executor, findExpense, previous?.linkedExpenseId ?? null);
  if (previous === null || expense === null) return;

  if (change.kind === "delete") {
    await deleteExpenseRow(executor, expense.id);
  } else if (change.kind === "unlink" || !canHaveExpense(item)) {
    await upsertExpenses(executor, [{ ...expense, merchItemId: null }]);
  } else if (change.kind === "update") {
    await upsertExpenses(executor, [{ ...expense, ...getLinkedExpenseUpdate(previous, item) }]);
  }
}

/** Creates an item when `id` is null. Returns the item's id. */
export async function saveMerchItem(
  services: AppServices,
  id: string | null,
  input: MerchInput,
  expenseChange: LinkedExpenseChange,
): Promise<string> {
  const fields = clearUnusedMerchDates(merchInputSchema.parse(input));
  const savedId = await commitChange(services, async (transaction) => {
    const previous = await findEditedRecord(transaction, findMerchItem, id);
    const item = { ...fields, ...getRecordIdentity(previous) };
    await upsertMerchItems(transaction, [item]);
    await applyExpenseChange(transaction, previous, item, expenseChange);
    await deleteDraftRow(transaction, { form: "merch", recordId: id });
    return item.id;
  });
  await deleteUnusedPhotos(services);
  await reconcileReminders(services);
  return savedId;
}

/** Adds every item, each with its own expense when `expenseCategoryId` is set, or none. */
export async function addMerchItems(
  services: AppServices,
  { inputs, expenseCategoryId }: BulkMerchSubmission,
): Promise<void> {
  const items = inputs.map((input) => ({
    ...clearUnusedMerchDates(merchInputSchema.parse(input)),
    ...getRecordIdentity(null),
  }));
  await commitChange(services, async (transaction) => {
    await upsertMerchItems(transaction, items);
    if (expenseCategoryId !== null) {
      await upsertExpenses(
        transaction,
        items.map((item) => createMerchExpense(item, expenseCategoryId)),
      );
    }
    await deleteDraftRow(transaction, { form: "bulkMerch", recordId: null });
  });
  await deleteUnusedPhotos(services);
  await reconcileReminders(services);
}

/** A Wanted item is bought today; a pre-order keeps its purchase date. */
export async function markMerchItemOwned(services: AppServices, id: string): Promise<void> {
  await commitChange(services, async (transaction) => {
    const item = requireRecord(await findMerchItem(transaction, id), id);
    const purchaseDate = item.status === "wanted" ? toLocalDate(new Date()) : item.purchaseDate;
    await upsertMerchItems(transaction, [
      { ...item, status: "owned", purchaseDate, expectedDate: null },
    ]);
  });
  await reconcileReminders(services);
}

export async function deleteMerchItem(
  services: AppServices,
  id: string,
  { deleteLinkedExpense }: { deleteLinkedExpense: boolean },
): Promise<void> {
  await commitChange(services, async (transaction) => {
    const expenseId = (await findMerchItem(transaction, id))?.linkedExpenseId;
    if (deleteLinkedExpense && expenseId) await deleteExpenseRow(transaction, expenseId);
    await deleteMerchItemRow(transaction, id);
    await deleteOrphanedDraftRows(transaction);
  });
  await deleteUnusedPhotos(services);
  await reconcileReminders(services);
}
