import { z } from "zod";

import { localDateSchema } from "../date/localDate";
import { amountSchema, type Currency } from "../money/money";
import { createAmountTextSchema } from "../money/parseAmount";
import { createOptionalTextSchema, LONG_TEXT_LIMIT } from "../text/text";
import { idSchema, timestampSchema } from "../validation";

export const expenseInputSchema = z.object({
  amount: amountSchema,
  idolId: idSchema.nullable(),
  categoryId: idSchema,
  date: localDateSchema,
  notes: createOptionalTextSchema(LONG_TEXT_LIMIT),
  merchItemId: idSchema.nullable(),
  diaryEntryId: idSchema.nullable(),
});

export const expenseSchema = expenseInputSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});

export type ExpenseInput = z.infer<typeof expenseInputSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type ExpenseFormValues = Omit<ExpenseInput, "amount"> & { amount: string };

export function createExpenseFormSchema(
  currency: Currency,
): z.ZodType<ExpenseInput, ExpenseFormValues> {
  return expenseInputSchema.extend({ amount: createAmountTextSchema(currency) });
}
