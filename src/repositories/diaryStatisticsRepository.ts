import type { Sql } from "sql-template-tag";
import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { getNumber, matchDateRange, matchIdol, matchOptional, matchQuery } from "../db/statements";
import type { DateRange } from "../domain/date/localDate";
import type { DiaryEntry, DiaryKind } from "../domain/diary/diaryEntry";
import type { IdolFilter } from "../domain/idol/idolFilter";
import { IS_NOT_LOST } from "./diaryEntryRepository";

/** Returns n in "your nth live with this idol", counting entries of the same kind and idol. */
export function getAttendanceOrdinal(executor: SqlExecutor, entry: DiaryEntry): Promise<number> {
  return getNumber(
    executor,
    sql`SELECT COUNT(*) FROM diaryEntries
      WHERE idolId = ${entry.idolId} AND kind = ${entry.kind} AND ${IS_NOT_LOST}
        AND (date, rowid) <= (SELECT date, rowid FROM diaryEntries WHERE id = ${entry.id})`,
  );
}

function matchAttendedIn(idol: IdolFilter, range: DateRange): Sql {
  return sql`${matchIdol(idol)} AND ${matchDateRange("date", range)} AND ${IS_NOT_LOST}`;
}

/** Counts entries of every kind when `kind` is null. */
export function countAttendedEntries(
  executor: SqlExecutor,
  idol: IdolFilter,
  range: DateRange,
  kind: DiaryKind | null,
): Promise<number> {
  return getNumber(
    executor,
    sql`SELECT COUNT(*) FROM diaryEntries
      WHERE ${matchAttendedIn(idol, range)} AND ${matchOptional("kind", kind)}`,
  );
}

/** In date order. */
export async function listCoverPhotoPaths(
  executor: SqlExecutor,
  idol: IdolFilter,
  range: DateRange,
): Promise<string[]> {
  const rows = await executor.getAll<{ photoPath: string }>(sql`
    SELECT photoPath FROM diaryEntries JOIN diaryEntryPhotos ON entryId = id AND position = 0
    WHERE ${matchAttendedIn(idol, range)} ORDER BY date`);
  return rows.map((row) => row.photoPath);
}

/** Returns earlier venues that contain `query`, most recently visited first. */
export async function listVenues(
  executor: SqlExecutor,
  query: string,
  limit: number,
): Promise<string[]> {
  const rows = await executor.getAll<{ venue: string }>(sql`
    SELECT venue FROM diaryEntries WHERE venue IS NOT NULL AND ${matchQuery("searchVenue", query)}
    GROUP BY venue ORDER BY max(date) DESC LIMIT ${limit}`);
  return rows.map((row) => row.venue);
}
