import type { DiagnosticTrigger } from '@/services/diagnostics/types';
import type { AppContext } from '@/usecases/appContext';

import { importBatches } from './importBatches';
import { createImportContext, isImportStopped, type ImportContext } from './importContext';
import { awaitSourceCall, classifyImportError } from './importFailure';
import type { ImportFailure, ImportRun } from './importQueue';
import { writeSourceDeletions } from './importRows';
import { isReconciliationDue, writeImportFailure, writeImportSuccess } from './importState';
import { selectDetailReads } from './selectDetailReads';
import { sendImportNotifications } from './sendImportNotifications';

async function importChanges(
  context: ImportContext,
  recordEvent: (operation: string, error: unknown) => void,
): Promise<void> {
  const { services, initialSettings, outcome } = context;
  const recordedOperations = new Set<string>();
  const query = await awaitSourceCall(
    services.healthSource.queryWorkouts(initialSettings.lastImportAnchor, {
      isReconciliation: isReconciliationDue(context),
      lastImportAt: initialSettings.lastImportAt,
      onRecoveredError(operation, error) {
        if (!recordedOperations.has(operation)) recordEvent(operation, error);
        recordedOperations.add(operation);
      },
    }),
  );
  outcome.isBackfill ||= query.isBackfill;
  outcome.skippedRecordCount += query.malformedCount;
  await importBatches(context, query, await selectDetailReads(context, query), async (orm) => {
    await writeSourceDeletions(orm, query.deletedIds, context.startTime);
    await writeImportSuccess(orm, context, query);
  });
}

/** Commits for a deferred import too, so that screens load the batches committed before it. */
function commitFailure(context: ImportContext, failure: ImportFailure): Promise<void> {
  return context.database.write(async (orm) => {
    if (failure === 'deferred' || (await isImportStopped(orm, context))) return;
    await writeImportFailure(orm, context.startTime);
  });
}

async function runImport(appContext: AppContext, run: ImportRun): Promise<ImportFailure | null> {
  let context: ImportContext | null = null;
  let failure: ImportFailure | null = null;

  /** Records nothing after a cancellation, because "Delete all data" has removed the events. */
  function recordEvent(operation: string, error?: unknown, skippedRecordCount?: number): void {
    if (run.isCancelled()) return;
    const { diagnostics } = appContext.services;
    diagnostics.recordEvent({ operation, trigger: run.trigger, error, skippedRecordCount });
  }

  let cause: unknown;
  try {
    context = await createImportContext(appContext, run);
    if (!context) return null;
    await importChanges(context, recordEvent);
  } catch (error) {
    ({ failure, cause } = classifyImportError(error));
  }
  recordEvent('importWorkouts', cause, context?.outcome.skippedRecordCount);
  if (!context) return failure;

  if (failure) {
    await commitFailure(context, failure).catch((error: unknown) =>
      recordEvent('writeImportFailure', error),
    );
  }
  await sendImportNotifications(context, failure === null, (error) =>
    recordEvent('sendImportNotifications', error),
  );
  return failure;
}

/**
 * Imports from the health store if import is on. `trigger` 'user' also reconciles, and reads the
 * values that stored workouts lack. Resolves with the failure; never rejects.
 */
export function importWorkouts(
  context: AppContext,
  trigger?: DiagnosticTrigger,
): Promise<ImportFailure | null> {
  return context.importQueue.enqueueImport((run) => runImport(context, run), trigger);
}
