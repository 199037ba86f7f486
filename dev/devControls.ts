import { flushSync } from 'react-dom';

import { MIGRATIONS } from '@/db/migrations';
import { upsertProfile } from '@/db/profileRepository';
import { upsertWeekBreak } from '@/db/weekBreakRepository';
import { upsertTargetChange } from '@/db/weeklyTargetRepository';
import { insertWorkouts } from '@/db/workoutRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import type { HealthRecord } from '@/domain/import/healthRecord';
import type { Settings } from '@/domain/profile/settings';
import type { BreakReason } from '@/domain/week/weekBreak';
import type { Workout } from '@/domain/workout/workout';
import type { HealthAvailability } from '@/services/health/types';
import { getAppContext } from '@/usecases/appContext';
import { synchronizeImportTriggers } from '@/usecases/import/importTriggers';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';
import { updateSettings } from '@/usecases/profile/updateSettings';
import { setWeekBreak } from '@/usecases/week/setWeekBreak';
import { setWeeklyTarget } from '@/usecases/week/setWeeklyTarget';

import { backupControls, type BackupControls } from './backupControls';
import { useDeviceState, useOverlayState, type AccessStatus } from './deviceState';
import type { QueryMode } from './fakes/FakeHealthSource';
import { failNextWrite } from './fakes/previewStorage';
import { previewServices } from './previewServices';
import { createSampleWorkout, SAMPLE_PROFILE, type WorkoutFields } from './scenarios/sampleData';
import { SCENARIOS, type Scenario, type ScenarioName } from './scenarios/scenarios';

const INSERT_BATCH_SIZE = 250;

const context = getAppContext(previewServices);
const { healthSource, clock } = previewServices;

/** Unmounts the app while `operation` runs, so that it restarts on its first screen. */
async function runWhileUnmounted(operation: () => Promise<unknown>): Promise<void> {
  flushSync(() => useOverlayState.setState({ isAppMounted: false }));
  try {
    await operation();
  } finally {
    useOverlayState.setState({ isAppMounted: true });
  }
}

async function storeWorkouts(workouts: Workout[]): Promise<void> {
  await context.storage.write(async (orm) => {
    for (let index = 0; index < workouts.length; index += INSERT_BATCH_SIZE) {
      await insertWorkouts(orm, workouts.slice(index, index + INSERT_BATCH_SIZE));
    }
  });
}

async function resetDevice(): Promise<void> {
  useDeviceState.setState({
    healthAccess: 'granted',
    notificationAccess: 'undetermined',
    isKeychainLocked: false,
  });
  healthSource.clearRecords();
  healthSource.setQueryMode('normal');
  await deleteAllData(context);
}

async function replaceData({
  profile,
  settings,
  workouts = [],
  targetChanges = [],
  breaks = [],
  healthRecords = [],
}: Scenario): Promise<void> {
  await resetDevice();
  const { weekStart } = { ...SAMPLE_PROFILE, ...profile };
  const [firstStart] = [
    ...workouts.map(({ start }) => start),
    ...healthRecords.map(({ startDate }) => startDate),
  ].sort();
  const trackingStartDate = firstStart
    ? getWeekStartDate(firstStart, weekStart)
    : getDeviceDate(clock.getCurrentTime());
  await context.storage.write(async (orm) => {
    await upsertProfile(orm, { ...SAMPLE_PROFILE, trackingStartDate, ...profile });
    for (const change of targetChanges) await upsertTargetChange(orm, change);
    for (const weekBreak of breaks) await upsertWeekBreak(orm, weekBreak);
  });
  await storeWorkouts(workouts);
  await updateSettings(context, { healthImport: true, ...settings });
  await synchronizeImportTriggers(context);
  await healthSource.addRecords(healthRecords);
  useDeviceState.setState({ notificationAccess: 'granted' });
  await updateSettings(context, { notify: true, isNotifyChosen: true });
}

export const STARTUP_FAULTS = {
  'locked-keychain': async () => useDeviceState.setState({ isKeychainLocked: true }),
  'lost-key': async () => useDeviceState.setState({ databaseKey: null }),
  'corrupt-page': async () => useDeviceState.setState({ isDatabaseCorrupt: true }),
  'newer-schema': () =>
    context.storage.write(
      async (orm) => void (await orm.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)),
    ),
} satisfies Record<string, () => Promise<void>>;

