import { deleteDiaryEntry, saveDiaryEntry, updateTicket } from "../actions/diaryActions";
import type { CalendarEvent } from "../domain/calendar/calendarEvent";
import { type LocalMonth, MAX_DATE } from "../domain/date/localDate";
import type { DiaryEntry, DiaryEntrySummary } from "../domain/diary/diaryEntry";
import { ALL_IDOLS, type IdolFilter } from "../domain/idol/idolFilter";
import { loadCalendarEvents } from "../queries/calendarMonth";
import { type DiaryEntryDetail, loadDiaryEntryDetail } from "../queries/recordDetails";
import { findDiaryEntry, listDiaryEntries, listPlans } from "../repositories/diaryEntryRepository";
import { listVenues } from "../repositories/diaryStatisticsRepository";
import { type BoundAction, useAction } from "./useAction";
import { type PagedItems, useDatabaseQuery, usePagedQuery } from "./useDatabaseQuery";
import { type FormSourceResult, useFormSource } from "./useFormSource";
import { useToday } from "./useToday";

const VENUE_SUGGESTION_COUNT = 5;
const ENTRY_CHOICE_COUNT = 20;

export function usePastEntries(idol: IdolFilter): PagedItems<DiaryEntrySummary> {
  const filter = { idol, query: "", until: useToday() };
  return usePagedQuery(["pastEntries", filter], (executor, page) =>
    listDiaryEntries(executor, filter, page),
  );
}

export function usePlans(idol: IdolFilter): DiaryEntrySummary[] | undefined {
  const today = useToday();
  return useDatabaseQuery(["plans", idol, today], (executor) => listPlans(executor, idol, today), {
    keepsPreviousData: true,
  });
}

export function useCalendarEvents(month: LocalMonth): CalendarEvent[] | undefined {
  return useDatabaseQuery(["calendarEvents", month], (executor) =>
    loadCalendarEvents(executor, month),
  );
}

export function useDiaryEntryDetail(id: string): DiaryEntryDetail | null | undefined {
  return useDatabaseQuery(["diaryEntryDetail", id], (executor) =>
    loadDiaryEntryDetail(executor, id),
  );
}

/** The entry that an expense is linked to. */
export function useLinkedEntry(id: string | null): DiaryEntry | null | undefined {
  return useDatabaseQuery(
    ["linkedEntry", id],
    async (executor) => (id === null ? null : findDiaryEntry(executor, id)),
    { isOptional: true },
  );
}

/** The newest entries that match `query`, for linking an expense. */
export function useEntryChoices(query: string): DiaryEntrySummary[] | undefined {
  const filter = { idol: ALL_IDOLS, query, until: MAX_DATE };
  return useDatabaseQuery(
    ["entryChoices", query],
    (executor) => listDiaryEntries(executor, filter, { offset: 0, limit: ENTRY_CHOICE_COUNT }),
    { keepsPreviousData: true, isOptional: true },
  );
}

export function useVenueSuggestions(query: string): string[] {
  const venues = useDatabaseQuery(
    ["venues", query],
    (executor) => listVenues(executor, query, VENUE_SUGGESTION_COUNT),
    { keepsPreviousData: true, isOptional: true },
  );
  return venues?.filter((venue) => venue !== query.trim()) ?? [];
}

export function useDiaryEntryFormSource(id: string | null): FormSourceResult<DiaryEntry> {
  return useFormSource(findDiaryEntry, id, "diaryEntry");
}

export function useSaveDiaryEntry(): BoundAction<typeof saveDiaryEntry> {
  return useAction(saveDiaryEntry);
}

export function useUpdateTicket(): BoundAction<typeof updateTicket> {
  return useAction(updateTicket);
}

export function useDeleteDiaryEntry(): BoundAction<typeof deleteDiaryEntry> {
  return useAction(deleteDiaryEntry);
}
