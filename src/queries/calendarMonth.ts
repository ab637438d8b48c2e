import type { SqlExecutor } from "../db/database";
import {
  type CalendarEvent,
  type CalendarSources,
  listCalendarEvents,
} from "../domain/calendar/calendarEvent";
import { getMonthNumber, getMonthRange, type LocalMonth } from "../domain/date/localDate";
import { listAnniversariesInMonth } from "../repositories/anniversaryRepository";
import { listEntriesDueIn } from "../repositories/diaryEntryRepository";
import { listPreordersExpectedIn } from "../repositories/merchRepository";

export async function loadCalendarEvents(
  executor: SqlExecutor,
  month: LocalMonth,
): Promise<CalendarEvent[]> {
  const range = getMonthRange(month);
  const sources: CalendarSources = {
    anniversaries: await listAnniversariesInMonth(executor, getMonthNumber(month)),
    diaryEntries: await listEntriesDueIn(executor, range),
    merchItems: await listPreordersExpectedIn(executor, range),
  };
  return listCalendarEvents(sources, month);
}
