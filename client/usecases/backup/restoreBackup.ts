import { updateUserData } from '@/db/copy/userDataTables';
import type { Orm } from '@/db/database';
import { mergeBackup } from '@/domain/backup/mergeBackup';
import { listVisibleWorkouts, type Backup } from '@/domain/backup/userData';
import type { AppContext } from '@/usecases/appContext';
import { copyRecoverableData } from '@/usecases/lifecycle/recoverData';
import { replaceDatabase } from '@/usecases/lifecycle/replaceDatabase';
import {
  classifyStorageError,
  isPermanentFailure,
  type StorageFailure,
} from '@/usecases/lifecycle/storageFailure';

async function writeBackup(orm: Orm, backup: Backup): Promise<number> {
  const { storedData, nextData } = await updateUserData(orm, (data) => mergeBackup(data, backup));
  const storedIds = new Set(storedData.workouts.map(({ id }) => id));
  return listVisibleWorkouts(nextData).filter(({ id }) => !storedIds.has(id)).length;
}

/**
 * Merges `backup` in one transaction and returns the number of added workouts. After a permanent
 * failure it merges into a new database, with the readable rows of a corrupt one. `knownFailure` is
 * the displayed failure: one attempt cannot distinguish a broken key store from a locked one.
 */
export async function restoreBackup(
  context: AppContext,
  backup: Backup,
  knownFailure: StorageFailure | null = null,
): Promise<number> {
  const { storage } = context;
  try {
    if (!storage.isCorrupt()) return await storage.write((orm) => writeBackup(orm, backup));
  } catch (error) {
    const failure = classifyStorageError(error, storage);
    const isKeyStoreBroken = failure === 'key-unavailable' && knownFailure === 'key-store-broken';
    if (!isKeyStoreBroken && !isPermanentFailure(failure)) throw error;
  }
  return replaceDatabase(context, async (orm) => {
    if (storage.isCorrupt()) await copyRecoverableData(context, orm);
    return writeBackup(orm, backup);
  });
}
