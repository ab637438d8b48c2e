import type { Sql } from "sql-template-tag";
import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import {
  limitToPage,
  matchAll,
  matchDateRange,
  matchIdol,
  matchOptional,
  matchTerm,
  type Page,
  upsertRows,
} from "../db/statements";
import type { DateRange, LocalDate } from "../domain/date/localDate";
import type { Expense } from "../domain/expense/expense";
import { ALL_IDOLS, type IdolFilter } from "../domain/idol/idolFilter";
import { createSearchText, getSearchTerms } from "../domain/text/searchText";

export type ExpenseFilter = {
  idol?: IdolFilter;
  dateRange?: DateRange;
  categoryId?: string | null;
  /** Matches the notes and the category's name. */
  query?: string;
  isUnlinkedFromDiary?: boolean;
};

export function matchExpenseFilter(filter: ExpenseFilter): Sql {
  const conditions = getSearchTerms(filter.query ?? "").map(
    (term) => sql`(${matchTerm("searchText", term)}
      OR categoryId IN (SELECT id FROM categories WHERE ${matchTerm("searchText", term)}))`,
  );
  conditions.push(matchIdol(filter.idol ?? ALL_IDOLS));
  conditions.push(matchOptional("categoryId", filter.categoryId ?? null));
  if (filter.dateRange) conditions.push(matchDateRange("date", filter.dateRange));
  if (filter.isUnlinkedFromDiary) conditions.push(sql`diaryEntryId IS NULL`);
  return matchAll(conditions);
}

function selectExpenses(executor: SqlExecutor, clauses: Sql): Promise<Expense[]> {
  return executor.getAll<Expense>(sql`
    SELECT id, amount, idolId, categoryId, date, notes, merchItemId, diaryEntryId, createdAt
    FROM expenses ${clauses}`);
}

/** Newest date first. */
export function listExpenses(
  executor: SqlExecutor,
  filter: ExpenseFilter,
  page: Page,
): Promise<Expense[]> {
  return selectExpenses(
    executor,
    sql`WHERE ${matchExpenseFilter(filter)} ORDER BY date DESC, rowid DESC ${limitToPage(page)}`,
  );
}

/** In insertion order. */
export function listAllExpenses(executor: SqlExecutor, page: Page): Promise<Expense[]> {
  return selectExpenses(executor, sql`ORDER BY rowid ${limitToPage(page)}`);
}

export function listDiaryEntryExpenses(executor: SqlExecutor, entryId: string): Promise<Expense[]> {
  return selectExpenses(executor, sql`WHERE diaryEntryId = ${entryId} ORDER BY date, rowid`);
}

export function listExpensesOn(executor: SqlExecutor, date: LocalDate): Promise<Expense[]> {
  return selectExpenses(executor, sql`WHERE date = ${date} ORDER BY rowid`);
}

export async function findExpense(executor: SqlExecutor, id: string): Promise<Expense | null> {
  const [expense] = await selectExpenses(executor, sql`WHERE id = ${id}`);
  return expense ?? null;
}

/** Returns the category of the expense entered last, leaving out those recorded from merch. */
export async function findLastCategoryId(executor: SqlExecutor): Promise<string | null> {
  const [expense] = await selectExpenses(
    executor,
    sql`WHERE merchItemId IS NULL ORDER BY rowid DESC LIMIT 1`,
  );
  return expense?.categoryId ?? null;
}

export function upsertExpenses(executor: SqlExecutor, expenses: Expense[]): Promise<void> {
  const rows = expenses.map((expense) => ({
    id: expense.id,
    amount: expense.amount,
    idolId: expense.idolId,
    categoryId: expense.categoryId,
    date: expense.date,
    notes: expense.notes,
    merchItemId: expense.merchItemId,
    diaryEntryId: expense.diaryEntryId,
    createdAt: expense.createdAt,
    searchText: createSearchText(expense.notes),
  }));
  return upsertRows(executor, "expenses", "id", rows);
}

export function deleteExpenseRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run(sql`DELETE FROM expenses WHERE id = ${id}`);
}
