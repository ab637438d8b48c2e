import { z } from "zod";

export const MAX_AMOUNT = 99_999_999;
export const DECIMAL_COUNTS = [0, 1, 2, 3] as const;

export type Currency = { symbol: string; decimals: number };

/** An amount in minor units. */
export const amountSchema = z.int().min(1).max(MAX_AMOUNT);

const groupedIntegerFormat = new Intl.NumberFormat("en-US");

export function formatInteger(value: number): string {
  return groupedIntegerFormat.format(value);
}

/** Formats minor units with no grouping or symbol: 123456 with 2 decimals is "1234.56". */
export function formatPlainAmount(amount: number, decimals: number): string {
  if (decimals === 0) return String(amount);
  const digits = String(amount).padStart(decimals + 1, "0");
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Formats minor units with grouping and no symbol: 123456 with 2 decimals is "1,234.56". */
export function formatAmount(amount: number, decimals: number): string {
  return formatPlainAmount(amount, decimals).replace(/^\d+/, (whole) =>
    formatInteger(Number(whole)),
  );
}

export function formatMoney(amount: number, { symbol, decimals }: Currency): string {
  return `${symbol}${formatAmount(amount, decimals)}`;
}
