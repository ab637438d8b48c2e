import { getYear, type LocalDate, type LocalMonth } from "../domain/date/localDate";
import { formatMoney } from "../domain/money/money";
import { type DateStyle, formatLocalDate } from "../i18n/formatDate";
import { useLanguage } from "./useLanguage";
import { useReferenceData } from "./useReferenceData";
import { useToday } from "./useToday";

export type Formatters = {
  formatMoney(amount: number): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatMonth(month: LocalMonth, style: DateStyle): string;
  /** "Thu 12 Mar", with the year when it is not the current one. */
  formatDay(date: LocalDate): string;
};

export function useFormatters(): Formatters {
  const language = useLanguage();
  const today = useToday();
  const { currency } = useReferenceData();
  return {
    formatMoney: (amount) => formatMoney(amount, currency),
    formatDate: (date, style) => formatLocalDate(date, style, language),
    formatMonth: (month, style) => formatLocalDate(`${month}-01`, style, language),
    formatDay: (date) =>
      formatLocalDate(date, getYear(date) === getYear(today) ? "day" : "dayWithYear", language),
  };
}
