import type { Sql } from "sql-template-tag";
import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import {
  getFirst,
  getNumber,
  limitToPage,
  matchAll,
  matchDateRange,
  matchIdol,
  matchOptional,
  matchQuery,
  type Page,
  upsertRows,
} from "../db/statements";
import { type DateRange, toInstant } from "../domain/date/localDate";
import type { IdolFilter } from "../domain/idol/idolFilter";
import type { MerchFilter, MerchSortOrder, MerchTotals } from "../domain/merch/merchFilter";
import type { MerchItem, StoredMerchItem } from "../domain/merch/merchItem";
import { createSearchText } from "../domain/text/searchText";

const SORT_CLAUSES: Record<MerchSortOrder, Sql> = {
  newest: sql`createdAt DESC, rowid DESC`,
  purchaseDate: sql`purchaseDate DESC, rowid DESC`,
  price: sql`price DESC, rowid DESC`,
  name: sql`sortName, rowid`,
};

/** Pads numbers, so that "Card 2" sorts before "Card 10". */
function createSortName(searchName: string): string {
  return searchName.replace(/\d+/g, (digits) => digits.padStart(8, "0"));
}

function matchMerchFilter({ idol, status, type, query }: MerchFilter): Sql {
  return matchAll([
    matchIdol(idol),
    matchOptional("status", status),
    matchOptional("type", type),
    matchQuery("searchText", query),
  ]);
}

function selectMerchItems(executor: SqlExecutor, clauses: Sql): Promise<MerchItem[]> {
  return executor.getAll<MerchItem>(sql`
    SELECT id, idolId, name, type, status, photoPath, price, quantity, purchaseDate, expectedDate,
      notes, createdAt,
      (SELECT id FROM expenses WHERE merchItemId = merchItems.id) AS linkedExpenseId
    FROM merchItems ${clauses}`);
}

export function listMerchItems(
  executor: SqlExecutor,
  filter: MerchFilter,
  sortOrder: MerchSortOrder,
  page: Page,
): Promise<MerchItem[]> {
  return selectMerchItems(
    executor,
    sql`WHERE ${matchMerchFilter(filter)} ORDER BY ${SORT_CLAUSES[sortOrder]} ${limitToPage(page)}`,
  );
}

/** In insertion order. */
export function listAllMerchItems(executor: SqlExecutor, page: Page): Promise<MerchItem[]> {
  return selectMerchItems(executor, sql`ORDER BY rowid ${limitToPage(page)}`);
}

/** Returns Owned and Pre-ordered items whose name contains every word of `name`. */
export function listSimilarMerchItems(
  executor: SqlExecutor,
  name: string,
  page: Page,
): Promise<MerchItem[]> {
  return selectMerchItems(
    executor,
    sql`WHERE status <> 'wanted' AND ${matchQuery("searchName", name)}
      ORDER BY rowid DESC ${limitToPage(page)}`,
  );
}

export function listPreordersExpectedIn(
  executor: SqlExecutor,
  range: DateRange,
): Promise<MerchItem[]> {
  return selectMerchItems(
    executor,
    sql`WHERE status = 'preordered' AND ${matchDateRange("expectedDate", range)}`,
  );
}

export async function findMerchItem(executor: SqlExecutor, id: string): Promise<MerchItem | null> {
  const [item] = await selectMerchItems(executor, sql`WHERE id = ${id}`);
  return item ?? null;
}

export async function sumMerchItems(
  executor: SqlExecutor,
  filter: MerchFilter,
): Promise<MerchTotals> {
  const totals = await getFirst<MerchTotals>(
    executor,
    sql`SELECT
        total(quantity) FILTER (WHERE status <> 'wanted') AS itemCount,
        total(price) FILTER (WHERE status <> 'wanted') AS paidTotal,
        total(quantity) FILTER (WHERE status = 'wanted') AS wantedCount,
        total(price) FILTER (WHERE status = 'wanted') AS wantedTotal
      FROM merchItems WHERE ${matchMerchFilter(filter)}`,
  );
  // An aggregate without GROUP BY always returns one row.
  return totals as MerchTotals;
}

/** An item without a purchase date counts on the local date when it was entered. */
function matchAcquiredIn(idol: IdolFilter, range: DateRange): Sql {
  const startInstant = toInstant(range.start, 0).toISOString();
  const endInstant = toInstant(range.end, 24).toISOString();
  return sql`status <> 'wanted' AND ${matchIdol(idol)} AND (${matchDateRange("purchaseDate", range)}
    OR (purchaseDate IS NULL AND createdAt >= ${startInstant} AND createdAt < ${endInstant}))`;
}

export function countAcquiredMerch(
  executor: SqlExecutor,
  idol: IdolFilter,
  range: DateRange,
): Promise<number> {
  return getNumber(
    executor,
    sql`SELECT SUM(quantity) FROM merchItems WHERE ${matchAcquiredIn(idol, range)}`,
  );
}

/** Most expensive item first. */
export async function listAcquiredMerchPhotoPaths(
  executor: SqlExecutor,
  idol: IdolFilter,
  range: DateRange,
  limit: number,
): Promise<string[]> {
  const rows = await executor.getAll<{ photoPath: string }>(sql`
    SELECT photoPath FROM merchItems WHERE ${matchAcquiredIn(idol, range)} AND +photoPath IS NOT NULL
    ORDER BY +price DESC LIMIT ${limit}`);
  return rows.map((row) => row.photoPath);
}

export function upsertMerchItems(executor: SqlExecutor, items: StoredMerchItem[]): Promise<void> {
  const rows = items.map((item) => {
    const searchName = createSearchText(item.name);
    return {
      id: item.id,
      idolId: item.idolId,
      name: item.name,
      type: item.type,
      status: item.status,
      photoPath: item.photoPath,
      price: item.price,
      quantity: item.quantity,
      purchaseDate: item.purchaseDate,
      expectedDate: item.expectedDate,
      notes: item.notes,
      createdAt: item.createdAt,
      searchName,
      sortName: createSortName(searchName),
      searchText: createSearchText(item.name, item.notes),
    };
  });
  return upsertRows(executor, "merchItems", "id", rows);
}

export function deleteMerchItemRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run(sql`DELETE FROM merchItems WHERE id = ${id}`);
}
