// The use cases of release 1.0.0 wrote the fixture. It stands for the files on users' phones, so it
// is never regenerated: a schema change must migrate it.
import { copyFileSync, writeFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { getAppContext } from '@/usecases/appContext';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { loadEditorSetup } from '@/usecases/workout/loadEditorSetup';

import { readTables } from './readTables';
import { createTemporaryDirectory } from '../support/testContext';
import { createTestServices, getDatabasePath, getKeyPath } from '../support/testServices';
import { setSuiteTimeZone } from '../support/timeZones';

const FIXTURE_URL = new URL('../fixtures/format-version-1.db', import.meta.url);
const FIXTURE_KEY = '0123456789abcdef'.repeat(4);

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
  const directory = createTemporaryDirectory();
  copyFileSync(FIXTURE_URL, getDatabasePath(directory));
  writeFileSync(getKeyPath(directory), FIXTURE_KEY);
  return getAppContext(createTestServices(directory, '2027-01-07T12:00:00Z'));
}

setSuiteTimeZone('UTC');

it('has format version 1 before the app opens it', async () => {
  const connection = await createFixtureContext().services.databaseDriver.openDatabase(FIXTURE_KEY);
  expect(await connection.executeQuery('PRAGMA user_version', [])).toEqual([[1]]);
  await connection.close();
});

it('reads every stored value', async () => {
  expect(await readTables(createFixtureContext())).toEqual(EXPECTED_TABLES);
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
  expect(draftSelection.restoredForm).toEqual(EXPECTED_TABLES.workout_draft[0].form);
});
