import { Asset } from "expo-asset";
import { get, set, type UseStore } from "idb-keyval";
import initSqlJs from "sql.js";

import type { SqlConnection } from "../../src/platform/sqlConnection";
import { createSqlJsConnection } from "./sqlJsConnection";

const DATABASE_KEY = "database";

/** On a phone each statement is a call to another thread, during which the screen can update. */
function waitForNextTask(): Promise<unknown> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** Opens SQLite in memory. With a `store`, it is loaded from there and saved after each write. */
export async function openBrowserDatabase(store: UseStore | null): Promise<SqlConnection> {
  const { Database } = await initSqlJs({
    locateFile: () => Asset.fromModule(require("sql.js/dist/sql-wasm-browser.wasm")).uri,
  });
  const database = new Database(store ? await get(DATABASE_KEY, store) : undefined);
  const connection = createSqlJsConnection(database);
  let isInTransaction = false;

  async function runStatement<Result>(
    statement: string,
    execute: () => Promise<Result>,
  ): Promise<Result> {
    await waitForNextTask();
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(statement)) isInTransaction = statement.startsWith("BEGIN");
    const result = await execute();
    if (store && !isInTransaction && !/^\s*(SELECT|PRAGMA)/.test(statement)) {
      const bytes = database.export();
      // export() reopens the database, which resets its pragmas.
      database.exec("PRAGMA foreign_keys = ON");
      await set(DATABASE_KEY, bytes, store);
    }
    return result;
  }

  return {
    execute: (script) => runStatement(script, () => connection.execute(script)),
    run: (statement, parameters) =>
      runStatement(statement, () => connection.run(statement, parameters)),
    getAll: (statement, parameters) =>
      runStatement(statement, () => connection.getAll(statement, parameters)),
    close: connection.close,
  };
}
