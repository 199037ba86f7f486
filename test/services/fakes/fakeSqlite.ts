// The part of expo-sqlite that the adapters use, on real SQLCipher files.
import { Database } from '@signalapp/sqlcipher';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The names of SQLite's primary result codes, indexed by value. */
const RESULT_CODE_NAMES = `OK ERROR INTERNAL PERM ABORT BUSY LOCKED NOMEM READONLY INTERRUPT IOERR
  CORRUPT NOTFOUND FULL CANTOPEN PROTOCOL EMPTY SCHEMA TOOBIG CONSTRAINT MISMATCH MISUSE NOLFS AUTH
  FORMAT RANGE NOTADB`.split(/\s+/);

/** From `convertSqlLiteErrorToString` in SQLiteModule.swift and NativeDatabaseBinding.cpp. */
const ERROR_FORMATS = {
  ios: {
    formatCall: (name: string) => `Calling the '${name}' function has failed`,
    formatCode: String,
  },
  android: {
    formatCall: (name: string) => `Call to function '${name}' has been rejected.`,
    // `std::string += int` appends one character.
    formatCode: String.fromCharCode,
  },
};

const pathsByDatabase = new Map<Database, string>();
let isDiskFull = false;

export const sqliteState = {
  platform: process.env.EXPO_OS ?? 'android',
  /** False simulates plain SQLite, which ignores SQLCipher's pragmas. */
  hasSqlCipher: true,
  get openConnectionCount() {
    return pathsByDatabase.size;
  },
};

/** While `isFull`, each commit rolls back and fails, as it does with SQLITE_FULL. */
export function setDiskFull(isFull: boolean) {
  isDiskFull = isFull;
}

/** Releases the connections, as the end of a process does. */
export function closeDatabases() {
  pathsByDatabase.forEach((_, database) => database.close());
  pathsByDatabase.clear();
}

function translateSql(sql: string) {
  // fsync matters only after power loss. The pragma reads the file, so it cannot run at open.
  if (sql === 'BEGIN IMMEDIATE') return `PRAGMA synchronous = OFF; ${sql}`;
  return sqliteState.hasSqlCipher ? sql : sql.replace(/^PRAGMA (key|cipher_\w+)/, 'PRAGMA unknown');
}

/** On both platforms, `execAsync` reports no result code. */
function createLibraryError(functionName: string, codeName: string, text: string) {
  const { formatCall, formatCode } = ERROR_FORMATS[sqliteState.platform];
  const code = formatCode(RESULT_CODE_NAMES.indexOf(codeName));
  const reason = functionName === 'execAsync' ? text : `Error code ${code}: ${text}`;
  return Object.assign(new Error(`${formatCall(functionName)}\n→ Caused by: ${reason}`), {
    code: 'ERR_INTERNAL_SQLITE_ERROR',
  });
}

function callNativeFunction(functionName: string, execute) {
  try {
    return execute();
  } catch (error) {
    const match = /^sqlite error\(SQLITE_([A-Z]+)\w*\): (.*)/s.exec(error.message);
    throw match ? createLibraryError(functionName, match[1], match[2]) : error;
  }
}

/** Gives `database` the methods and the errors of `SQLiteDatabase`. */
export function wrapDatabase(database: Database) {
  database.exec('PRAGMA cipher_log_level = NONE');
  return {
    async execAsync(sql: string) {
      if (isDiskFull && sql === 'COMMIT') {
        database.exec('ROLLBACK');
        throw createLibraryError('execAsync', 'FULL', 'database or disk is full');
      }
      callNativeFunction('execAsync', () => database.exec(translateSql(sql)));
    },
    async prepareAsync(sql: string) {
      const statement = callNativeFunction('prepareAsync', () =>
        database.prepare(translateSql(sql)),
      );
      return {
        async executeForRawResultAsync(parameters) {
          const rows = callNativeFunction('runAsync', () => statement.all(parameters));
          return { getAllAsync: async () => rows.map((row) => Object.values(row)) };
        },
        finalizeAsync: async () => callNativeFunction('finalizeAsync', () => statement.close()),
      };
    },
    async closeAsync() {
      database.close();
      pathsByDatabase.delete(database);
    },
  };
}

function openDatabaseAtPath(path: string) {
  const database = new Database(path);
  pathsByDatabase.set(database, path);
  return wrapDatabase(database);
}

export async function openDatabaseAsync(name: string, _options: object, directoryUri: string) {
  if (name === ':memory:') return openDatabaseAtPath(name);
  mkdirSync(fileURLToPath(directoryUri), { recursive: true });
  return openDatabaseAtPath(join(fileURLToPath(directoryUri), name));
}

/** As in the library, it rejects for an open or absent database and leaves the journal. */
export async function deleteDatabaseAsync(name: string, directoryUri: string) {
  const path = join(fileURLToPath(directoryUri), name);
  if ([...pathsByDatabase.values()].includes(path)) throw new Error(`database ${name} is open`);
  rmSync(path);
}
