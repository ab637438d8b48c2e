import { z } from "zod";

import type { Currency } from "../money/money";
import { createOptionalAmountTextSchema } from "../money/parseAmount";
import { photoPathSchema } from "../photo/photo";
import { createRequiredTextSchema } from "../text/text";
import { idSchema } from "../validation";
import { canHaveExpense } from "./linkedExpense";
import { MAX_QUANTITY, MERCH_NAME_LIMIT, type MerchInput, merchInputSchema } from "./merchItem";

export const MAX_BULK_PHOTO_COUNT = 30;

/** Leaves room for a space and a two-digit number. */
const BULK_NAME_LIMIT = MERCH_NAME_LIMIT - 3;

/** The fields that the single form and the bulk form share. */
export type MerchCommonValues = Pick<
  MerchInput,
  "idolId" | "name" | "type" | "status" | "purchaseDate" | "expectedDate"
> & { price: string; recordsExpense: boolean; categoryId: string };

export type MerchFormValues = MerchCommonValues &
  Pick<MerchInput, "photoPath" | "notes"> & { quantity: string };
export type BulkMerchFormValues = MerchCommonValues & { photoPaths: string[] };

/** `expenseCategoryId` is null when no expense is to be recorded. */
export type MerchSubmission = { input: MerchInput; expenseCategoryId: string | null };
export type BulkMerchSubmission = { inputs: MerchInput[]; expenseCategoryId: string | null };

/** Returns null unless `text` is a whole number from 1 to `MAX_QUANTITY`, in either width. */
export function parseQuantity(text: string): number | null {
  const digits = text.normalize("NFKC").trim();
  const quantity = Number(digits);
  return /^\d+$/.test(digits) && quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}

const expenseFields = { recordsExpense: z.boolean(), categoryId: idSchema };

export function createMerchFormSchema(
  currency: Currency,
): z.ZodType<MerchSubmission, MerchFormValues> {
  return merchInputSchema
    .extend({
      ...expenseFields,
      price: createOptionalAmountTextSchema(currency),
      quantity: z.string().transform(parseQuantity).pipe(z.number("invalidQuantity")),
    })
    .transform(({ recordsExpense, categoryId, ...input }) => ({
      input,
      expenseCategoryId: recordsExpense && canHaveExpense(input) ? categoryId : null,
    }));
}

/** Produces one numbered item for each photo, each at the entered price. */
export function createBulkMerchFormSchema(
  currency: Currency,
): z.ZodType<BulkMerchSubmission, BulkMerchFormValues> {
  return merchInputSchema
    .omit({ photoPath: true, quantity: true, notes: true })
    .extend({
      ...expenseFields,
      name: createRequiredTextSchema(BULK_NAME_LIMIT),
      price: createOptionalAmountTextSchema(currency),
      photoPaths: z.array(photoPathSchema).min(1, "photosRequired").max(MAX_BULK_PHOTO_COUNT),
    })
    .transform(({ recordsExpense, categoryId, photoPaths, ...fields }) => ({
      inputs: photoPaths.map((photoPath, index) => ({
        ...fields,
        name: `${fields.name} ${index + 1}`,
        photoPath,
        quantity: 1,
        notes: null,
      })),
      expenseCategoryId: recordsExpense && canHaveExpense(fields) ? categoryId : null,
    }));
}
