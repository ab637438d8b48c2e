import type { Sql } from "sql-template-tag";
import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { limitToPage, matchQuery, type Page, upsertRows } from "../db/statements";
import type { Idol } from "../domain/idol/idol";
import { createSearchText } from "../domain/text/searchText";

type IdolRow = Omit<Idol, "isMain"> & { isMain: number };

async function selectIdols(executor: SqlExecutor, clauses: Sql): Promise<Idol[]> {
  const rows = await executor.getAll<IdolRow>(sql`
    SELECT id, name, genre, photoPath, color, fanSince, notes, isMain, createdAt, updatedAt
    FROM idols ${clauses}`);
  return rows.map((row) => ({ ...row, isMain: row.isMain === 1 }));
}

/** Oldest first. */
export function listIdols(executor: SqlExecutor): Promise<Idol[]> {
  return selectIdols(executor, sql`ORDER BY createdAt, rowid`);
}

export async function findIdol(executor: SqlExecutor, id: string): Promise<Idol | null> {
  const [idol] = await selectIdols(executor, sql`WHERE id = ${id}`);
  return idol ?? null;
}

export async function findMainIdol(executor: SqlExecutor): Promise<Idol | null> {
  const [idol] = await selectIdols(executor, sql`WHERE isMain = 1`);
  return idol ?? null;
}

export function searchIdols(executor: SqlExecutor, query: string, page: Page): Promise<Idol[]> {
  return selectIdols(
    executor,
    sql`WHERE ${matchQuery("searchText", query)} ORDER BY createdAt, rowid ${limitToPage(page)}`,
  );
}

export function upsertIdols(executor: SqlExecutor, idols: Idol[]): Promise<void> {
  const rows = idols.map((idol) => ({
    id: idol.id,
    name: idol.name,
    genre: idol.genre,
    photoPath: idol.photoPath,
    color: idol.color,
    fanSince: idol.fanSince,
    notes: idol.notes,
    isMain: Number(idol.isMain),
    createdAt: idol.createdAt,
    updatedAt: idol.updatedAt,
    searchText: createSearchText(idol.name, idol.genre, idol.notes),
  }));
  return upsertRows(executor, "idols", "id", rows);
}

export function clearMainIdol(executor: SqlExecutor): Promise<void> {
  return executor.run(sql`UPDATE idols SET isMain = 0 WHERE isMain = 1`);
}

/** Promotes the oldest idol when none is main. */
export function ensureMainIdol(executor: SqlExecutor): Promise<void> {
  return executor.run(sql`
    UPDATE idols SET isMain = 1
    WHERE id = (SELECT id FROM idols ORDER BY createdAt, rowid LIMIT 1)
      AND NOT EXISTS (SELECT 1 FROM idols WHERE isMain = 1)`);
}

/** Foreign keys leave the idol's records unassigned. */
export function deleteIdolRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run(sql`DELETE FROM idols WHERE id = ${id}`);
}
