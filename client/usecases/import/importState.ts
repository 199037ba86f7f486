import type { Orm } from '@/db/database';
import { endOpenImportGap } from '@/db/importGapRepository';
import { upsertSettings } from '@/db/settingsRepository';

/** The next import reconciles, and notifies as a backfill. */
export async function enableImport(orm: Orm): Promise<void> {
  await upsertSettings(orm, {
    healthImport: true,
    lastImportAt: null,
    lastReconciliationAt: null,
    isBackfillSummarized: false,
  });
}

/** Keeps the workouts, the anchor and the gaps, so that a reconnection reads what was missed. */
export async function disableImport(orm: Orm, today: string): Promise<void> {
  await upsertSettings(orm, { healthImport: false, importFailingSince: null });
  await endOpenImportGap(orm, today);
}
