import { shallow } from 'zustand/vanilla/shallow';

import type { Database, Orm } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import { getSettings, upsertSettings } from '@/db/settingsRepository';
import type { HealthRecord } from '@/domain/import/healthRecord';
import { createImportEntry, type ImportEntry } from '@/domain/import/importEntry';
import { planImport, type PlanOptions } from '@/domain/import/importPlan';
import type { Profile } from '@/domain/profile/profile';
import type { WorkoutQueryResult } from '@/services/health/types';
import type { AppServices } from '@/services/types';

import type { ImportRun } from './importQueue';
import { applyImportPlan, findImportRows } from './importRows';

/** The dependencies of one import. Its `database` rejects after "Delete all data". */
export interface ImportContext extends ImportRun {
  services: AppServices;
  database: Database;
}

/** Each bounds the work of one event-loop task. */
const RECORDS_PER_BATCH = 10;
const SAMPLES_PER_BATCH = 3_000;

/**
 * Android suspends JavaScript timers when the app leaves the foreground, and React Native's
 * `setImmediate` is a microtask. A database reply is a new task that arrives in every app state.
 */
async function yieldToEventLoop(database: Database): Promise<void> {
  await database.read(async (orm) => orm.run('select 1'));
}

async function convertRecords(
  database: Database,
  records: readonly HealthRecord[],
  profile: Profile,
  now: Date,
): Promise<ImportEntry[]> {
  const entries: ImportEntry[] = [];
  let sampleCount = 0;
  for (const [index, record] of records.entries()) {
    const entry = createImportEntry(record, profile, now);
    if (entry) entries.push(entry);
    if (entry?.kind === 'workout') sampleCount += entry.value.hrSampleCount;
    if (sampleCount >= SAMPLES_PER_BATCH || (index + 1) % RECORDS_PER_BATCH === 0) {
      sampleCount = 0;
      await yieldToEventLoop(database);
    }
  }
  return entries;
}

/** Matches are read inside the transaction, so edits made during the query are kept. */
async function writeEntries(
  orm: Orm,
  entries: readonly ImportEntry[],
  options: PlanOptions,
): Promise<string[]> {
  const newWorkoutIds: string[] = [];
  for (let index = 0; index < entries.length; index += RECORDS_PER_BATCH) {
    const batch = entries.slice(index, index + RECORDS_PER_BATCH);
    const headers = batch.map(({ value }) => value);
    const plan = planImport(batch, await findImportRows(orm, headers), options);
    await applyImportPlan(orm, plan);
    newWorkoutIds.push(...plan.newWorkouts.map(({ id }) => id));
  }
  return newWorkoutIds;
}

/**
 * Stores the records and the anchor in one transaction, unless import has been turned off.
 * Returns the ids of the new workouts.
 */
export async function commitImport(
  context: ImportContext,
  result: WorkoutQueryResult,
  isHeartRateCorrection: boolean,
): Promise<string[]> {
  const { services, database, isCancelled } = context;
  const profile = await database.read(findProfile);
  if (!profile) return [];
  const now = services.clock.getCurrentTime();
  const timestamp = now.toISOString();
  // Conversion is the slow part. It runs outside the transaction, so that it delays no save.
  const entries = await convertRecords(database, result.records, profile, now);

  const newWorkoutIds = await database.write(async (orm) => {
    if (!(await getSettings(orm)).healthImport || isCancelled()) return [];
    if (!shallow(await findProfile(orm), profile)) return 'stale-profile';
    await upsertSettings(orm, {
      lastImportAnchor: result.nextAnchor,
      lastImportAt: timestamp,
      ...(isHeartRateCorrection && { hrCorrectionPending: false }),
    });
    const createId = (): string => services.idGenerator.createId();
    return writeEntries(orm, entries, { isHeartRateCorrection, timestamp, createId });
  });
  return newWorkoutIds === 'stale-profile'
    ? commitImport(context, result, isHeartRateCorrection)
    : newWorkoutIds;
}
