import type { SqlExecutor } from "../db/database";
import { getMonthRange, type LocalMonth } from "../domain/date/localDate";
import { EMPTY_MERCH_FILTER } from "../domain/merch/merchFilter";
import { sumExpenses } from "../repositories/expenseTotalRepository";
import { sumMerchItems } from "../repositories/merchRepository";

export type IdolStatistics = { monthTotal: number; allTimeTotal: number; itemCount: number };

export async function loadIdolStatistics(
  executor: SqlExecutor,
  idolId: string,
  month: LocalMonth,
): Promise<IdolStatistics> {
  const { itemCount } = await sumMerchItems(executor, { ...EMPTY_MERCH_FILTER, idol: idolId });
  return {
    monthTotal: await sumExpenses(executor, { idol: idolId, dateRange: getMonthRange(month) }),
    allTimeTotal: await sumExpenses(executor, { idol: idolId }),
    itemCount,
  };
}
