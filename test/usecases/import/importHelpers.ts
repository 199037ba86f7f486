import { vi } from 'vitest';

import { findProfile, upsertProfile } from '@/db/profileRepository';
import { getSettings } from '@/db/settingsRepository';
import { findWorkout, upsertWorkout } from '@/db/workoutRepository';
import { scoreWorkout } from '@/domain/workout/workout';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';
import { loadRecordQuestions } from '@/usecases/workout/loadRecordQuestions';

import { createSampleRecord } from '../../../dev/scenarios/sampleData';
import { createSqlCipherFileDriver } from '../../support/sqlCipherFileDriver';
import { createTestContext, listStoredWorkouts } from '../../support/testContext';

/** A 30-minute walk that starts on 7 January at 09:30 UTC, unless `fields` overrides that. */
export function createRecord(uuid, fields = {}) {
  return createSampleRecord({ uuid, endTime: '2027-01-07T10:00:00Z', durationMin: 30, ...fields });
}

/** Walks at hourly intervals, going back from 6 January. */
export function createRecords(recordCount, fields = {}) {
  return Array.from({ length: recordCount }, (_, index) =>
    createRecord(`record-${index}`, {
      endTime: new Date(Date.UTC(2027, 0, 6, 23 - index)).toISOString(),
      ...fields,
    }),
  );
}

/** Returns a context whose backfill has finished. */
export async function createConnectedContext(options = {}) {
  const context = await createTestContext(options);
  await importWorkouts(context);
  return context;
}

/** Adds `records` to the health store, imports, and returns all workout rows. */
export async function importRecords(context, records) {
  await context.services.healthSource.addRecords(records);
  await importWorkouts(context);
  return listStoredWorkouts(context);
}

export const readSettings = (context) => context.storage.read(getSettings);
export const getImportStatus = (context) => context.importQueue.statusStore.getState();
export const getNotifications = (context) => context.services.notifier.notifications;
export const IDLE_STATUS = { isRunning: false, progress: null, failure: null };

export async function listQuestionRecords(context) {
  return (await loadRecordQuestions(context)).map(({ record }) => record);
}

export async function readWeekTotal(context, weekStartDate = '2027-01-04') {
  return (await loadWeekOverview(context, weekStartDate)).summary.totalMetH;
}

export function editWorkout(context, id, changes) {
  return context.storage.write(async (orm) =>
    upsertWorkout(orm, scoreWorkout({ ...(await findWorkout(orm, id)), ...changes })),
  );
}

export function editProfile(context, changes) {
  return context.storage.write(async (orm) =>
    upsertProfile(orm, { ...(await findProfile(orm)), ...changes }),
  );
}

/** Suspends the next call of `object[methodName]` until `resume`. `called` gives its arguments. */
export function pauseNextCall(object, methodName) {
  const method = object[methodName];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const called = new Promise((resolve) => {
    object[methodName] = async (...args) => {
      object[methodName] = method;
      resolve(args);
      await resumed;
      return method.apply(object, args);
    };
  });
  return { called, resume };
}

/** Returns a connected context whose `onStatement` spy runs before each SQL statement. */
export async function createInstrumentedContext(options = {}) {
  const driver = createSqlCipherFileDriver(':memory:');
  const onStatement = vi.fn();
  const interceptStatements = (execute) => async (sql, parameters) => {
    onStatement(sql, parameters);
    return execute(sql, parameters);
  };
  async function openDatabase(key) {
    const { executeScript, executeQuery, close } = await driver.openDatabase(key);
    return {
      executeScript: interceptStatements(executeScript),
      executeQuery: interceptStatements(executeQuery),
      close,
    };
  }
  const services = { databaseDriver: { ...driver, openDatabase } };
  return { context: await createConnectedContext({ ...options, services }), onStatement };
}
