import type { SqlExecutor } from "../db/database";
import type { DiaryEntry } from "../domain/diary/diaryEntry";
import type { Expense } from "../domain/expense/expense";
import type { MerchItem } from "../domain/merch/merchItem";
import { findDiaryEntry } from "../repositories/diaryEntryRepository";
import { getAttendanceOrdinal } from "../repositories/diaryStatisticsRepository";
import { findExpense, listDiaryEntryExpenses } from "../repositories/expenseRepository";
import { findMerchItem } from "../repositories/merchRepository";

export type MerchDetail = { item: MerchItem; expense: Expense | null };
export type DiaryEntryDetail = {
  entry: DiaryEntry;
  expenses: Expense[];
  attendanceOrdinal: number;
};

export async function loadMerchDetail(
  executor: SqlExecutor,
  id: string,
): Promise<MerchDetail | null> {
  const item = await findMerchItem(executor, id);
  if (item === null) return null;
  const expense =
    item.linkedExpenseId === null ? null : await findExpense(executor, item.linkedExpenseId);
  return { item, expense };
}

export async function loadDiaryEntryDetail(
  executor: SqlExecutor,
  id: string,
): Promise<DiaryEntryDetail | null> {
  const entry = await findDiaryEntry(executor, id);
  if (entry === null) return null;
  return {
    entry,
    expenses: await listDiaryEntryExpenses(executor, id),
    attendanceOrdinal: await getAttendanceOrdinal(executor, entry),
  };
}
