import type { DatabaseDriver } from '@/services/database/types';
import type { KeyStore } from '@/services/keyStore/types';
import { createTaskQueue } from '@/services/taskQueue';

import { createDatabase, type Database, type DatabaseAccess } from './database';
import { openConnection } from './openConnection';

/** Owns the single connection. `read` and `write` open it on demand. */
export interface Storage extends DatabaseAccess {
  /** A long task keeps this handle: after `destroy` it rejects instead of reaching a new file. */
  getDatabase(): Promise<Database>;
  /** Deletes the file, then the key. An interruption between the two leaves a usable state. */
  destroy(): Promise<void>;
  /** `listener` runs after each commit and after `destroy`. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}

export function createStorage(keyStore: KeyStore, driver: DatabaseDriver): Storage {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  let database: Database | undefined;

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function getDatabase(): Promise<Database> {
    return enqueueTask(async () => {
      database ??= createDatabase(await openConnection(keyStore, driver), notifyListeners);
      return database;
    });
  }

  return {
    getDatabase,
    read: async (operation) => (await getDatabase()).read(operation),
    write: async (operation, options) => (await getDatabase()).write(operation, options),
    destroy: () =>
      enqueueTask(async () => {
        const openDatabase = database;
        database = undefined;
        await openDatabase?.close();
        await driver.deleteDatabase();
        await keyStore.deleteKey();
      }).finally(notifyListeners),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
