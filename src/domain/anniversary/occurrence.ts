import { createLocalDate, getDaysInMonth, getYear, type LocalDate } from "../date/localDate";
import { type AnniversaryDate, REFERENCE_LEAP_YEAR } from "./anniversary";

/** Returns null in a year when the anniversary does not occur. 29 February falls back to the 28th. */
export function getOccurrenceInYear(anniversary: AnniversaryDate, year: number): LocalDate | null {
  const { month, day, year: firstYear, yearly } = anniversary;
  const occurs = yearly ? year >= (firstYear ?? year) : year === firstYear;
  return occurs ? createLocalDate(year, month, Math.min(day, getDaysInMonth(year, month))) : null;
}

/** Returns the first occurrence on or after `from`, or null when a non-yearly date has passed. */
export function getNextOccurrence(anniversary: AnniversaryDate, from: LocalDate): LocalDate | null {
  const year = Math.max(getYear(from), anniversary.year ?? 0);
  const occurrence = getOccurrenceInYear(anniversary, year);
  if (occurrence !== null && occurrence >= from) return occurrence;
  return getOccurrenceInYear(anniversary, year + 1);
}

/** Returns n in "nth anniversary" and "turns n", or null when the year is unknown or n < 1. */
export function getOrdinal(anniversary: AnniversaryDate, occurrence: LocalDate): number | null {
  if (anniversary.year === null) return null;
  const ordinal = getYear(occurrence) - anniversary.year;
  return ordinal >= 1 ? ordinal : null;
}

/** Returns the date as it was entered, in `REFERENCE_LEAP_YEAR` when the year is unknown. */
export function getOriginalDate({ year, month, day }: AnniversaryDate): LocalDate {
  return createLocalDate(year ?? REFERENCE_LEAP_YEAR, month, day);
}
