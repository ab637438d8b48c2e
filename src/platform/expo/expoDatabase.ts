import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "../sqlConnection";

export async function openExpoDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("tomoshi.db");
  return {
    execute: (script) => database.execAsync(script),
    async run(statement, parameters) {
      await database.runAsync(statement, parameters);
    },
    getAll: (statement, parameters) => database.getAllAsync(statement, parameters),
    close: () => database.closeAsync(),
  };
}
