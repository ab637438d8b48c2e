import { useState } from "react";

import { getMonthRange, type LocalMonth } from "../../domain/date/localDate";
import type { Expense } from "../../domain/expense/expense";
import type { IdolFilter } from "../../domain/idol/idolFilter";
import { useExpenses, useMonthSummary } from "../../hooks/expenses";
import type { PagedItems } from "../../hooks/useDatabaseQuery";
import { useIdolFilter } from "../../hooks/useIdolFilter";
import { useSelectedMonth } from "../../hooks/useSelectedMonth";
import type { MonthSummary } from "../../queries/monthSummary";

export type ExpenseOverview = {
  month: LocalMonth;
  setMonth: (month: LocalMonth) => void;
  idol: IdolFilter;
  setIdol: (idol: IdolFilter) => void;
  /** The category that the list is filtered by. */
  categoryId: string | null;
  toggleCategory: (categoryId: string) => void;
  summary: MonthSummary | undefined;
  expenses: PagedItems<Expense>;
};

export function useExpenseOverview(): ExpenseOverview {
  const [month, setMonth] = useSelectedMonth();
  const [idol, setIdol] = useIdolFilter();
  const [chosenCategoryId, setChosenCategoryId] = useState<string | null>(null);
  const summary = useMonthSummary(month, idol);
  // A category that this month lacks has no row with which to clear the filter.
  const categoryId = summary?.shares.some((share) => share.categoryId === chosenCategoryId)
    ? chosenCategoryId
    : null;
  return {
    month,
    setMonth,
    idol,
    setIdol,
    categoryId,
    toggleCategory: (id) => setChosenCategoryId(id === categoryId ? null : id),
    summary,
    expenses: useExpenses({ idol, categoryId, dateRange: getMonthRange(month) }),
  };
}
