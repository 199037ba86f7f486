import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { requireValue } from '@/domain/requireValue';
import { createExpoSqliteConnection } from '@/services/database/expoSqliteConnection';
import { openMemoryDatabase } from '@/services/database/openMemoryDatabase';
import { SqliteError, type DatabaseDriver } from '@/services/database/types';
import { formatGenerationName } from '@/services/generationName';
import type { KeyStore } from '@/services/keyStore/types';

import { useDeviceState } from '../deviceState';

const WORKOUT_WRITE_PATTERN = /^(insert into|update|delete from) "workouts"/;
/** The simulated corrupt page belongs to the index of workouts by date. */
const DATE_INDEX_READ_PATTERN = /"localDate" between/;

let shouldFailNextWrite = false;
let currentDatabase: SQLiteDatabase | undefined;

export function failNextWrite(): void {
  shouldFailNextWrite = true;
}

export function serializeCurrentDatabase(): Promise<Uint8Array> {
  return requireValue(currentDatabase, 'currentDatabase').serializeAsync();
}

function getFileName(generation: number): string {
  return `${formatGenerationName('briskweek', generation)}.db`;
}

function throwSimulatedFault(sql: string): void {
  if (shouldFailNextWrite && WORKOUT_WRITE_PATTERN.test(sql)) {
    shouldFailNextWrite = false;
    throw new SqliteError('SQLITE_FULL', 'Simulated write failure');
  }
  if (useDeviceState.getState().isDatabaseCorrupt && DATE_INDEX_READ_PATTERN.test(sql)) {
    throw new SqliteError('SQLITE_CORRUPT', 'Simulated corrupt page');
  }
}

/** expo-sqlite on web has no encryption, so this driver ignores the key. */
export const previewDatabaseDriver: DatabaseDriver = {
  async listGenerations() {
    const { hasDatabase, databaseGeneration } = useDeviceState.getState();
    return hasDatabase ? [databaseGeneration] : [];
  },
  async openDatabase(_key, generation) {
    currentDatabase = await openDatabaseAsync(getFileName(generation));
    const connection = createExpoSqliteConnection(currentDatabase);
    return {
      ...connection,
      async executeQuery(sql, parameters) {
        throwSimulatedFault(sql);
        return connection.executeQuery(sql, parameters);
      },
    };
  },
  async createDatabase(_key, generation, initialize) {
    await deleteDatabaseAsync(getFileName(generation));
    const connection = createExpoSqliteConnection(await openDatabaseAsync(getFileName(generation)));
    const result = await initialize(connection).finally(() => connection.close());
    useDeviceState.setState({
      hasDatabase: true,
      databaseGeneration: generation,
      isDatabaseCorrupt: false,
    });
    // The file system of expo-sqlite on web holds only six files.
    if (generation > 0) await deleteDatabaseAsync(getFileName(generation - 1));
    return result;
  },
  async deleteDatabase(generation) {
    await deleteDatabaseAsync(getFileName(generation));
    useDeviceState.setState({ hasDatabase: false });
  },
  openMemoryDatabase,
};

export const previewKeyStore: KeyStore = {
  async readKey(generation) {
    const { isKeychainLocked, databaseKey, databaseGeneration } = useDeviceState.getState();
    if (generation !== databaseGeneration) return null;
    if (isKeychainLocked) throw new Error('Simulated keychain failure');
    return databaseKey;
  },
  async createKey() {
    const databaseKey = '0'.repeat(64);
    useDeviceState.setState({ databaseKey, isKeychainLocked: false });
    return databaseKey;
  },
  deleteKey: async () => useDeviceState.setState({ databaseKey: null }),
  readFailedLaunchCount: async () => useDeviceState.getState().failedLaunchCount,
  writeFailedLaunchCount: async (failedLaunchCount) =>
    useDeviceState.setState({ failedLaunchCount }),
};
