import type { ExpenseInput } from "../expense/expense";
import type { MerchInput, MerchItem } from "./merchItem";

/** What a merch save does to the item's expense. */
export type LinkedExpenseChange =
  { kind: "keep" | "update" | "unlink" | "delete" } | { kind: "create"; categoryId: string };

export function canHaveExpense<T extends Pick<MerchInput, "price" | "status">>(
  item: T,
): item is T & { price: number } {
  return item.price !== null && item.status !== "wanted";
}

/** Returns the expense fields that an edit changes; fields that the edit left alone are absent. */
export function getLinkedExpenseUpdate(
  previous: MerchInput,
  next: MerchInput,
): Partial<ExpenseInput> {
  const update: Partial<ExpenseInput> = {};
  if (next.price !== null && next.price !== previous.price) update.amount = next.price;
  if (next.purchaseDate !== null && next.purchaseDate !== previous.purchaseDate) {
    update.date = next.purchaseDate;
  }
  if (next.idolId !== previous.idolId) update.idolId = next.idolId;
  return update;
}

/** Returns the question to ask about the linked expense before saving `next`, if any. */
export function getLinkedExpenseQuestion(
  previous: MerchItem,
  next: MerchInput,
): "update" | "remove" | null {
  if (previous.linkedExpenseId === null) return null;
  if (!canHaveExpense(next)) return "remove";
  return Object.keys(getLinkedExpenseUpdate(previous, next)).length > 0 ? "update" : null;
}
