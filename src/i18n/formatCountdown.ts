import type { TFunction } from "i18next";

import { getDayDifference, type LocalDate } from "../domain/date/localDate";

/** Returns "Today" or "D-n", or null when `date` has passed. */
export function formatCountdown(t: TFunction, date: LocalDate, today: LocalDate): string | null {
  if (date < today) return null;
  return date === today ? t("common.today") : `D-${getDayDifference(date, today)}`;
}
