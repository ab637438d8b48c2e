import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { getNumber } from "../db/statements";
import type { CategoryTotal, IdolTotal, MonthTotal } from "../domain/expense/statistics";
import { type ExpenseFilter, matchExpenseFilter } from "./expenseRepository";

export function sumExpenses(executor: SqlExecutor, filter: ExpenseFilter): Promise<number> {
  return getNumber(
    executor,
    sql`SELECT SUM(amount) FROM expenses WHERE ${matchExpenseFilter(filter)}`,
  );
}

export function sumExpensesByCategory(
  executor: SqlExecutor,
  filter: ExpenseFilter,
): Promise<CategoryTotal[]> {
  return executor.getAll(sql`
    SELECT categoryId, SUM(amount) AS amount, COUNT(*) AS count
    FROM expenses WHERE ${matchExpenseFilter(filter)} GROUP BY categoryId`);
}

/** Months without expenses are absent. */
export function sumExpensesByMonth(
  executor: SqlExecutor,
  filter: ExpenseFilter,
): Promise<MonthTotal[]> {
  return executor.getAll(sql`
    SELECT substr(date, 1, 7) AS month, SUM(amount) AS amount
    FROM expenses WHERE ${matchExpenseFilter(filter)} GROUP BY month`);
}

/** Largest first. */
export function sumExpensesByIdol(
  executor: SqlExecutor,
  filter: ExpenseFilter,
): Promise<IdolTotal[]> {
  // The unary plus stops SQLite from scanning the whole idol index in place of the date range.
  return executor.getAll(sql`
    SELECT idolId, SUM(amount) AS amount
    FROM expenses WHERE ${matchExpenseFilter(filter)} GROUP BY +idolId ORDER BY SUM(amount) DESC`);
}
