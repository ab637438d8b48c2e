import { z } from "zod";

import { createIssue, type ValidationCode } from "../validation";
import { type Currency, MAX_AMOUNT } from "./money";

export type AmountParseResult = { amount: number } | { error: ValidationCode };

type NumberParts = { whole: string; fraction: string };

const CURRENCY_MARK = "(?:[A-Z]{0,2}[$¥]|[¢£₩€₹₫฿₱₽₺円元원\\\\])";
const CURRENCY_MARK_PATTERN = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`, "g");

const NON_DECIMAL_DIGIT_PATTERN = /[²³¹\u2070-\u2089\u2460-\u24FF]/g;

/** 1,234,567.89, with a space or apostrophe as the group separator too, and Indian 12,34,567.89. */
const DECIMAL_POINT_PATTERN =
  /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/;
/** 1.234.567,89, with a space or apostrophe as the group separator too. */
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?$/;
/** One separator before three digits, as in 1,234 and 1.234, is valid in both notations. */
const BOTH_NOTATIONS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function removeCurrencyMarks(input: string, symbol: string): string {
  // NFKC would turn superscripts and circled numbers into digits.
  const text = input
    .replace(NON_DECIMAL_DIGIT_PATTERN, "?")
    .normalize("NFKC")
    .replaceAll("、", ",")
    .replaceAll("。", ".")
    .trim();
  const mark = symbol.normalize("NFKC");
  // In "Rs.500" the dot ends the abbreviation.
  if (/[a-z]$/i.test(mark) && text.startsWith(`${mark}.`))
    return text.slice(mark.length + 1).trim();
  if (text.startsWith(mark)) return text.slice(mark.length).trim();
  if (text.endsWith(mark)) return text.slice(0, -mark.length).trim();
  return text.replace(CURRENCY_MARK_PATTERN, "").trim();
}

function splitNumber(text: string): NumberParts | null {
  const match = DECIMAL_POINT_PATTERN.exec(text) ?? DECIMAL_COMMA_PATTERN.exec(text);
  if (match === null || !/\d/.test(text)) return null;
  const [, whole = "", fraction = ""] = match;
  return { whole: whole.replace(/\D/g, ""), fraction: fraction.replace(/0+$/, "") };
}

/**
 * The app itself displays 1,234 and, with three decimals, 1.234; those read as displayed. With
 * three decimals 1,234 could be a decimal comma, and with fewer 1.234 could be a group separator.
 */
function isAmbiguous(text: string, decimals: number): boolean {
  if (BOTH_NOTATIONS_PATTERN.test(text)) return text.includes(decimals === 3 ? "," : ".");
  // 3,0000 and 30,00 are more likely a misplaced group separator than surplus decimal zeros.
  const commaFraction = /^\d+,(\d*0)$/.exec(text)?.[1] ?? "";
  return commaFraction.length > decimals;
}

/** Converts typed or pasted text to minor units, using no fractional arithmetic. */
export function parseAmount(input: string, { symbol, decimals }: Currency): AmountParseResult {
  if (input.trim() === "") return { error: "required" };
  const text = removeCurrencyMarks(input, symbol).replaceAll("’", "'");
  const parts = splitNumber(text);
  if (parts === null) return { error: "invalidAmount" };
  if (isAmbiguous(text, decimals)) return { error: "ambiguousAmount" };
  if (parts.fraction.length > decimals) return { error: "tooManyDecimals" };

  const amount = Number(parts.whole + parts.fraction.padEnd(decimals, "0"));
  if (amount < 1) return { error: "amountTooSmall" };
  if (amount > MAX_AMOUNT) return { error: "amountTooLarge" };
  return { amount };
}

function convertAmountText(text: string, currency: Currency, context: z.RefinementCtx): number {
  const result = parseAmount(text, currency);
  if ("amount" in result) return result.amount;
  context.addIssue(createIssue(result.error, { limit: currency.decimals }));
  return z.NEVER;
}

export function createAmountTextSchema(currency: Currency): z.ZodType<number, string> {
  return z.string().transform((text, context) => convertAmountText(text, currency, context));
}

/** Blank text becomes null. */
export function createOptionalAmountTextSchema(
  currency: Currency,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) =>
      text.trim() === "" ? null : convertAmountText(text, currency, context),
    );
}
