import { shallow } from 'zustand/vanilla/shallow';

import type { Database, Orm } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import type { DetailRead } from '@/domain/import/detailReads';
import type { HealthRecord } from '@/domain/import/healthRecord';
import { createImportEntry, type ImportEntry } from '@/domain/import/importEntry';
import { requireValue } from '@/domain/requireValue';
import type { DetailReader, WorkoutQueryResult } from '@/services/health/types';

import { createPlanOptions, isImportStopped, type ImportContext } from './importContext';
import { awaitSourceCall, SourceCallError } from './importFailure';
import { RECORDS_PER_TASK, writeEntries } from './importRows';

/** The records of one transaction. */
export const RECORDS_PER_BATCH = 50;
/** Bounds the work of one event-loop task. */
const SAMPLES_PER_TASK = 1_000;

/**
 * Android suspends JavaScript timers when the app leaves the foreground, and React Native's
 * `setImmediate` is a microtask. A database reply is a new task that arrives in every app state.
 */
async function yieldToEventLoop(database: Database): Promise<void> {
  await database.read(({ connection }) => connection.executeScript('select 1'));
}

async function readDetails(
  reader: DetailReader,
  { record, needsHeartRate, needsEnergy }: DetailRead,
): Promise<HealthRecord> {
  return {
    ...record,
    ...(needsHeartRate && {
      heartRateSamples: await awaitSourceCall(reader.readHeartRate(record)),
    }),
    ...(needsEnergy && reader.readEnergy && (await awaitSourceCall(reader.readEnergy(record)))),
  };
}

/**
 * Reads and commits `reads` in batches, and runs `writeCompletion` in the last transaction. Samples
 * are reduced record by record, so memory does not grow with their number. When a read fails, the
 * records before it are committed.
 */
export async function importBatches(
  context: ImportContext,
  query: WorkoutQueryResult,
  reads: readonly DetailRead[],
  writeCompletion: (orm: Orm) => Promise<void>,
): Promise<void> {
  const { services, database, outcome } = context;
  let profile = context.initialProfile;

  /** The render of the progress card takes a task of its own. */
  function reportProgress(completedCount: number): Promise<void> {
    context.reportProgress({ completedCount, totalCount: reads.length });
    return yieldToEventLoop(database);
  }

  /** Appends to `entries`, which keeps the completed reads after a rejection. */
  async function readBatch(startIndex: number, entries: ImportEntry[]): Promise<void> {
    let completedCount = startIndex;
    let sampleCount = 0;
    for (const read of reads.slice(startIndex, startIndex + RECORDS_PER_BATCH)) {
      if (context.isCancelled()) return;
      const record = await readDetails(query, read);
      const entry = createImportEntry(record, profile, services.clock.getCurrentTime());
      if (entry.ok) entries.push(entry.value);
      else outcome.skippedRecordCount++;
      if (entry.ok && entry.value.kind === 'workout')
        sampleCount += entry.value.value.hrSampleCount;
      completedCount++;
      const isProgressDue = completedCount % RECORDS_PER_TASK === 0;
      if (sampleCount >= SAMPLES_PER_TASK || isProgressDue) {
        sampleCount = 0;
        await yieldToEventLoop(database);
      }
      if (isProgressDue) await reportProgress(completedCount);
    }
  }

  /** Screens reload once, after the last batch or with the stored failure. */
  async function commitBatch(
    entries: readonly ImportEntry[],
    isLastBatch: boolean,
  ): Promise<'committed' | 'stale-profile' | 'stopped'> {
    const result = await database.write(
      async (orm) => {
        if (await isImportStopped(orm, context)) return 'stopped';
        const batchProfile = profile;
        profile = requireValue(await findProfile(orm), 'profile');
        if (!shallow(profile, batchProfile)) return 'stale-profile';
        const newWorkouts = await writeEntries(orm, entries, createPlanOptions(context, query));
        if (isLastBatch) await writeCompletion(orm);
        return newWorkouts;
      },
      { isSilent: !isLastBatch },
    );
    if (typeof result === 'string') return result;
    outcome.newWorkouts.push(...result.map(({ id, localDate }) => ({ id, localDate })));
    return 'committed';
  }

  if (reads.length > RECORDS_PER_TASK) await reportProgress(0);
  for (let startIndex = 0; ;) {
    const entries: ImportEntry[] = [];
    // Reading is the slow part. It runs outside the transaction, so that it delays no save.
    await readBatch(startIndex, entries).catch(async (error: unknown) => {
      if (error instanceof SourceCallError) await commitBatch(entries, false);
      throw error;
    });
    const isLastBatch = startIndex + RECORDS_PER_BATCH >= reads.length;
    const status = await commitBatch(entries, isLastBatch);
    if (status === 'stale-profile') continue;
    if (status === 'stopped' || isLastBatch) return;
    startIndex += RECORDS_PER_BATCH;
  }
}
