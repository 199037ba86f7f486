import { Directory, File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { formatGenerationName } from '@/services/generationName';

import { applyDatabaseKey } from './applyDatabaseKey';
import { createExpoSqliteConnection } from './expoSqliteConnection';
import { openMemoryDatabase } from './openMemoryDatabase';
import type { DatabaseDriver, SqlConnection } from './types';

const FILE_NAME_PATTERN = /^briskweek(?:-(\d+))?\.db$/;

function getFileName(generation: number): string {
  return `${formatGenerationName('briskweek', generation)}.db`;
}

function getTemporaryFileName(generation: number): string {
  return `${getFileName(generation)}.tmp`;
}

export function createSqlCipherDriver(): DatabaseDriver {
  const directory = new Directory(Paths.document, 'SQLite');

  async function openFile(fileName: string, key: string): Promise<SqlConnection> {
    const database = await openDatabaseAsync(fileName, {}, directory.uri);
    const connection = createExpoSqliteConnection(database);
    try {
      await applyDatabaseKey(connection, key);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  function deleteJournal(fileName: string): void {
    const journalFile = new File(directory, `${fileName}-journal`);
    if (journalFile.exists) journalFile.delete();
  }

  async function deleteFile(fileName: string): Promise<void> {
    if (new File(directory, fileName).exists) await deleteDatabaseAsync(fileName, directory.uri);
    // expo-sqlite leaves the journal. Deleting it first could corrupt a database that survives.
    deleteJournal(fileName);
  }

  return {
    async listGenerations() {
      const entries = directory.exists ? directory.list() : [];
      return entries.flatMap(({ name }) => {
        const match = FILE_NAME_PATTERN.exec(name);
        return match ? [Number(match[1] ?? 0)] : [];
      });
    },
    openDatabase: (key, generation) => openFile(getFileName(generation), key),
    async createDatabase(key, generation, initialize) {
      const fileName = getFileName(generation);
      const temporaryName = getTemporaryFileName(generation);
      await deleteFile(temporaryName);
      try {
        const connection = await openFile(temporaryName, key);
        const result = await initialize(connection).finally(() => connection.close());
        // SQLite would roll the journal of an interrupted deletion back into the new file.
        if (!new File(directory, fileName).exists) deleteJournal(fileName);
        new File(directory, temporaryName).rename(fileName);
        return result;
      } finally {
        await deleteFile(temporaryName);
      }
    },
    async deleteDatabase(generation) {
      await deleteFile(getTemporaryFileName(generation));
      await deleteFile(getFileName(generation));
    },
    openMemoryDatabase,
  };
}
