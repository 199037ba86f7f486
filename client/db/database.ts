import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/services/database/types';
import { createTaskQueue } from '@/services/taskQueue';

import { isCorruptionError } from './corruption';
import { monitorConnection, type MonitoredConnection } from './monitoredConnection';
import { runTransaction } from './transaction';

/** `connection` is used by `selectRows` and bulk statements. */
export type Orm = SqliteRemoteDatabase & { connection: SqlConnection };

/** Must not call `read` or `write`: it would wait for itself. */
export type DatabaseOperation<T> = (orm: Orm) => Promise<T>;

interface WriteOptions {
  /** Skips change listeners, for data that no other screen displays. */
  isSilent?: boolean;
}

export interface DatabaseAccess {
  read<T>(operation: DatabaseOperation<T>): Promise<T>;
  /** Runs `operation` in one transaction. */
  write<T>(operation: DatabaseOperation<T>, options?: WriteOptions): Promise<T>;
}

export interface Database extends DatabaseAccess {
  /** Queues `operation` outside a transaction, for statements such as ATTACH. */
  runWithConnection<T>(operation: (connection: SqlConnection) => Promise<T>): Promise<T>;
  /** Waits for queued operations. Every later operation rejects. */
  close(): Promise<void>;
}

interface DatabaseOptions {
  openConnection: () => Promise<SqlConnection>;
  onChange: () => void;
  onCorruption: () => void;
}

/** Loads Drizzle's query builder at its first use, which `selectRows` keeps out of launch. */
function createOrm(connection: SqlConnection): Orm {
  let builder: SqliteRemoteDatabase | undefined;
  return new Proxy({} as Orm, {
    get(_, key: keyof Orm) {
      if (key === 'connection') return connection;
      builder ??= drizzle(async (sql, parameters, method) => {
        const rows = await connection.executeQuery(sql, parameters);
        return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
      });
      return builder[key];
    },
  });
}

async function runWithOrm<T>(
  connection: SqlConnection,
  operation: DatabaseOperation<T>,
): Promise<T> {
  try {
    return await operation(createOrm(connection));
  } catch (error) {
    // A DrizzleQueryError message lists the bound parameters, which are health values.
    throw error instanceof DrizzleQueryError ? error.cause : error;
  }
}

export function runOrmTransaction<T>(
  connection: SqlConnection,
  operation: DatabaseOperation<T>,
): Promise<T> {
  return runTransaction(connection, () => runWithOrm(connection, operation));
}

/**
 * Reads share the write queue, so that none observes an uncommitted transaction. A connection is
 * not reused after a failed statement: a failed ROLLBACK leaves its transaction open, and SQLCipher
 * fails every statement that follows a corrupt page.
 */
export async function openDatabase({
  openConnection,
  onChange,
  onCorruption,
}: DatabaseOptions): Promise<Database> {
  const enqueueTask = createTaskQueue();
  let activeConnection: MonitoredConnection | null = monitorConnection(await openConnection());
  let isClosed = false;

  async function discardConnection(connection: MonitoredConnection): Promise<void> {
    activeConnection = null;
    if (await isCorruptionError(connection.errors[0], connection)) onCorruption();
    // The caller receives the error of the statement, which is the cause.
    await connection.close().catch(() => undefined);
  }

  const runWithConnection: Database['runWithConnection'] = async (operation) => {
    if (isClosed) throw new Error('The database is closed');
    return enqueueTask(async () => {
      const connection = (activeConnection ??= monitorConnection(await openConnection()));
      try {
        return await operation(connection);
      } finally {
        if (connection.errors.length > 0) await discardConnection(connection);
      }
    });
  };

  return {
    runWithConnection,
    read: (operation) => runWithConnection((connection) => runWithOrm(connection, operation)),
    async write(operation, options) {
      const result = await runWithConnection((connection) =>
        runOrmTransaction(connection, operation),
      );
      if (!options?.isSilent) onChange();
      return result;
    },
    close() {
      isClosed = true;
      return enqueueTask(async () => activeConnection?.close());
    },
  };
}
