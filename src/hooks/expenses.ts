import type { View } from "react-native";

import { deleteExpense, linkExpenseToDiaryEntry, saveExpense } from "../actions/expenseActions";
import { exportExpensesCsv } from "../actions/exportExpensesCsv";
import type { LocalDate, LocalMonth } from "../domain/date/localDate";
import type { Expense } from "../domain/expense/expense";
import type { IdolFilter } from "../domain/idol/idolFilter";
import { loadMonthSummary, type MonthSummary } from "../queries/monthSummary";
import { loadYearReview, type YearReview } from "../queries/yearReview";
import {
  type ExpenseFilter,
  findExpense,
  findLastCategoryId,
  listExpenses,
  listExpensesOn,
} from "../repositories/expenseRepository";
import { type BoundAction, useAction } from "./useAction";
import { type PagedItems, useDatabaseQuery, usePagedQuery } from "./useDatabaseQuery";
import { type FormSourceResult, useFormSource } from "./useFormSource";
import { useServices } from "./useServices";
import { useToday } from "./useToday";

export function useMonthSummary(month: LocalMonth, idol: IdolFilter): MonthSummary | undefined {
  return useDatabaseQuery(
    ["monthSummary", month, idol],
    (executor) => loadMonthSummary(executor, month, idol),
    { keepsPreviousData: true },
  );
}

export function useExpenses(filter: ExpenseFilter): PagedItems<Expense> {
  return usePagedQuery(["expenses", filter], (executor, page) =>
    listExpenses(executor, filter, page),
  );
}

export function useDayExpenses(date: LocalDate): Expense[] | undefined {
  return useDatabaseQuery(["dayExpenses", date], (executor) => listExpensesOn(executor, date));
}

export function useLastCategoryId(): string | null | undefined {
  return useDatabaseQuery(["lastCategoryId"], findLastCategoryId);
}

export function useExpenseFormSource(id: string | null): FormSourceResult<Expense> {
  return useFormSource(findExpense, id);
}

export function useYearReview(year: number, idol: IdolFilter): YearReview | undefined {
  const scope = { year, idol, today: useToday() };
  return useDatabaseQuery(["yearReview", scope], (executor) => loadYearReview(executor, scope), {
    keepsPreviousData: true,
  });
}

export function useSaveExpense(): BoundAction<typeof saveExpense> {
  return useAction(saveExpense);
}

export function useLinkExpenseToDiaryEntry(): BoundAction<typeof linkExpenseToDiaryEntry> {
  return useAction(linkExpenseToDiaryEntry);
}

export function useDeleteExpense(): BoundAction<typeof deleteExpense> {
  return useAction(deleteExpense);
}

export function useShareExpensesCsv(): () => Promise<void> {
  const services = useServices();
  return async () => services.shareFile(await exportExpensesCsv(services), "text/csv");
}

export function useShareYearReviewImage(): (view: View, year: number) => Promise<void> {
  const { captureView, temporaryDirectory, shareFile } = useServices();
  return async (view, year) => {
    const fileName = `tomoshi-${year}.png`;
    await temporaryDirectory.writeFile(fileName, await captureView(view));
    await shareFile(fileName, "image/png");
  };
}
