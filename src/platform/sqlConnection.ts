export type SqlValue = string | number | null;

/** One SQLite connection. It does not serialise calls; `Database` does. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  run(statement: string, parameters: SqlValue[]): Promise<void>;
  getAll<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
