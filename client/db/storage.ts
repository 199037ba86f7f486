import type { SqlConnection } from '@/services/database/types';
import { createTaskQueue } from '@/services/taskQueue';

import {
  openDatabase,
  runOrmTransaction,
  type Database,
  type DatabaseAccess,
  type DatabaseOperation,
} from './database';
import {
  createGeneration,
  DatabaseOpenError,
  findCurrentGeneration,
  openConnection,
  type StorageServices,
} from './openConnection';

/** Owns the single connection. `read` and `write` open it on demand. */
export interface Storage extends DatabaseAccess {
  /** A long task keeps this handle: once its file is replaced or destroyed, the handle rejects. */
  getDatabase(): Promise<Database>;
  /** True once a statement has found corruption in the current file. Other pages stay usable. */
  isCorrupt(): boolean;
  /** Increases at each call of `Storage.write`, and at each change that `subscribe` reports. */
  getRevision(): number;
  /** Switches to a new generation that `populate` fills. Earlier files and keys do not change. */
  replaceDatabase<T>(populate: DatabaseOperation<T>): Promise<T>;
  /** Deletes every generation. An interruption leaves all current data or none. */
  destroy(): Promise<void>;
  /**
   * `listener` runs after a commit, a change of file, the first sign of corruption, and an open
   * that follows a failed one. Returns the unsubscriber.
   */
  subscribe(listener: () => void): () => void;
}

async function deleteGenerations({ keyStore, databaseDriver }: StorageServices): Promise<void> {
  const current = await findCurrentGeneration(databaseDriver);
  // `current + 1` can hold an interrupted recovery. `current` is last, so no earlier one is opened.
  for (const generation of [current + 1, ...Array(current + 1).keys()]) {
    await databaseDriver.deleteDatabase(generation);
    await keyStore.deleteKey(generation);
  }
}

export function createStorage(services: StorageServices): Storage {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  let database: Database | undefined;
  let hasOpenFailed = false;
  let isCorrupt = false;
  let revision = 0;

  function notifyListeners(): void {
    revision++;
    listeners.forEach((listener) => listener());
  }

  function reportCorruption(): void {
    if (isCorrupt) return;
    isCorrupt = true;
    notifyListeners();
  }

  async function openAndReport(): Promise<SqlConnection> {
    try {
      const connection = await openConnection(services);
      if (hasOpenFailed) notifyListeners();
      hasOpenFailed = false;
      return connection;
    } catch (error) {
      hasOpenFailed = true;
      if (error instanceof DatabaseOpenError && error.code === 'corrupt') reportCorruption();
      throw error;
    }
  }

  function getDatabase(): Promise<Database> {
    return enqueueTask(async () => {
      database ??= await openDatabase({
        openConnection: openAndReport,
        onChange: notifyListeners,
        onCorruption: reportCorruption,
      });
      return database;
    });
  }

  /** Runs `changeFiles` while no connection is open. */
  function runFileChange<T>(changeFiles: () => Promise<T>): Promise<T> {
    return enqueueTask(async () => {
      const previousDatabase = database;
      database = undefined;
      await previousDatabase?.close();
      const result = await changeFiles();
      isCorrupt = false;
      hasOpenFailed = false;
      return result;
    }).finally(notifyListeners);
  }

  return {
    getDatabase,
    read: async (operation) => (await getDatabase()).read(operation),
    async write(operation, options) {
      revision++;
      return (await getDatabase()).write(operation, options);
    },
    getRevision: () => revision,
    isCorrupt: () => isCorrupt,
    replaceDatabase: (populate) =>
      runFileChange(async () => {
        const generation = (await findCurrentGeneration(services.databaseDriver)) + 1;
        return createGeneration(services, generation, (connection) =>
          runOrmTransaction(connection, populate),
        );
      }),
    destroy: () => runFileChange(() => deleteGenerations(services)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
