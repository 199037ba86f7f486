import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { insertWorkouts } from '@/db/workoutRepository';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { connectHealthSource } from '@/usecases/import/connectHealthSource';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';
import { setWeekBreak } from '@/usecases/week/setWeekBreak';
import { setWeeklyTarget } from '@/usecases/week/setWeeklyTarget';
import { deleteWorkouts } from '@/usecases/workout/deleteWorkouts';
import { setCountChoice, setEnergyChoice } from '@/usecases/workout/workoutChoices';
import { writeUserEdit } from '@/usecases/workout/writeUserEdit';

import { createNewInstallation, exportAndRead, PASSWORD, RAW_KEY_PASSWORD } from './backupHelpers';
import { createSampleRecord, createWorkoutHistory } from '../../../dev/scenarios/sampleData';
import { readTables } from '../../db/readTables';
import { createTestContext } from '../../support/testContext';
import { DEFAULT_TIME } from '../../support/testServices';
import { importRecords } from '../import/importHelpers';

const editWorkout = (fields) => (context, workout) =>
  context.storage.write((orm) => writeUserEdit(orm, workout, fields, new Date(DEFAULT_TIME)));

const USER_ACTIONS = {
  none: () => {},
  delete: (context, { id }) => deleteWorkouts(context, [id]),
  override: editWorkout({ metOverride: 6.5 }),
  changeActivity: editWorkout({ activityType: 'swimming' }),
  include: (context, { id, source }) =>
    source === 'health' && setCountChoice(context, id, 'include'),
  ignoreEnergy: (context, { id }) => setEnergyChoice(context, id, 'ignore'),
};

const scenarioArbitrary = fc.record({
  recordFields: fc.array(
    fc.record({
      activityType: fc.constantFrom('walking', 'running', 'cycling', 'unknown'),
      durationMin: fc.constantFrom(1, 25, 47, 90, 400, 600, 900),
      totalEnergyBurned: fc.option(
        fc.integer({ min: 1, max: 5000 }).map((value) => value ** 2 / 5000),
      ),
      energyKind: fc.constantFrom('active', 'total'),
      bpm: fc.constantFrom(undefined, 100.4, 160),
    }),
    { minLength: 40, maxLength: 40 },
  ),
  actionNames: fc.array(fc.constantFrom('none', 'none', ...Object.keys(USER_ACTIONS)), {
    minLength: 80,
    maxLength: 80,
  }),
});

/** Two sources record each session, so that the records include duplicates. */
function createRecords(recordFields, idPrefix) {
  return recordFields.map((fields, index) =>
    createSampleRecord({
      ...fields,
      uuid: `${idPrefix}-${index}`,
      sourceId: `source-${index % 2}`,
      endTime: new Date(Date.UTC(2027, 0, 6 - 3 * Math.floor(index / 2), 20)).toISOString(),
    }),
  );
}

async function createUsedPhone({ recordFields, actionNames }) {
  const context = await createTestContext({ settings: { startingLevelMetH: 3.7 } });
  const manualWorkouts = createWorkoutHistory(new Date(DEFAULT_TIME), 40, 0.3);
  await context.storage.write((orm) => insertWorkouts(orm, manualWorkouts));
  await importRecords(context, createRecords(recordFields, 'superseded').slice(0, 5));
  const workouts = await importRecords(context, createRecords(recordFields, 'record'));
  for (const [index, workout] of workouts.entries())
    await USER_ACTIONS[actionNames[index]](context, workout);
  await setWeeklyTarget(context, 14);
  await setWeekBreak(context, '2026-12-07', 'hospital');
  return context;
}

function readWeeks(context) {
  return Promise.all(
    Array.from({ length: 22 }, async (_, index) => {
      const { summary, targetMetH, breakReason } = await loadWeekOverview(
        context,
        addCalendarWeeks('2027-01-04', -index),
      );
      return {
        total: summary.totalMetH.toFixed(9),
        count: summary.workoutCount,
        targetMetH,
        breakReason,
      };
    }),
  );
}

it.each([
  { seed: 1, idPrefix: 'record', firstStep: 'restore' },
  { seed: 2, idPrefix: 'new-store', firstStep: 'restore' },
  { seed: 3, idPrefix: 'record', firstStep: 'connect' },
  { seed: 4, idPrefix: 'new-store', firstStep: 'connect' },
])('gives every week the same total on a new phone: %o', async ({ seed, idPrefix, firstStep }) => {
  const [scenario] = fc.sample(scenarioArbitrary, { seed, numRuns: 1 });
  const oldPhone = await createUsedPhone(scenario);
  const backup = await exportAndRead(oldPhone, seed === 1 ? PASSWORD : RAW_KEY_PASSWORD);
  const records = createRecords(scenario.recordFields, idPrefix);

  const newPhone =
    firstStep === 'restore'
      ? createNewInstallation()
      : await createTestContext({ profile: { weightKg: 61 } });
  if (firstStep === 'connect') await importRecords(newPhone, records);
  await restoreBackup(newPhone, backup);
  const restoredTables = await readTables(newPhone);
  expect(await restoreBackup(newPhone, backup)).toBe(0);
  expect(await readTables(newPhone)).toEqual(restoredTables);
  await connectHealthSource(newPhone);
  expect(await importRecords(newPhone, records)).toHaveLength(backup.workouts.length);

  const expectedWeeks = await readWeeks(oldPhone);
  expect([expectedWeeks[0].targetMetH, expectedWeeks[4].breakReason]).toEqual([14, 'hospital']);
  expect(await readWeeks(newPhone)).toEqual(expectedWeeks);
  expect(await restoreBackup(newPhone, backup)).toBe(0);
  expect(await readWeeks(newPhone)).toEqual(expectedWeeks);
  expect(restoredTables.settings[0].startingLevelMetH).toBe(3.7);
  expect(await newPhone.services.keyStore.readKey(0)).not.toBe(
    await oldPhone.services.keyStore.readKey(0),
  );
});
