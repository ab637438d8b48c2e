import { Mutex } from "async-mutex";
import type { Sql } from "sql-template-tag";

import type { SqlConnection, SqlValue } from "../platform/sqlConnection";

/** Runs statements on the queue or, inside a transaction, directly. */
export interface SqlExecutor {
  run(statement: Sql): Promise<void>;
  getAll<Row>(statement: Sql): Promise<Row[]>;
}

interface Transaction extends SqlExecutor {
  execute(script: string): Promise<void>;
}

export interface Database extends SqlExecutor {
  /** Commits when `work` resolves and rolls back when it rejects. `work` must use `transaction`. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/** Queues every call, because a statement issued during a transaction would become part of it. */
export function createDatabase(connection: SqlConnection): Database {
  const queue = new Mutex();
  const direct: Transaction = {
    execute: (script) => connection.execute(script),
    run: (statement) => connection.run(statement.sql, statement.values as SqlValue[]),
    getAll: (statement) => connection.getAll(statement.sql, statement.values as SqlValue[]),
  };

  return {
    run: (statement) => queue.runExclusive(() => direct.run(statement)),
    getAll: (statement) => queue.runExclusive(() => direct.getAll(statement)),
    runTransaction: (work) =>
      queue.runExclusive(async () => {
        await connection.execute("BEGIN IMMEDIATE");
        try {
          const result = await work(direct);
          await connection.execute("COMMIT");
          return result;
        } catch (error) {
          // After a full disk SQLite has rolled back already, and ROLLBACK itself fails.
          await connection.execute("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}
