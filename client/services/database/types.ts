export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays in column order. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  hasDatabase(): Promise<boolean>;
  /** Opens or creates the file and applies `key`. A wrong key fails at the first read. */
  openDatabase(key: string): Promise<SqlConnection>;
  /** Deletes the closed database and its journal. Succeeds when there is no file. */
  deleteDatabase(): Promise<void>;
}
