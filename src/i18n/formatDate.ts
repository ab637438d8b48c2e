import dayjs from "dayjs";

import { type LocalDate, toInstant } from "../domain/date/localDate";
import type { Language } from "../domain/settings/settings";
import "dayjs/locale/ja";

const DATE_PATTERNS = {
  day: { en: "ddd D MMM", ja: "M月D日(ddd)" },
  dayWithYear: { en: "ddd D MMM YYYY", ja: "YYYY年M月D日(ddd)" },
  date: { en: "D MMM YYYY", ja: "YYYY年M月D日" },
  longDate: { en: "D MMMM YYYY", ja: "YYYY年M月D日" },
  fullDate: { en: "dddd D MMMM YYYY", ja: "YYYY年M月D日(ddd)" },
  monthDay: { en: "D MMM", ja: "M月D日" },
  longMonthDay: { en: "D MMMM", ja: "M月D日" },
  monthWithYear: { en: "MMMM YYYY", ja: "YYYY年M月" },
  month: { en: "MMMM", ja: "M月" },
  shortMonth: { en: "MMM", ja: "M月" },
  weekday: { en: "dd", ja: "dd" },
  dateTime: { en: "D MMMM YYYY, HH:mm", ja: "YYYY年M月D日 HH:mm" },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatInstant(instant: Date, style: DateStyle, language: Language): string {
  return dayjs(instant).locale(language).format(DATE_PATTERNS[style][language]);
}

export function formatLocalDate(date: LocalDate, style: DateStyle, language: Language): string {
  return formatInstant(toInstant(date), style, language);
}
