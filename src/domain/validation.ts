import { z } from "zod";

export type ValidationCode =
  | "required"
  | "tooLong"
  | "invalidColor"
  | "invalidDate"
  | "futureDate"
  | "yearRequired"
  | "invalidAmount"
  | "ambiguousAmount"
  | "tooManyDecimals"
  | "amountTooSmall"
  | "amountTooLarge"
  | "invalidQuantity"
  | "invalidSymbol"
  | "photosRequired";

type Issue = { code: "custom"; message: ValidationCode; path: string[]; params: object };

/** Builds a zod issue whose message is a translation key; `limit` is the bound that was exceeded. */
export function createIssue(
  message: ValidationCode,
  { field, limit }: { field?: string; limit?: number } = {},
): Issue {
  return { code: "custom", message, path: field ? [field] : [], params: { limit } };
}

export const idSchema = z.uuid();
export const timestampSchema = z.iso.datetime();
