// The use cases of release 1.0.0 wrote the fixture. It stands for the files on users' phones, so it
// is never regenerated: a schema change must migrate it.
import { expect, it } from 'vitest';

import { DEFAULT_SETTINGS } from '@/domain/profile/settings';
import { getAppContext } from '@/usecases/appContext';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { loadEditorSetup } from '@/usecases/workout/loadEditorSetup';

import { copyFormatFixture, FIXTURE_KEY } from './formatFixtures';
import { readTables } from './readTables';
import { createTestServices } from '../support/testServices';
import { setSuiteTimeZone } from '../support/timeZones';

const EXPECTED_TABLES = {
  profile: [
    {
      id: 1,
      weightKg: 72.5,
      weightUnit: 'lb',
      weightEnteredAt: '2027-01-03T09:00:00.000Z',
      birthYear: 1958,
      restingHr: 62,
      restingHrSource: 'entered',
      maxHr: 151,
      maxHrSource: 'age',
      weekStart: 0,
      disclaimerAcceptedAt: '2027-01-03T08:58:00.000Z',
      onboarded: true,
    },
  ],
  settings: [
    {
      id: 1,
      healthImport: true,
      notify: false,
      protocolOn: true,
      protocolSessionTarget: 3,
      protocolZoneMinTarget: 25,
      lastImportAnchor: 'YW5jaG9yLTQy',
      lastImportAt: '2027-01-07T08:00:00.000Z',
      hrCorrectionPending: true,
    },
  ],
  workouts: [
    {
      id: '00000000-0000-4000-8000-000000000001',
      source: 'manual',
      externalId: null,
      sourceId: null,
      sourceName: null,
      activityType: 'walking',
      start: '2027-01-04T18:10:00+00:00',
      localDate: '2027-01-04',
      durationMin: 45,
      hasActiveDuration: false,
      energyKcal: null,
      activeEnergyKcal: null,
      avgHr: null,
      peakHr: null,
      hrSampleCount: 0,
      weightKg: 72.5,
      metOverride: null,
      met: 3.5,
      metMethod: 'table',
      metHours: 2.625,
      z4Min: 0,
      z5Min: 0,
      highIntensity: false,
      hidden: false,
      createdAt: '2027-01-04T19:00:00.000Z',
      updatedAt: '2027-01-04T19:00:00.000Z',
    },
    {
      id: '00000000-0000-4000-8000-000000000002',
      source: 'manual',
      externalId: null,
      sourceId: null,
      sourceName: null,
      activityType: 'cycling',
      start: '2027-01-05T00:30:00+05:30',
      localDate: '2027-01-05',
      durationMin: 60,
      hasActiveDuration: false,
      energyKcal: 435,
      activeEnergyKcal: null,
      avgHr: 118,
      peakHr: 141,
      hrSampleCount: 0,
      weightKg: 72.5,
      metOverride: null,
      met: 6,
      metMethod: 'energy',
      metHours: 6,
      z4Min: 0,
      z5Min: 0,
      highIntensity: true,
      hidden: false,
      createdAt: '2027-01-05T10:00:00.000Z',
      updatedAt: '2027-01-05T10:00:00.000Z',
    },
    {
      id: '00000000-0000-4000-8000-000000000003',
      source: 'manual',
      externalId: null,
      sourceId: null,
      sourceName: null,
      activityType: 'other',
      start: '2027-01-05T23:15:00-08:00',
      localDate: '2027-01-05',
      durationMin: 22.5,
      hasActiveDuration: false,
      energyKcal: null,
      activeEnergyKcal: null,
      avgHr: null,
      peakHr: null,
      hrSampleCount: 0,
      weightKg: 72.5,
      metOverride: 7.5,
      met: 7.5,
      metMethod: 'override',
      metHours: 2.8125,
      z4Min: 0,
      z5Min: 0,
      highIntensity: true,
      hidden: false,
      createdAt: '2027-01-06T09:00:00.000Z',
      updatedAt: '2027-01-06T09:00:00.000Z',
    },
    {
      id: '00000000-0000-4000-8000-000000000004',
      source: 'health',
      externalId: 'run-second-version',
      sourceId: 'example.watch',
      sourceName: 'Zoë’s 手表',
      activityType: 'running',
      start: '2027-01-06T17:00:00+00:00',
      localDate: '2027-01-06',
      durationMin: 30,
      hasActiveDuration: false,
      energyKcal: 290,
      activeEnergyKcal: 253.75,
      avgHr: 132,
      peakHr: 156,
      hrSampleCount: 31,
      weightKg: 72.5,
      metOverride: null,
      met: 8,
      metMethod: 'energy',
      metHours: 4,
      z4Min: 12,
      z5Min: 6,
      highIntensity: true,
      hidden: false,
      createdAt: '2027-01-06T18:00:00.000Z',
      updatedAt: '2027-01-07T08:00:00.000Z',
    },
    {
      id: '00000000-0000-4000-8000-000000000005',
      source: 'health',
      externalId: 'hidden-yoga',
      sourceId: null,
      sourceName: null,
      activityType: 'yoga',
      start: '2027-01-06T12:00:00+00:00',
      localDate: '2027-01-06',
      durationMin: 24,
      hasActiveDuration: true,
      energyKcal: null,
      activeEnergyKcal: null,
      avgHr: null,
      peakHr: null,
      hrSampleCount: 0,
      weightKg: 72.5,
      metOverride: null,
      met: 2.5,
      metMethod: 'table',
      metHours: 1,
      z4Min: 0,
      z5Min: 0,
      highIntensity: false,
      hidden: true,
      createdAt: '2027-01-06T18:00:00.000Z',
      updatedAt: '2027-01-07T09:00:00.000Z',
    },
  ],
  workout_draft: [
    {
      id: 1,
      form: {
        activityType: 'swimming',
        duration: '1h 5',
        isDurationSet: true,
        date: '2027-01-06',
        start: null,
        energy: '21o',
        energyKind: 'active',
        avgHr: '',
        peakHr: '',
        metOverride: '',
      },
      savedAt: '2027-01-07T10:00:00.000Z',
    },
  ],
  import_notices: [
    {
      externalId: 'long-hike',
      sourceId: 'example.watch',
      activityType: 'hiking',
      start: '2027-01-02T07:00:00+00:00',
      durationMin: 900,
      dismissed: false,
    },
    {
      externalId: 'long-walk',
      sourceId: null,
      activityType: 'walking',
      start: '2027-01-01T08:00:00+00:00',
      durationMin: 780,
      dismissed: true,
    },
  ],
  superseded_records: [{ externalId: 'run-first-version' }],
};

