import sql, { raw } from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { getNumber, matchIdol } from "../db/statements";
import type { IdolFilter } from "../domain/idol/idolFilter";

/** The tables whose rows can belong to an idol. */
const IDOL_LINKED_TABLES = ["expenses", "merchItems", "diaryEntries", "anniversaries"] as const;

export type IdolLinkedTable = (typeof IDOL_LINKED_TABLES)[number];

export async function countLinkedRecords(executor: SqlExecutor, idolId: string): Promise<number> {
  let recordCount = 0;
  for (const table of IDOL_LINKED_TABLES) {
    recordCount += await getNumber(
      executor,
      sql`SELECT COUNT(*) FROM ${raw(table)} WHERE idolId = ${idolId}`,
    );
  }
  return recordCount;
}

export async function deleteLinkedRows(executor: SqlExecutor, idolId: string): Promise<void> {
  for (const table of IDOL_LINKED_TABLES) {
    await executor.run(sql`DELETE FROM ${raw(table)} WHERE idolId = ${idolId}`);
  }
}

export async function hasRecords(
  executor: SqlExecutor,
  table: IdolLinkedTable,
  filter: IdolFilter,
): Promise<boolean> {
  const statement = sql`SELECT EXISTS (SELECT 1 FROM ${raw(table)} WHERE ${matchIdol(filter)})`;
  return (await getNumber(executor, statement)) === 1;
}
