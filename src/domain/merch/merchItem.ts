import { z } from "zod";

import { localDateSchema } from "../date/localDate";
import { amountSchema } from "../money/money";
import { photoPathSchema } from "../photo/photo";
import { createOptionalTextSchema, createRequiredTextSchema, LONG_TEXT_LIMIT } from "../text/text";
import { idSchema, timestampSchema } from "../validation";

export const MERCH_TYPES = [
  "acrylicStand",
  "plushie",
  "tradingCard",
  "cdDvd",
  "badge",
  "other",
] as const;
export const MERCH_STATUSES = ["owned", "preordered", "wanted"] as const;
export const MERCH_NAME_LIMIT = 80;
export const MAX_QUANTITY = 999;

export type MerchType = (typeof MERCH_TYPES)[number];
export type MerchStatus = (typeof MERCH_STATUSES)[number];

export const merchInputSchema = z.object({
  idolId: idSchema.nullable(),
  name: createRequiredTextSchema(MERCH_NAME_LIMIT),
  type: z.enum(MERCH_TYPES),
  status: z.enum(MERCH_STATUSES),
  photoPath: photoPathSchema.nullable(),
  /** What was paid for the whole record, whatever its quantity. */
  price: amountSchema.nullable(),
  quantity: z.int().min(1).max(MAX_QUANTITY),
  purchaseDate: localDateSchema.nullable(),
  /** When a pre-order should arrive. */
  expectedDate: localDateSchema.nullable(),
  notes: createOptionalTextSchema(LONG_TEXT_LIMIT),
});

export const merchItemSchema = merchInputSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});

export type MerchInput = z.infer<typeof merchInputSchema>;
/** The fields that are written and backed up. */
export type StoredMerchItem = z.infer<typeof merchItemSchema>;
/** `linkedExpenseId` is read from the expense's foreign key. */
export type MerchItem = StoredMerchItem & { linkedExpenseId: string | null };

/** Clears the dates that do not apply to the item's status. */
export function clearUnusedMerchDates<T extends MerchInput>(item: T): T {
  return {
    ...item,
    purchaseDate: item.status === "wanted" ? null : item.purchaseDate,
    expectedDate: item.status === "preordered" ? item.expectedDate : null,
  };
}
