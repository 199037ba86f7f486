import type { Database, Orm } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import { getSettings } from '@/db/settingsRepository';
import type { RereadOptions } from '@/domain/import/detailReads';
import type { PlanOptions } from '@/domain/import/importPlan';
import type { Profile } from '@/domain/profile/profile';
import type { Settings } from '@/domain/profile/settings';
import type { Workout } from '@/domain/workout/workout';
import type { WorkoutQueryResult } from '@/services/health/types';
import type { AppServices } from '@/services/types';
import type { AppContext } from '@/usecases/appContext';

import type { ImportRun } from './importQueue';

/** Updated as an import proceeds, so that it is also correct after a failure. */
interface ImportOutcome {
  isBackfill: boolean;
  /** The committed rows. */
  newWorkouts: Pick<Workout, 'id' | 'localDate'>[];
  /** The records that are malformed or start in the future. */
  skippedRecordCount: number;
}

/** The dependencies and state of one import. */
export interface ImportContext extends ImportRun, RereadOptions {
  services: AppServices;
  /** Rejects after "Delete all data". */
  database: Database;
  startTime: Date;
  initialProfile: Profile;
  initialSettings: Settings;
  outcome: ImportOutcome;
}

/** Returns null while import is off. */
export async function createImportContext(
  { services, storage }: AppContext,
  run: ImportRun,
): Promise<ImportContext | null> {
  const database = await storage.getDatabase();
  return database.read(async (orm) => {
    const settings = await getSettings(orm);
    const profile = settings.healthImport ? await findProfile(orm) : null;
    if (!profile) return null;
    return {
      ...run,
      services,
      database,
      startTime: services.clock.getCurrentTime(),
      initialProfile: profile,
      initialSettings: settings,
      isUserCheck: run.trigger === 'user',
      isHeartRateCorrection: settings.hrCorrectionPending,
      // Connecting clears `lastImportAt`.
      outcome: {
        isBackfill: settings.lastImportAt === null,
        newWorkouts: [],
        skippedRecordCount: 0,
      },
    };
  });
}

/** Every write of an import checks this within its transaction. */
export async function isImportStopped(orm: Orm, { isCancelled }: ImportContext): Promise<boolean> {
  return !(await getSettings(orm)).healthImport || isCancelled();
}

export function createPlanOptions(
  { services, isHeartRateCorrection }: ImportContext,
  { deletedIds }: WorkoutQueryResult,
): PlanOptions {
  return {
    isHeartRateCorrection,
    deletedIds,
    timestamp: services.clock.getCurrentTime().toISOString(),
    createId: () => services.idGenerator.createId(),
  };
}