export type StartupFault = keyof typeof STARTUP_FAULTS;

/** Shared by the control panel and the browser tests. */
export interface DevControls extends BackupControls {
  loadScenario(name: ScenarioName): Promise<void>;
  /** Returns to the state of a fresh install. */
  resetApp(): Promise<void>;
  addWorkouts(workouts: WorkoutFields[]): Promise<void>;
  /** Resolves when the import that the background callback starts has finished. */
  addHealthRecords(records: HealthRecord[]): Promise<void>;
  deleteHealthRecords(ids: string[]): Promise<void>;
  /** Applies from the current week on. Null removes the target. */
  setWeeklyTarget(metHours: number | null): Promise<void>;
  setWeekBreak(weekStartDate: string, reason: BreakReason | null): Promise<void>;
  /** Access changes in the system settings, so both setters end with a return to the foreground. */
  setHealthAccess(status: AccessStatus): Promise<void>;
  setNotificationAccess(status: AccessStatus): Promise<void>;
  setHealthAvailability(availability: HealthAvailability): Promise<void>;
  setHealthBackgroundAccess(status: AccessStatus): Promise<void>;
  /** False simulates HealthKit, which reports a denied read as an empty store. */
  setHealthDenialReported(isReported: boolean): Promise<void>;
  setHealthQueryMode(mode: QueryMode): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  setSharingAvailable(isAvailable: boolean): Promise<void>;
  setFontScale(fontScale: number): Promise<void>;
  /** The clock runs on from `isoTime`. */
  setCurrentTime(isoTime: string): Promise<void>;
  /** Emits the app-state event of a return to the foreground. */
  enterForeground(): Promise<void>;
  failNextWrite(): Promise<void>;
  /** Takes effect at the next page load. */
  injectStartupFault(fault: StartupFault): Promise<void>;
  unlockKeychain(): Promise<void>;
  getSharedReportHtml(): Promise<string | null>;
}

export const devControls: DevControls = {
  ...backupControls,
  loadScenario: (name) =>
    runWhileUnmounted(() => replaceData(SCENARIOS[name](clock.getCurrentTime()))),
  resetApp: () => runWhileUnmounted(resetDevice),
  addWorkouts: (workouts) => storeWorkouts(workouts.map(createSampleWorkout)),
  addHealthRecords: (records) => healthSource.addRecords(records),
  deleteHealthRecords: (ids) => healthSource.deleteRecords(ids),
  setWeeklyTarget: (metHours) => setWeeklyTarget(context, metHours),
  setWeekBreak: (weekStartDate, reason) => setWeekBreak(context, weekStartDate, reason),
  async setHealthAccess(healthAccess) {
    useDeviceState.setState({ healthAccess });
    await devControls.enterForeground();
  },
  setHealthAvailability: async (availability) => void (healthSource.availability = availability),
  async setHealthBackgroundAccess(status) {
    healthSource.isBackgroundAccessGranted = status === 'granted';
    await devControls.enterForeground();
  },
  setHealthDenialReported: async (isReported) => void (healthSource.reportsDenial = isReported),
  setHealthQueryMode: async (mode) => healthSource.setQueryMode(mode),
  async updateSettings(changes) {
    await updateSettings(context, changes);
    await synchronizeImportTriggers(context);
  },
  async setNotificationAccess(notificationAccess) {
    useDeviceState.setState({ notificationAccess });
    await devControls.enterForeground();
  },
  setSharingAvailable: async (isSharingAvailable) =>
    useDeviceState.setState({ isSharingAvailable }),
  setFontScale: async (fontScale) => useDeviceState.setState({ fontScale }),
  async setCurrentTime(isoTime) {
    useDeviceState.setState({ clockOffsetMs: Date.parse(isoTime) - Date.now() });
    await devControls.enterForeground();
  },
  enterForeground: async () => void document.dispatchEvent(new Event('visibilitychange')),
  failNextWrite: async () => failNextWrite(),
  injectStartupFault: (fault) => STARTUP_FAULTS[fault](),
  unlockKeychain: async () => useDeviceState.setState({ isKeychainLocked: false }),
  getSharedReportHtml: async () => useOverlayState.getState().sharedReport?.html ?? null,
};

declare global {
  interface Window {
    devControls: DevControls;
  }
}
