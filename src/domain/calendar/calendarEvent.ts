import type { Anniversary } from "../anniversary/anniversary";
import { getOccurrenceInYear } from "../anniversary/occurrence";
import { getMonth, getYear, type LocalDate, type LocalMonth } from "../date/localDate";
import type { DiaryEntrySummary } from "../diary/diaryEntry";
import { getTicketDeadline } from "../diary/ticket";
import type { MerchItem } from "../merch/merchItem";

/** One record on one calendar date. */
export type CalendarEvent = { key: string; date: LocalDate; idolId: string | null } & (
  | { kind: "anniversary"; anniversary: Anniversary }
  | { kind: "entry" | "deadline"; entry: DiaryEntrySummary }
  | { kind: "preorder"; item: MerchItem }
);

export type CalendarSources = {
  anniversaries: Anniversary[];
  diaryEntries: DiaryEntrySummary[];
  merchItems: MerchItem[];
};

export function listCalendarEvents(sources: CalendarSources, month: LocalMonth): CalendarEvent[] {
  const events: CalendarEvent[] = [];
  for (const anniversary of sources.anniversaries) {
    const { id, idolId } = anniversary;
    const date = getOccurrenceInYear(anniversary, getYear(month));
    if (date !== null) events.push({ kind: "anniversary", key: id, date, idolId, anniversary });
  }
  for (const entry of sources.diaryEntries) {
    const { id, idolId } = entry;
    events.push({ kind: "entry", key: id, date: entry.date, idolId, entry });
    const date = getTicketDeadline(entry)?.date;
    if (date) events.push({ kind: "deadline", key: `deadline:${id}`, date, idolId, entry });
  }
  for (const item of sources.merchItems) {
    const { id, idolId, expectedDate: date } = item;
    if (date !== null) events.push({ kind: "preorder", key: id, date, idolId, item });
  }
  return events.filter((event) => getMonth(event.date) === month);
}
