import type { Sql } from "sql-template-tag";
import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import {
  limitToPage,
  matchDateRange,
  matchIdol,
  matchQuery,
  type Page,
  upsertRows,
} from "../db/statements";
import type { DateRange, LocalDate } from "../domain/date/localDate";
import type { DiaryEntry, DiaryEntrySummary } from "../domain/diary/diaryEntry";
import type { IdolFilter } from "../domain/idol/idolFilter";
import { createSearchText } from "../domain/text/searchText";

type JsonColumns = { photoPaths: string; reminders: string };
type EntryRow<Entry> = Omit<Entry, keyof JsonColumns> & JsonColumns;

const COMMON_COLUMNS = sql`
  id, date, title, kind, idolId, venue, seat, reminders, ticketStatus, resultDate, paymentDeadline,
  createdAt,
  (SELECT json_group_array(photoPath ORDER BY position) FROM diaryEntryPhotos
    WHERE entryId = diaryEntries.id) AS photoPaths`;

/** A lost ticket is neither a plan nor an attendance. */
export const IS_NOT_LOST = sql`ticketStatus IS NOT 'lost'`;
const IS_UNSETTLED = sql`ticketStatus IN ('applied', 'won')`;
const DEADLINE = sql`iif(ticketStatus = 'won', paymentDeadline, resultDate)`;

function parseJsonColumns(row: JsonColumns): Pick<DiaryEntry, keyof JsonColumns> {
  return { photoPaths: JSON.parse(row.photoPaths), reminders: JSON.parse(row.reminders) };
}

async function selectEntries(executor: SqlExecutor, clauses: Sql): Promise<DiaryEntry[]> {
  const rows = await executor.getAll<EntryRow<DiaryEntry>>(
    sql`SELECT ${COMMON_COLUMNS}, text FROM diaryEntries ${clauses}`,
  );
  return rows.map((row) => ({ ...row, ...parseJsonColumns(row) }));
}

async function selectSummaries(executor: SqlExecutor, clauses: Sql): Promise<DiaryEntrySummary[]> {
  const rows = await executor.getAll<EntryRow<DiaryEntrySummary>>(sql`
    SELECT ${COMMON_COLUMNS}, substr(text, 1, 160) AS excerpt,
      (SELECT total(amount) FROM expenses WHERE diaryEntryId = diaryEntries.id) AS expenseTotal
    FROM diaryEntries ${clauses}`);
  return rows.map((row) => ({ ...row, ...parseJsonColumns(row) }));
}

export async function findDiaryEntry(
  executor: SqlExecutor,
  id: string,
): Promise<DiaryEntry | null> {
  const [entry] = await selectEntries(executor, sql`WHERE id = ${id}`);
  return entry ?? null;
}

/** In insertion order. */
export function listAllDiaryEntries(executor: SqlExecutor, page: Page): Promise<DiaryEntry[]> {
  return selectEntries(executor, sql`ORDER BY rowid ${limitToPage(page)}`);
}

/** Newest first, up to and including the date `until`. */
export function listDiaryEntries(
  executor: SqlExecutor,
  { idol, query, until }: { idol: IdolFilter; query: string; until: LocalDate },
  page: Page,
): Promise<DiaryEntrySummary[]> {
  return selectSummaries(
    executor,
    sql`WHERE ${matchIdol(idol)} AND date <= ${until} AND ${matchQuery("searchText", query)}
      ORDER BY date DESC, rowid DESC ${limitToPage(page)}`,
  );
}

/** Returns entries dated after `today`, soonest first, including those with a lost ticket. */
export function listPlans(
  executor: SqlExecutor,
  idol: IdolFilter,
  today: LocalDate,
): Promise<DiaryEntrySummary[]> {
  return selectSummaries(
    executor,
    sql`WHERE ${matchIdol(idol)} AND date > ${today} ORDER BY date, rowid`,
  );
}

export async function findNextPlan(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<DiaryEntrySummary | null> {
  const [entry] = await selectSummaries(
    executor,
    sql`WHERE date > ${today} AND ${IS_NOT_LOST} ORDER BY date, rowid LIMIT 1`,
  );
  return entry ?? null;
}

export async function findLatestEntry(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<DiaryEntrySummary | null> {
  const [entry] = await selectSummaries(
    executor,
    sql`WHERE date <= ${today} AND ${IS_NOT_LOST} ORDER BY date DESC, rowid DESC LIMIT 1`,
  );
  return entry ?? null;
}

/** Returns the most recent entry with today's month and day in an earlier year. */
export async function findEntryOnThisDay(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<DiaryEntrySummary | null> {
  const [entry] = await selectSummaries(
    executor,
    sql`WHERE substr(date, 6) = substr(${today}, 6) AND date < ${today} AND ${IS_NOT_LOST}
      ORDER BY date DESC LIMIT 1`,
  );
  return entry ?? null;
}

/** Returns Applied and Won tickets, earliest deadline first. */
export function listUnsettledTickets(executor: SqlExecutor): Promise<DiaryEntrySummary[]> {
  return selectSummaries(executor, sql`WHERE ${IS_UNSETTLED} ORDER BY ifnull(${DEADLINE}, date)`);
}

/** Returns entries whose date or open ticket deadline is in `range`. */
export function listEntriesDueIn(
  executor: SqlExecutor,
  range: DateRange,
): Promise<DiaryEntrySummary[]> {
  return selectSummaries(
    executor,
    sql`WHERE ${matchDateRange("date", range)}
      OR (${IS_UNSETTLED} AND ${DEADLINE} BETWEEN ${range.start} AND ${range.end})`,
  );
}

export async function upsertDiaryEntries(
  executor: SqlExecutor,
  entries: DiaryEntry[],
): Promise<void> {
  const rows = entries.map((entry) => ({
    id: entry.id,
    date: entry.date,
    title: entry.title,
    kind: entry.kind,
    idolId: entry.idolId,
    venue: entry.venue,
    seat: entry.seat,
    text: entry.text,
    reminders: JSON.stringify(entry.reminders),
    ticketStatus: entry.ticketStatus,
    resultDate: entry.resultDate,
    paymentDeadline: entry.paymentDeadline,
    createdAt: entry.createdAt,
    searchVenue: createSearchText(entry.venue),
    searchText: createSearchText(entry.title, entry.venue, entry.seat, entry.text),
  }));
  await upsertRows(executor, "diaryEntries", "id", rows);

  const entryIds = JSON.stringify(entries.map((entry) => entry.id));
  await executor.run(
    sql`DELETE FROM diaryEntryPhotos WHERE entryId IN (SELECT value FROM json_each(${entryIds}))`,
  );
  const photoRows = entries.flatMap((entry) =>
    entry.photoPaths.map((photoPath, position) => ({ entryId: entry.id, position, photoPath })),
  );
  await upsertRows(executor, "diaryEntryPhotos", "entryId, position", photoRows);
}

/** Foreign keys unlink the entry's expenses. */
export function deleteDiaryEntryRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run(sql`DELETE FROM diaryEntries WHERE id = ${id}`);
}
