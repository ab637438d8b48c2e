import sql, { bulk, join, raw, type Sql } from "sql-template-tag";

import type { DateRange } from "../domain/date/localDate";
import { ALL_IDOLS, getFilterIdolId, type IdolFilter } from "../domain/idol/idolFilter";
import { getSearchTerms } from "../domain/text/searchText";
import type { SqlValue } from "../platform/sqlConnection";
import type { SqlExecutor } from "./database";

export type Page = { offset: number; limit: number };

/** With at most 15 columns, a batch stays far below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 200;

export async function getFirst<Row>(executor: SqlExecutor, statement: Sql): Promise<Row | null> {
  const [row] = await executor.getAll<Row>(statement);
  return row ?? null;
}

/** Returns the value of a one-column, one-row result; NULL, as from an empty SUM, is 0. */
export async function getNumber(executor: SqlExecutor, statement: Sql): Promise<number> {
  const row = await getFirst<Record<string, number | null>>(executor, statement);
  return Object.values(row ?? {})[0] ?? 0;
}

/**
 * Inserts `rows` in batches, updating in place any row whose primary key exists. Every row has the
 * same keys, which are column names from source code and never from input.
 */
export async function upsertRows(
  executor: SqlExecutor,
  table: string,
  primaryKey: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const assignments = columns
    .filter((column) => column !== primaryKey)
    .map((column) => `${column} = excluded.${column}`);
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const values = rows.slice(start, start + BATCH_ROW_COUNT).map((row) => Object.values(row));
    await executor.run(sql`
      INSERT INTO ${raw(table)} (${raw(columns.join())}) VALUES ${bulk(values)}
      ON CONFLICT (${raw(primaryKey)}) DO UPDATE SET ${raw(assignments.join())}`);
  }
}

export function limitToPage({ limit, offset }: Page): Sql {
  return sql`LIMIT ${limit} OFFSET ${offset}`;
}

export function matchIdol(filter: IdolFilter): Sql {
  return filter === ALL_IDOLS ? sql`TRUE` : sql`idolId IS ${getFilterIdolId(filter)}`;
}

/** Matches every row when `value` is null. */
export function matchOptional(column: string, value: string | null): Sql {
  return value === null ? sql`TRUE` : sql`${raw(column)} = ${value}`;
}

export function matchDateRange(column: string, { start, end }: DateRange): Sql {
  return sql`${raw(column)} BETWEEN ${start} AND ${end}`;
}

/** Matches rows whose normalised `column` contains `term`; `%` and `_` in it are literal. */
export function matchTerm(column: string, term: string): Sql {
  return sql`${raw(column)} LIKE ${`%${term.replace(/[%_!]/g, "!$&")}%`} ESCAPE '!'`;
}

export function matchAll(conditions: Sql[]): Sql {
  return join([sql`TRUE`, ...conditions], " AND ");
}

/** Matches rows whose normalised `column` contains every term of `query`. */
export function matchQuery(column: string, query: string): Sql {
  return matchAll(getSearchTerms(query).map((term) => matchTerm(column, term)));
}
