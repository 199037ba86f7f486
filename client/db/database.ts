import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/services/database/types';
import { createTaskQueue } from '@/services/taskQueue';

import { runTransaction } from './transaction';

export type Orm = SqliteRemoteDatabase;

/** Must not call `read` or `write`: it would wait for itself. */
type DatabaseOperation<T> = (orm: Orm) => Promise<T>;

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
  /** Waits for queued operations. Every later operation rejects. */
  close(): Promise<void>;
}

/** Reads share the write queue, so that none observes an uncommitted transaction. */
export function createDatabase(connection: SqlConnection, onChange: () => void): Database {
  const enqueueTask = createTaskQueue();
  let isClosed = false;
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeQuery(sql, parameters);
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });

  async function runOperation<T>(operation: DatabaseOperation<T>): Promise<T> {
    if (isClosed) throw new Error('The database is closed');
    try {
      return await enqueueTask(() => operation(orm));
    } catch (error) {
      // A DrizzleQueryError message lists the bound parameters, which are health values.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    }
  }

  return {
    read: runOperation,
    async write(operation, options) {
      const result = await runOperation(() => runTransaction(connection, () => operation(orm)));
      if (!options?.isSilent) onChange();
      return result;
    },
    close() {
      isClosed = true;
      return enqueueTask(() => connection.close());
    },
  };
}
