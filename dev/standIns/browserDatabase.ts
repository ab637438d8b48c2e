import { Asset } from "expo-asset";
import { get, set, type UseStore } from "idb-keyval";
import initSqlJs from "sql.js";

import type { SqlConnection } from "../../src/platform/sqlConnection";
import { createSqlJsConnection } from "./sqlJsConnection";

const DATABASE_KEY = "database";

/** Opens SQLite in memory. With a `store`, it is loaded from there and saved after each write. */
export async function openBrowserDatabase(store: UseStore | null): Promise<SqlConnection> {
  const { Database } = await initSqlJs({
    locateFile: () => Asset.fromModule(require("sql.js/dist/sql-wasm-browser.wasm")).uri,
  });
  const database = new Database(store ? await get(DATABASE_KEY, store) : undefined);
  const connection = createSqlJsConnection(database);
  if (store === null) return connection;
  let isInTransaction = false;

  async function persistAfter<Result>(
    statement: string,
    execution: Promise<Result>,
  ): Promise<Result> {
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(statement)) isInTransaction = statement.startsWith("BEGIN");
    const result = await execution;
    if (store && !isInTransaction && !/^\s*(SELECT|PRAGMA)/.test(statement)) {
      const bytes = database.export();
      // export() reopens the database, which resets its pragmas.
      database.exec("PRAGMA foreign_keys = ON");
      await set(DATABASE_KEY, bytes, store);
    }
    return result;
  }

  return {
    execute: (script) => persistAfter(script, connection.execute(script)),
    run: (statement, parameters) => persistAfter(statement, connection.run(statement, parameters)),
    getAll: (statement, parameters) =>
      persistAfter(statement, connection.getAll(statement, parameters)),
    close: connection.close,
  };
}
