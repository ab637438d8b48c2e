import sql, { raw, type Sql } from "sql-template-tag";

import type { SqlExecutor } from "../db/database";
import { getNumber } from "../db/statements";

/** Every record column that holds minor units. */
const AMOUNT_COLUMNS = [
  { table: raw("expenses"), column: raw("amount") },
  { table: raw("merchItems"), column: raw("price") },
];

async function countAmounts(
  executor: SqlExecutor,
  getCondition: (column: Sql) => Sql,
): Promise<number> {
  let amountCount = 0;
  for (const { table, column } of AMOUNT_COLUMNS) {
    amountCount += await getNumber(
      executor,
      sql`SELECT COUNT(*) FROM ${table} WHERE ${getCondition(column)}`,
    );
  }
  return amountCount;
}

export function countAmountsAbove(executor: SqlExecutor, limit: number): Promise<number> {
  return countAmounts(executor, (column) => sql`${column} > ${limit}`);
}

export function countIndivisibleAmounts(executor: SqlExecutor, divisor: number): Promise<number> {
  return countAmounts(executor, (column) => sql`${column} % CAST(${divisor} AS INTEGER) <> 0`);
}

/** The casts keep the arithmetic integral on iOS, which binds numbers as REAL. */
export async function rescaleAmounts(
  executor: SqlExecutor,
  multiplier: number,
  divisor: number,
): Promise<void> {
  for (const { table, column } of AMOUNT_COLUMNS) {
    await executor.run(sql`
      UPDATE ${table}
      SET ${column} = ${column} * CAST(${multiplier} AS INTEGER) / CAST(${divisor} AS INTEGER)`);
  }
}
