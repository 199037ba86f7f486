import { expect, it } from 'vitest';

import { findProfile } from '@/db/profileRepository';
import { createHealthConnectSource } from '@/services/health/healthConnect/healthConnectSource';
import { createHealthKitSource } from '@/services/health/healthKit/healthKitSource';
import { getAppContext } from '@/usecases/appContext';
import { createBackup, recordSentBackup } from '@/usecases/backup/createBackup';
import { readBackup } from '@/usecases/backup/readBackup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { connectHealthSource } from '@/usecases/import/connectHealthSource';
import { synchronizeImportTriggers } from '@/usecases/import/importTriggers';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { loadPermissionStates } from '@/usecases/import/permissionStates';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';
import { deleteResidualData } from '@/usecases/lifecycle/deleteResidualData';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { recoverData } from '@/usecases/lifecycle/recoverData';
import { saveProfile } from '@/usecases/profile/saveProfile';
import { createReport } from '@/usecases/report/createReport';
import { setWeekBreak } from '@/usecases/week/setWeekBreak';
import { saveWorkout } from '@/usecases/workout/saveWorkout';

import { RAW_KEY_PASSWORD } from './backup/backupHelpers';
import { buildStoredReport } from './report/reportHelpers';
import { createSaveRequest } from './workout/saveRequest';
import { createFakeHealthConnect } from '../services/health/fakes/fakeHealthConnect';
import { createFakeHealthKit } from '../services/health/fakes/fakeHealthKit';
import { createPickedFile } from '../support/testBackupFiles';
import { createTestContext } from '../support/testContext';
import { createTestServices } from '../support/testServices';

const PROFILE = { weightKg: 83.7, birthYear: 1953, restingHr: 57, maxHr: 163 };
const WORKOUT = { activityType: 'cycling', start: '2027-01-05T09:41:00+00:00', energyKcal: 613 };
const REPORT_NAME = 'Sample Patient';
const PRIVATE_VALUES = [
  ...Object.values({ ...PROFILE, ...WORKOUT, start: '2027-01-05' }),
  'hospital',
  RAW_KEY_PASSWORD,
  REPORT_NAME,
];

/** Lists the asynchronous calls of wrapped objects, and rejects the first one named `faultName`. */
function createFaultInjector(faultName) {
  const callNames = new Set();

  function createFault(args) {
    const message = `${PRIVATE_VALUES} ${JSON.stringify(args)}`;
    return Object.assign(new Error(message, { cause: message }), { code: 'INJECTED', ...PROFILE });
  }

  function wrapMethod(target, key, objectName) {
    return (...args) => {
      const sqlVerb = key.startsWith('execute') ? /\w+/.exec(args[0])[0] : '';
      const name = `${objectName}.${key}(${sqlVerb})`;
      if (name === faultName && !callNames.has(name)) {
        callNames.add(name);
        return Promise.reject(createFault(args));
      }
      const result = target[key](...args);
      if (result instanceof Promise) callNames.add(name);
      return key === 'openDatabase' ? result.then((value) => wrapObject(value, 'sql')) : result;
    };
  }

  const wrapObject = (object, objectName) =>
    new Proxy(object, {
      get: (target, key) =>
        typeof target[key] === 'function' ? wrapMethod(target, key, objectName) : target[key],
    });

  return { callNames, wrapObject };
}

/** Runs the scenario in a new process on stored data, and records a rejection as a screen does. */
async function runWithFault({ runUseCases, createSource }, faultName) {
  const { directory } = await createTestContext({
    profile: PROFILE,
    settings: { healthImport: false, notify: false },
    workouts: [WORKOUT],
  });
  const { callNames, wrapObject } = createFaultInjector(faultName);
  const services = createTestServices(directory);
  for (const name of Object.keys(services)) services[name] = wrapObject(services[name], name);
  if (createSource) services.healthSource = createSource(services.clock, wrapObject);

  const { diagnostics } = services;
  await runUseCases(getAppContext(services)).catch((error) =>
    diagnostics.recordEvent({ operation: 'runAction', trigger: 'user', error }),
  );
  return { callNames, events: diagnostics.listEvents() };
}

function createImportScenario(name, createStore, createAdapter) {
  return {
    name,
    createSource(clock, wrapObject) {
      const store = createStore();
      store.addWorkout({ id: 'ride', ...WORKOUT, start: '2027-01-05T15:41:00.000Z' });
      return createAdapter(wrapObject(store.library, 'library'), clock, store.appState);
    },
    async runUseCases(context) {
      await connectHealthSource(context);
      await importWorkouts(context, 'periodic-task');
      await synchronizeImportTriggers(context);
      await loadPermissionStates(context);
      await context.triggerRegistry.unregisterTriggers();
    },
  };
}

const SCENARIOS = [
  createImportScenario('a HealthKit import', createFakeHealthKit, createHealthKitSource),
  createImportScenario(
    'a Health Connect import',
    createFakeHealthConnect,
    createHealthConnectSource,
  ),
  {
    name: 'a launch',
    runUseCases: (context) => loadSnapshot(context).then(() => deleteResidualData(context)),
  },
  {
    name: 'edits',
    async runUseCases(context) {
      await saveWorkout(context, await createSaveRequest(context, { activityType: 'cycling' }));
      await saveProfile(context, await context.storage.read(findProfile));
      await setWeekBreak(context, '2027-01-04', 'hospital');
    },
  },
  {
    name: 'a report',
    runUseCases: async (context) =>
      createReport(context, await buildStoredReport(context), REPORT_NAME),
  },
  {
    name: 'a backup and restore',
    async runUseCases(context) {
      const file = await createBackup(context, RAW_KEY_PASSWORD);
      await recordSentBackup(context, file);
      const backup = await readBackup(context, createPickedFile(file.uri), RAW_KEY_PASSWORD);
      if (backup.ok) await restoreBackup(context, backup.value);
    },
  },
  { name: 'a recovery', runUseCases: recoverData },
  // The deletion removes the events of the calls that precede it.
  { name: 'a deletion', runUseCases: deleteAllData, deletedEventPattern: /\.un[a-z]+[A-Z]/ },
];

it.each(SCENARIOS)(
  'records the code of each failing call during $name, and no workout or profile value',
  async (scenario) => {
    const { callNames, events: initialEvents } = await runWithFault(scenario, null);
    expect(initialEvents.filter(({ errorCode }) => errorCode)).toEqual([]);
    expect(callNames.size).toBeGreaterThan(3);

    for (const callName of callNames) {
      const log = JSON.stringify((await runWithFault(scenario, callName)).events);
      const leakedValues = PRIVATE_VALUES.filter((value) => log.includes(value));
      expect(leakedValues, callName).toEqual([]);
      if (scenario.deletedEventPattern?.test(callName)) continue;
      expect.soft(log, callName).toContain('INJECTED');
    }
  },
);
