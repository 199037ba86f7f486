import { getSettings } from '@/db/settingsRepository';
import type { DiagnosticTrigger } from '@/services/diagnostics/types';
import type { AppContext } from '@/usecases/appContext';

import { commitImport } from './commitImport';
import type { ImportFailure, ImportRun } from './importQueue';
import { queryHealthSource } from './queryHealthSource';
import { sendImportNotifications } from './sendImportNotifications';

async function runImport(
  { services, storage }: AppContext,
  run: ImportRun,
): Promise<ImportFailure | null> {
  const database = await storage.getDatabase();
  const { healthImport, hrCorrectionPending, lastImportAnchor, lastImportAt } =
    await database.read(getSettings);
  if (!healthImport) return null;

  const anchor = hrCorrectionPending ? null : lastImportAnchor;
  const query = await queryHealthSource(services.healthSource, anchor, run.reportProgress);
  if (!query.ok) return query.error;
  // A correction does not read the changes since the stored anchor, so it must not advance it.
  const nextAnchor = (hrCorrectionPending ? lastImportAnchor : null) ?? query.value.nextAnchor;

  const context = { ...run, services, database };
  const result = { ...query.value, nextAnchor };
  const newWorkoutIds = await commitImport(context, result, hrCorrectionPending);
  // Connecting clears `lastImportAt`. HealthKit gives no anchor until access has been granted.
  const isBackfill = lastImportAt === null || lastImportAnchor === null;
  await sendImportNotifications(context, { newWorkoutIds, isBackfill });
  return null;
}

/** Imports from the health store if import is on. Resolves with the failure; never rejects. */
export function importWorkouts(
  context: AppContext,
  trigger?: DiagnosticTrigger,
): Promise<ImportFailure | null> {
  return context.importQueue.enqueueImport((run) =>
    runImport(context, run).catch((error: unknown) => {
      context.services.diagnostics.recordEvent({ operation: 'importWorkouts', trigger, error });
      return 'storage-error';
    }),
  );
}
