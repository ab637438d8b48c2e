import sql, { raw } from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { getNumber, matchIdol } from "../db/statements";
import type { IdolFilter } from "../domain/idol/idolFilter";
import { ALL_IDOLS, IDOL_LINKED_TABLES, type IdolLinkedTable } from "../domain/idol/idolFilter";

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

export async function hasAnyRecords(executor: SqlExecutor): Promise<boolean> {
  for (const table of IDOL_LINKED_TABLES) {
    if (await hasRecords(executor, table, ALL_IDOLS)) return true;
  }
  return false;
}
