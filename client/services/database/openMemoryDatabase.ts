import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoSqliteConnection } from './expoSqliteConnection';
import type { SqlConnection } from './types';

export async function openMemoryDatabase(): Promise<SqlConnection> {
  // expo-sqlite otherwise shares one connection between all opens of a name.
  return createExpoSqliteConnection(
    await openDatabaseAsync(':memory:', { useNewConnection: true }),
  );
}
