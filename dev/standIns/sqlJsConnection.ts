import type { Database as SqlJsDatabase } from "sql.js";

import type { SqlConnection, SqlValue } from "../../src/platform/sqlConnection";

/** Wraps sql.js, which is SQLite compiled to WebAssembly, for the preview and for Jest. */
export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  return {
    async execute(script) {
      database.exec(script);
    },
    async run(statement, parameters) {
      database.run(statement, parameters);
    },
    async getAll<Row>(statement: string, parameters: SqlValue[]) {
      const prepared = database.prepare(statement, parameters);
      try {
        const rows: Row[] = [];
        while (prepared.step()) rows.push(prepared.getAsObject() as Row);
        return rows;
      } finally {
        prepared.free();
      }
    },
    // The database stands in for a file, so it outlives the connection.
    async close() {},
  };
}
