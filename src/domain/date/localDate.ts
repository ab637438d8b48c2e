import { z } from "zod";

/** A calendar date as `YYYY-MM-DD`, with no time zone. These strings sort chronologically. */
export type LocalDate = string;
/** A calendar month as `YYYY-MM`. */
export type LocalMonth = string;
/** Both bounds are inclusive. */
export type DateRange = { start: LocalDate; end: LocalDate };
export type DateParts = { year: number; month: number; day: number };

/** Android's date picker crashes on earlier dates. */
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE: LocalDate = `${MIN_YEAR}-01-01`;
export const MAX_DATE: LocalDate = `${MAX_YEAR}-12-31`;
export const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

const MILLISECONDS_PER_DAY = 86_400_000;

export const localDateSchema = z.iso
  .date("invalidDate")
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, "invalidDate");

export function createLocalMonth(year: number, month: number): LocalMonth {
  return `${year}-${String(month).padStart(2, "0")}`;
}

export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return `${createLocalMonth(year, month)}-${String(day).padStart(2, "0")}`;
}

export function getDateParts(date: LocalDate): DateParts {
  return { year: getYear(date), month: getMonthNumber(date), day: Number(date.slice(8, 10)) };
}

export function getYear(date: LocalDate | LocalMonth): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonthNumber(date: LocalDate | LocalMonth): number {
  return Number(date.slice(5, 7));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** Returns the date on which `instant` falls in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return createLocalDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns the instant of `hour` on `date` in the device's time zone. Noon exists on every date. */
export function toInstant(date: LocalDate, hour = 12): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, hour);
}

// Date.parse reads a date-only string as UTC, where every day has 24 hours.
export function getDayDifference(later: LocalDate, earlier: LocalDate): number {
  return (Date.parse(later) - Date.parse(earlier)) / MILLISECONDS_PER_DAY;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const result = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  return createLocalDate(result.getUTCFullYear(), result.getUTCMonth() + 1, result.getUTCDate());
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const monthIndex = getYear(month) * 12 + getMonthNumber(month) - 1 + monthCount;
  return createLocalMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function getMonthRange(month: LocalMonth): DateRange {
  const lastDay = getDaysInMonth(getYear(month), getMonthNumber(month));
  return { start: `${month}-01`, end: `${month}-${lastDay}` };
}

export function getYearRange(year: number): DateRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** Returns the Sunday-first weeks that cover `month`, including adjacent months' dates. */
export function listCalendarWeeks(month: LocalMonth): LocalDate[][] {
  const { start, end } = getMonthRange(month);
  const weeks: LocalDate[][] = [];
  let sunday = addDays(start, -new Date(start).getUTCDay());
  while (sunday <= end) {
    weeks.push([0, 1, 2, 3, 4, 5, 6].map((weekday) => addDays(sunday, weekday)));
    sunday = addDays(sunday, 7);
  }
  return weeks;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return getDayDifference(first, second) < 0 ? first : second;
}
