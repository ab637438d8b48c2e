import type { Sql } from "sql-template-tag";
import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { limitToPage, matchIdol, matchQuery, type Page, upsertRows } from "../db/statements";
import type { Anniversary, StoredAnniversary } from "../domain/anniversary/anniversary";
import { getDateParts, type LocalDate } from "../domain/date/localDate";
import type { IdolFilter } from "../domain/idol/idolFilter";
import { createSearchText } from "../domain/text/searchText";

type AnniversaryRow = Omit<Anniversary, "yearly" | "reminders" | "notificationIds"> & {
  yearly: number;
  reminders: string;
  notificationIds: string;
};

async function selectAnniversaries(executor: SqlExecutor, clauses: Sql): Promise<Anniversary[]> {
  const rows = await executor.getAll<AnniversaryRow>(sql`
    SELECT id, idolId, title, kind, month, day, year, yearly, reminders, notificationIds, createdAt
    FROM anniversaries ${clauses}`);
  return rows.map((row) => ({
    ...row,
    yearly: row.yearly === 1,
    reminders: JSON.parse(row.reminders),
    notificationIds: JSON.parse(row.notificationIds),
  }));
}

/** Sorts as `getNextOccurrence` would, with passed anniversaries last, so that lists can be paged. */
function orderByNextOccurrence(today: LocalDate): Sql {
  const { year, month, day } = getDateParts(today);
  return sql`ORDER BY
    NOT yearly AND (year, month, day) < (${year}, ${month}, ${day}),
    iif(yearly, max(ifnull(year, 0), ${year} + ((month, day) < (${month}, ${day}))), year),
    month, day, rowid`;
}

export function listAnniversaries(
  executor: SqlExecutor,
  { idol, query, today }: { idol: IdolFilter; query: string; today: LocalDate },
  page: Page,
): Promise<Anniversary[]> {
  return selectAnniversaries(
    executor,
    sql`WHERE ${matchIdol(idol)} AND ${matchQuery("searchText", query)}
      ${orderByNextOccurrence(today)} ${limitToPage(page)}`,
  );
}

/** In insertion order. */
export function listAllAnniversaries(executor: SqlExecutor, page: Page): Promise<Anniversary[]> {
  return selectAnniversaries(executor, sql`ORDER BY rowid ${limitToPage(page)}`);
}

export function listAnniversariesInMonth(
  executor: SqlExecutor,
  month: number,
): Promise<Anniversary[]> {
  return selectAnniversaries(executor, sql`WHERE month = ${month} ORDER BY day`);
}

/** Includes those whose reminders were removed but whose `notificationIds` are not yet cleared. */
export function listAnniversariesWithReminders(executor: SqlExecutor): Promise<Anniversary[]> {
  return selectAnniversaries(executor, sql`WHERE reminders <> '[]' OR notificationIds <> '[]'`);
}

export async function findAnniversary(
  executor: SqlExecutor,
  id: string,
): Promise<Anniversary | null> {
  const [anniversary] = await selectAnniversaries(executor, sql`WHERE id = ${id}`);
  return anniversary ?? null;
}

export function upsertAnniversaries(
  executor: SqlExecutor,
  anniversaries: StoredAnniversary[],
): Promise<void> {
  const rows = anniversaries.map((anniversary) => ({
    id: anniversary.id,
    idolId: anniversary.idolId,
    title: anniversary.title,
    kind: anniversary.kind,
    month: anniversary.month,
    day: anniversary.day,
    year: anniversary.year,
    yearly: Number(anniversary.yearly),
    reminders: JSON.stringify(anniversary.reminders),
    createdAt: anniversary.createdAt,
    searchText: createSearchText(anniversary.title),
  }));
  return upsertRows(executor, "anniversaries", "id", rows);
}

export function updateNotificationIds(
  executor: SqlExecutor,
  id: string,
  notificationIds: string[],
): Promise<void> {
  return executor.run(
    sql`UPDATE anniversaries SET notificationIds = ${JSON.stringify(notificationIds)} WHERE id = ${id}`,
  );
}

export function deleteAnniversaryRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run(sql`DELETE FROM anniversaries WHERE id = ${id}`);
}
