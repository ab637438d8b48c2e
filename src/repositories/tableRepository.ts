import sql, { raw } from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { getNumber } from "../db/statements";

/** Each table precedes those that it refers to. `diaryEntryPhotos` rows go with their entries. */
const TABLES = [
  "expenses",
  "diaryEntries",
  "merchItems",
  "anniversaries",
  "idols",
  "categories",
  "photos",
  "drafts",
  "settings",
] as const;

const DELETE_BATCH_ROW_COUNT = 1000;

export function countRows(executor: SqlExecutor, table: (typeof TABLES)[number]): Promise<number> {
  return getNumber(executor, sql`SELECT COUNT(*) FROM ${raw(table)}`);
}

/** Awaits `afterBatch` between statements, so that the caller can cancel. */
export async function deleteAllRows(
  executor: SqlExecutor,
  afterBatch: () => Promise<void>,
): Promise<void> {
  for (const table of TABLES) {
    const rowCount = await countRows(executor, table);
    for (let deletedCount = 0; deletedCount < rowCount; deletedCount += DELETE_BATCH_ROW_COUNT) {
      await executor.run(sql`
        DELETE FROM ${raw(table)}
        WHERE rowid IN (SELECT rowid FROM ${raw(table)} LIMIT ${DELETE_BATCH_ROW_COUNT})`);
      await afterBatch();
    }
  }
}
