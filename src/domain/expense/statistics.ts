import type { LocalMonth } from "../date/localDate";

export type MonthTotal = { month: LocalMonth; amount: number };
export type IdolTotal = { idolId: string | null; amount: number };
export type CategoryTotal = { categoryId: string; amount: number; count: number };
/** `permille` is the percentage in tenths, so 46.1% is 461. */
export type CategoryShare = CategoryTotal & { permille: number };

export function sumAmounts(rows: { amount: number }[]): number {
  return rows.reduce((sum, row) => sum + row.amount, 0);
}

/** Returns the change rounded to a whole percent, or null when `previousTotal` is 0. */
export function getChangePercent(total: number, previousTotal: number): number | null {
  if (previousTotal === 0) return null;
  return Math.round(((total - previousTotal) * 100) / previousTotal) || 0;
}

/** Sorts by amount, largest first. The largest absorbs the rounding remainder. */
export function getCategoryShares(totals: CategoryTotal[]): CategoryShare[] {
  const total = sumAmounts(totals);
  const shares = [...totals]
    .sort((first, second) => second.amount - first.amount)
    .map((row) => ({ ...row, permille: Math.round((row.amount * 1000) / total) }));
  const [largest] = shares;
  if (largest) largest.permille += 1000 - shares.reduce((sum, row) => sum + row.permille, 0);
  return shares;
}
