import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createExpoSqliteConnection } from '@/services/database/expoSqliteConnection';
import type { DatabaseDriver } from '@/services/database/types';
import type { KeyStore } from '@/services/keyStore/types';

import { useDeviceState } from '../deviceState';

const DATABASE_NAME = 'briskweek.db';
const WORKOUT_WRITE_PATTERN = /^(insert into|update|delete from) "workouts"/;

let shouldFailNextWrite = false;

export function failNextWrite(): void {
  shouldFailNextWrite = true;
}

/** expo-sqlite on web has no encryption, so this driver ignores the key. */
export const previewDatabaseDriver: DatabaseDriver = {
  hasDatabase: async () => useDeviceState.getState().hasDatabase,
  async openDatabase() {
    const connection = createExpoSqliteConnection(await openDatabaseAsync(DATABASE_NAME));
    useDeviceState.setState({ hasDatabase: true });
    return {
      ...connection,
      async executeQuery(sql, parameters) {
        if (shouldFailNextWrite && WORKOUT_WRITE_PATTERN.test(sql)) {
          shouldFailNextWrite = false;
          throw new Error('Simulated write failure');
        }
        return connection.executeQuery(sql, parameters);
      },
    };
  },
  async deleteDatabase() {
    await deleteDatabaseAsync(DATABASE_NAME);
    useDeviceState.setState({ hasDatabase: false });
  },
};

export const previewKeyStore: KeyStore = {
  async readKey() {
    const { isKeychainLocked, databaseKey } = useDeviceState.getState();
    if (isKeychainLocked) throw new Error('Simulated keychain failure');
    return databaseKey;
  },
  async createKey() {
    const databaseKey = '0'.repeat(64);
    useDeviceState.setState({ databaseKey });
    return databaseKey;
  },
  deleteKey: async () => useDeviceState.setState({ databaseKey: null }),
};
