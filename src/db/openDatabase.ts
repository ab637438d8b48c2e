import sql from "sql-template-tag";

import { AppError } from "../domain/errors";
import type { SqlConnection } from "../platform/sqlConnection";
import { createDatabase, type Database } from "./database";
import { MIGRATIONS, SCHEMA_VERSION } from "./migrations";
import { getNumber } from "./statements";

async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  const database = createDatabase(connection);
  const version = await getNumber(database, sql`PRAGMA user_version`);
  if (version > SCHEMA_VERSION) {
    throw new AppError(
      "newerDatabase",
      `user_version ${version} exceeds supported schema version ${SCHEMA_VERSION}`,
    );
  }

  await connection.execute("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runTransaction((transaction) =>
      transaction.execute(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return database;
}

/** Migrates to `SCHEMA_VERSION`. A newer database is refused before anything is written to it. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    return await prepareDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
