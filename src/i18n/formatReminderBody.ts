import type { Reminder } from "../domain/reminder/reminderPlan";
import type { Language } from "../domain/settings/settings";
import { formatLocalDate } from "./formatDate";
import { i18n } from "./i18n";
import { joinDetails } from "./joinDetails";

export function formatReminderBody(
  reminder: Reminder,
  idolName: string | undefined,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  const when = t(`reminder.when.${reminder.offset}`);
  const date = formatLocalDate(reminder.eventDate, "day", language);
  return joinDetails(t(`reminder.body.${reminder.kind}`, { when, date }), idolName);
}
