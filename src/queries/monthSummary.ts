import type { SqlExecutor } from "../db/database";
import { addMonths, getMonthRange, type LocalMonth } from "../domain/date/localDate";
import {
  type CategoryShare,
  getCategoryShares,
  getChangePercent,
  sumAmounts,
} from "../domain/expense/statistics";
import type { IdolFilter } from "../domain/idol/idolFilter";
import { sumExpenses, sumExpensesByCategory } from "../repositories/expenseTotalRepository";

export type MonthSummary = {
  month: LocalMonth;
  total: number;
  changePercent: number | null;
  expenseCount: number;
  shares: CategoryShare[];
};

export async function loadMonthSummary(
  executor: SqlExecutor,
  month: LocalMonth,
  idol: IdolFilter,
): Promise<MonthSummary> {
  const totals = await sumExpensesByCategory(executor, { idol, dateRange: getMonthRange(month) });
  const previousTotal = await sumExpenses(executor, {
    idol,
    dateRange: getMonthRange(addMonths(month, -1)),
  });
  const total = sumAmounts(totals);
  return {
    month,
    total,
    changePercent: getChangePercent(total, previousTotal),
    expenseCount: totals.reduce((sum, row) => sum + row.count, 0),
    shares: getCategoryShares(totals),
  };
}
