export type SqlValue = string | number | null;

/** The primary result codes that the app distinguishes. 'SQLITE_ERROR' stands for every other. */
export type SqliteErrorCode =
  | 'SQLITE_ERROR'
  | 'SQLITE_BUSY'
  | 'SQLITE_READONLY'
  | 'SQLITE_IOERR'
  | 'SQLITE_CORRUPT'
  | 'SQLITE_FULL'
  | 'SQLITE_CANTOPEN'
  | 'SQLITE_CONSTRAINT'
  | 'SQLITE_NOTADB';

export class SqliteError extends Error {
  override name = 'SqliteError';
  readonly code: SqliteErrorCode;

  constructor(code: SqliteErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasSqliteCode(error: unknown, ...codes: SqliteErrorCode[]): boolean {
  return error instanceof SqliteError && codes.includes(error.code);
}

/** A failed statement rejects with a `SqliteError`. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays in column order. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** A generation numbers a database file and its key, from 0. The app uses the highest. */
export interface DatabaseDriver {
  listGenerations(): Promise<number[]>;
  /** Opens the file and applies `key`. A wrong key fails at the first read. */
  openDatabase(key: string, generation: number): Promise<SqlConnection>;
  /**
   * Runs `initialize` on a temporary file, then renames that file, so that an interruption adds no
   * generation. Never replaces a file.
   */
  createDatabase<T>(
    key: string,
    generation: number,
    initialize: (connection: SqlConnection) => Promise<T>,
  ): Promise<T>;
  /** Deletes the closed file, its temporary file and their journals, where they exist. */
  deleteDatabase(generation: number): Promise<void>;
  /** Opens an empty database that never reaches the disk. */
  openMemoryDatabase(): Promise<SqlConnection>;
}
