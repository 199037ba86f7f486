import { readRecoverableData } from '@/db/copy/readRecoverableData';
import { updateUserData } from '@/db/copy/userDataTables';
import type { Orm } from '@/db/database';
import { listVisibleWorkouts } from '@/domain/backup/userData';
import type { AppContext } from '@/usecases/appContext';

import { replaceDatabase } from './replaceDatabase';

export interface RecoveryResult {
  workoutCount: number;
  /** True when no row of any table was lost. */
  isComplete: boolean;
  hasProfile: boolean;
}

/** Fills the new database of `orm` with the readable rows of the current one. */
export async function copyRecoverableData(
  { services }: AppContext,
  orm: Orm,
): Promise<RecoveryResult> {
  const { userData, isComplete } = await readRecoverableData(services);
  // The next import then reconciles, which reads lost watch workouts of recent weeks again.
  const settings = { ...userData.settings, lastReconciliationAt: null };
  await updateUserData(orm, () => ({ ...userData, settings }));
  const workoutCount = listVisibleWorkouts(userData).length;
  return { workoutCount, isComplete, hasProfile: userData.profile !== null };
}

/** Continues on a new database with every readable row. The corrupt file and its key are kept. */
export function recoverData(context: AppContext): Promise<RecoveryResult> {
  return replaceDatabase(context, (orm) => copyRecoverableData(context, orm));
}
