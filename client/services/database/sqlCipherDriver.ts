import { Directory, File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { applyDatabaseKey } from './applyDatabaseKey';
import { createExpoSqliteConnection } from './expoSqliteConnection';
import type { DatabaseDriver } from './types';

const DATABASE_NAME = 'briskweek.db';

export function createSqlCipherDriver(): DatabaseDriver {
  const directory = new Directory(Paths.document, 'SQLite');
  const databaseFile = new File(directory, DATABASE_NAME);
  const journalFile = new File(directory, `${DATABASE_NAME}-journal`);

  return {
    hasDatabase: async () => databaseFile.exists,
    async openDatabase(key) {
      const database = await openDatabaseAsync(DATABASE_NAME, {}, directory.uri);
      const connection = createExpoSqliteConnection(database);
      try {
        await applyDatabaseKey(connection, key);
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },
    async deleteDatabase() {
      if (databaseFile.exists) await deleteDatabaseAsync(DATABASE_NAME, directory.uri);
      // expo-sqlite leaves the journal. Deleting it first could corrupt a database that survives.
      if (journalFile.exists) journalFile.delete();
    },
  };
}
