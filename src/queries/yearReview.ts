import type { SqlExecutor } from "../db/database";
import {
  createLocalMonth,
  type DateRange,
  getEarlierDate,
  getYearRange,
  type LocalDate,
  MONTH_NUMBERS,
} from "../domain/date/localDate";
import type { IdolTotal, MonthTotal } from "../domain/expense/statistics";
import { type CategoryShare, getCategoryShares, sumAmounts } from "../domain/expense/statistics";
import type { IdolFilter } from "../domain/idol/idolFilter";
import { sampleEvenly } from "../domain/photo/sampleEvenly";
import {
  countAttendedEntries,
  listCoverPhotoPaths,
} from "../repositories/diaryStatisticsRepository";
import {
  sumExpensesByCategory,
  sumExpensesByIdol,
  sumExpensesByMonth,
} from "../repositories/expenseTotalRepository";
import { countAcquiredMerch, listAcquiredMerchPhotoPaths } from "../repositories/merchRepository";

const PHOTO_COUNT = 6;

export type YearReview = {
  year: number;
  idol: IdolFilter;
  total: number;
  /** Twelve totals, January first. */
  monthTotals: MonthTotal[];
  categoryShares: CategoryShare[];
  idolTotals: IdolTotal[];
  liveCount: number;
  merchCount: number;
  entryCount: number;
  photoPaths: string[];
};

/** Picks diary covers spread across the range, and fills up with merch photos. */
async function loadPhotoPaths(
  executor: SqlExecutor,
  idol: IdolFilter,
  range: DateRange,
): Promise<string[]> {
  const paths = sampleEvenly(await listCoverPhotoPaths(executor, idol, range), PHOTO_COUNT);
  if (paths.length === PHOTO_COUNT) return paths;
  return paths.concat(
    await listAcquiredMerchPhotoPaths(executor, idol, range, PHOTO_COUNT - paths.length),
  );
}

export async function loadYearReview(
  executor: SqlExecutor,
  { year, idol, today }: { year: number; idol: IdolFilter; today: LocalDate },
): Promise<YearReview> {
  const dateRange = getYearRange(year);
  // A plan counts only once its date has come.
  const elapsedRange = { ...dateRange, end: getEarlierDate(today, dateRange.end) };
  const categoryTotals = await sumExpensesByCategory(executor, { idol, dateRange });
  const spentMonths = await sumExpensesByMonth(executor, { idol, dateRange });
  return {
    year,
    idol,
    total: sumAmounts(categoryTotals),
    monthTotals: MONTH_NUMBERS.map((monthNumber) => {
      const month = createLocalMonth(year, monthNumber);
      return spentMonths.find((row) => row.month === month) ?? { month, amount: 0 };
    }),
    categoryShares: getCategoryShares(categoryTotals),
    idolTotals: await sumExpensesByIdol(executor, { idol, dateRange }),
    liveCount: await countAttendedEntries(executor, idol, elapsedRange, "live"),
    merchCount: await countAcquiredMerch(executor, idol, dateRange),
    entryCount: await countAttendedEntries(executor, idol, elapsedRange, null),
    photoPaths: await loadPhotoPaths(executor, idol, elapsedRange),
  };
}
