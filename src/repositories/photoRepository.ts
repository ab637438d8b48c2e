import sql from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { getNumber, limitToPage, type Page, upsertRows } from "../db/statements";
import type { Photo } from "../domain/photo/photo";

const IS_USED_BY_RECORD = sql`(
  EXISTS (SELECT 1 FROM merchItems WHERE photoPath = photos.path)
  OR EXISTS (SELECT 1 FROM diaryEntryPhotos WHERE photoPath = photos.path)
  OR EXISTS (SELECT 1 FROM idols WHERE photoPath = photos.path))`;

/** `draftKey` names the draft that keeps the photos until a record refers to them. */
export function upsertPhotos(
  executor: SqlExecutor,
  photos: Photo[],
  draftKey: string | null,
): Promise<void> {
  const rows = photos.map(({ path, size, crc32, sha256 }) => ({
    path,
    size,
    crc32,
    sha256,
    draftKey,
  }));
  return upsertRows(executor, "photos", "path", rows);
}

/** Returns the photos that records refer to, in insertion order. */
export function listRecordPhotos(executor: SqlExecutor, page: Page): Promise<Photo[]> {
  return executor.getAll(sql`
    SELECT path, size, crc32, sha256 FROM photos WHERE ${IS_USED_BY_RECORD}
    ORDER BY rowid ${limitToPage(page)}`);
}

export function countRecordPhotos(executor: SqlExecutor): Promise<number> {
  return getNumber(executor, sql`SELECT COUNT(*) FROM photos WHERE ${IS_USED_BY_RECORD}`);
}

/** Returns those of `fileNames` that have no row. */
export async function listUnknownFileNames(
  executor: SqlExecutor,
  fileNames: string[],
): Promise<string[]> {
  const rows = await executor.getAll<{ value: string }>(sql`
    SELECT value FROM json_each(${JSON.stringify(fileNames)})
    WHERE value NOT IN (SELECT path FROM photos)`);
  return rows.map((row) => row.value);
}

/** Deletes the rows that no record or draft refers to, and returns their paths. */
export async function deleteUnusedPhotoRows(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ path: string }>(sql`
    DELETE FROM photos WHERE draftKey IS NULL AND NOT ${IS_USED_BY_RECORD} RETURNING path`);
  return rows.map((row) => row.path);
}
