import { SqliteError, type SqliteErrorCode } from './types';

const RESULT_CODES: [name: SqliteErrorCode, value: number, defaultMessage: string][] = [
  ['SQLITE_BUSY', 5, 'database is locked'],
  ['SQLITE_READONLY', 8, 'attempt to write a readonly database'],
  ['SQLITE_IOERR', 10, 'disk I/O error'],
  ['SQLITE_CORRUPT', 11, 'database disk image is malformed'],
  ['SQLITE_FULL', 13, 'database or disk is full'],
  ['SQLITE_CANTOPEN', 14, 'unable to open database'],
  ['SQLITE_CONSTRAINT', 19, 'constraint failed'],
  ['SQLITE_NOTADB', 26, 'file is not a database'],
];

/** iOS and web write the code in decimal. Android's C++ appends it as one character. */
function parseResultCode(message: string): number | undefined {
  const [, digits, character] = /Error code (?:(\d+)|([\s\S])): /.exec(message) ?? [];
  return digits ? Number(digits) & 0xff : character?.charCodeAt(0);
}

/**
 * expo-sqlite reports the result code only inside the message. `execAsync` omits it and
 * `sqlcipher_export` replaces it with SQLITE_ERROR, but both keep SQLite's text for the code.
 */
export function convertLibraryError(error: unknown): SqliteError {
  const message = error instanceof Error ? error.message : String(error);
  const resultCode = parseResultCode(message);
  const match =
    RESULT_CODES.find(([, value]) => value === resultCode) ??
    RESULT_CODES.find(([, , defaultMessage]) => message.includes(defaultMessage));
  return new SqliteError(match?.[0] ?? 'SQLITE_ERROR', message);
}
