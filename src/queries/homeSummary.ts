import type { SqlExecutor } from "../db/database";
import type { Anniversary } from "../domain/anniversary/anniversary";
import { getNextOccurrence } from "../domain/anniversary/occurrence";
import { getMonth, type LocalDate } from "../domain/date/localDate";
import type { DiaryEntrySummary } from "../domain/diary/diaryEntry";
import type { Draft } from "../domain/draft/draft";
import { ALL_IDOLS } from "../domain/idol/idolFilter";
import { EMPTY_MERCH_FILTER } from "../domain/merch/merchFilter";
import type { MerchItem } from "../domain/merch/merchItem";
import { isBackupReminderDue } from "../domain/settings/settings";
import { listAnniversaries } from "../repositories/anniversaryRepository";
import {
  findEntryOnThisDay,
  findLatestEntry,
  findNextPlan,
  listUnsettledTickets,
} from "../repositories/diaryEntryRepository";
import { findLatestDraft } from "../repositories/draftRepository";
import { hasAnyRecords } from "../repositories/idolLinkRepository";
import { listMerchItems } from "../repositories/merchRepository";
import { getStoredSettings } from "../repositories/settingsRepository";
import { loadMonthSummary, type MonthSummary } from "./monthSummary";

const UPCOMING_ANNIVERSARY_COUNT = 3;
const RECENT_MERCH_COUNT = 5;

export type HomeSummary = {
  anniversaries: Anniversary[];
  /** True also when every anniversary has passed. */
  hasAnniversaries: boolean;
  spending: MonthSummary;
  recentMerch: MerchItem[];
  unsettledTickets: DiaryEntrySummary[];
  nextPlan: DiaryEntrySummary | null;
  latestEntry: DiaryEntrySummary | null;
  entryOnThisDay: DiaryEntrySummary | null;
  draft: Draft | null;
  isBackupDue: boolean;
  /** No anniversary, merch, expense or diary entry exists. */
  isEmpty: boolean;
};

export async function loadHomeSummary(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<HomeSummary> {
  const anniversaries = await listAnniversaries(
    executor,
    { idol: ALL_IDOLS, query: "", today },
    { offset: 0, limit: UPCOMING_ANNIVERSARY_COUNT },
  );
  return {
    anniversaries: anniversaries.filter(
      (anniversary) => getNextOccurrence(anniversary, today) !== null,
    ),
    hasAnniversaries: anniversaries.length > 0,
    spending: await loadMonthSummary(executor, getMonth(today), ALL_IDOLS),
    recentMerch: await listMerchItems(executor, EMPTY_MERCH_FILTER, "newest", {
      offset: 0,
      limit: RECENT_MERCH_COUNT,
    }),
    unsettledTickets: await listUnsettledTickets(executor),
    nextPlan: await findNextPlan(executor, today),
    latestEntry: await findLatestEntry(executor, today),
    entryOnThisDay: await findEntryOnThisDay(executor, today),
    draft: await findLatestDraft(executor),
    isBackupDue: isBackupReminderDue(await getStoredSettings(executor), today),
    isEmpty: !(await hasAnyRecords(executor)),
  };
}