function createFixtureContext() {
  return getAppContext(createTestServices(copyFormatFixture(1), '2027-01-07T12:00:00Z'));
}

setSuiteTimeZone('UTC');

it('has format version 1 before the app opens it', async () => {
  const connection = await createFixtureContext().services.databaseDriver.openDatabase(FIXTURE_KEY);
  expect(await connection.executeQuery('PRAGMA user_version', [])).toEqual([[1]]);
  await connection.close();
});

it('keeps every stored value and adds those of format version 2', async () => {
  const { profile, settings, workouts, workout_draft, import_notices } = EXPECTED_TABLES;
  expect(await readTables(createFixtureContext())).toEqual({
    ...EXPECTED_TABLES,
    profile: [{ ...profile[0], trackingStartDate: '2027-01-03' }],
    settings: [{ ...DEFAULT_SETTINGS, ...settings[0], isNotifyChosen: true }],
    workouts: workouts.map((workout) => ({
      ...workout,
      userEditedAt: workout.activityType === 'running' ? null : workout.updatedAt,
      weightEnteredAt: profile[0].weightEnteredAt,
      sourceActivityType: null,
      isVigorous: workout.activityType === 'running',
      hasFutureEnd: false,
      isDeletedAtSource: false,
      energyChoice: null,
      countChoice: null,
      isEnergyIgnored: false,
      recordFault: null,
    })),
    workout_draft: [{ ...workout_draft[0], workoutId: null }],
    import_notices: import_notices.map((notice) => ({ ...notice, elapsedMinutes: null })),
    deleted_workouts: [],
    import_gaps: [],
    weekly_targets: [],
    week_breaks: [],
  });
});

/** Changes a copy of the fixture with `script` before the app migrates it. */
async function migrateChangedFixture(script: string) {
  const context = createFixtureContext();
  const connection = await context.services.databaseDriver.openDatabase(FIXTURE_KEY);
  await connection.executeScript(script);
  await connection.close();
  return readTables(context);
}

it.each([
  [
    "activityType = 'strength', durationMin = 40, energyKcal = 900, met = 18, metHours = 12, z4Min = 0",
    {
      energyKcal: 900,
      isEnergyIgnored: true,
      met: 5,
      metMethod: 'table',
      metHours: 200 / 60,
      highIntensity: false,
      recordFault: null,
    },
  ],
  [
    "durationMin = 420, energyKcal = NULL, avgHr = NULL, met = 9.8, metMethod = 'table'",
    { isEnergyIgnored: false, isVigorous: false, recordFault: 'long-recording' },
  ],
])('applies the counting rules to an import with %s', async (assignments, expected) => {
  const { workouts } = await migrateChangedFixture(
    `UPDATE workouts SET activeEnergyKcal = NULL, ${assignments} WHERE activityType = 'running'`,
  );
  expect(workouts[3]).toMatchObject(expected);
});

it('starts tracking at a row that is older than the accepted disclaimer', async () => {
  const { profile } = await migrateChangedFixture(
    "UPDATE profile SET disclaimerAcceptedAt = '2027-01-07T08:00:00.000Z'",
  );
  expect(profile[0].trackingStartDate).toBe('2027-01-04');
});

it('calculates the week from the visible workouts', async () => {
  const { value } = await loadSnapshot(createFixtureContext());
  expect(value.currentWeek.summary).toMatchObject({
    weekStartDate: '2027-01-03',
    totalMetH: 15.4375,
    zone: 'Active',
    workoutCount: 4,
  });
});

it('restores the draft in the editor', async () => {
  const { draftSelection } = await loadEditorSetup(createFixtureContext(), {});
  expect(draftSelection).toMatchObject({ draftId: 1, draft: EXPECTED_TABLES.workout_draft[0] });
});

it('dismisses a notice whose workout was added by hand', async () => {
  const tables = await migrateChangedFixture(
    "UPDATE workouts SET start = '2027-01-02T07:00:30+00:00' WHERE activityType = 'walking'",
  );
  expect(tables.import_notices[0]).toMatchObject({ externalId: 'long-hike', dismissed: true });
});
