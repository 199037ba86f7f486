import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MIGRATIONS } from '@/db/migrations';
import { DEFAULT_CHOICES } from '@/domain/workout/workoutForm';
import { getAppContext } from '@/usecases/appContext';
import { createBackup, recordSentBackup } from '@/usecases/backup/createBackup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { recoverData } from '@/usecases/lifecycle/recoverData';
import { saveProfile } from '@/usecases/profile/saveProfile';
import { deleteWorkouts } from '@/usecases/workout/deleteWorkouts';
import { saveWorkout } from '@/usecases/workout/saveWorkout';
import { saveDraft } from '@/usecases/workout/workoutDrafts';

import { createSampleRecord, SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import { createTestServices } from '../../support/testServices';

const SAVE_REQUEST = {
  workoutId: 'saved',
  originalWorkout: null,
  draftId: 1,
  form: {
    ...DEFAULT_CHOICES,
    enteredAt: '2027-01-07T09:00:00.000Z',
    activityType: 'cycling',
    duration: '45',
    isDurationSet: true,
    date: null,
    start: '2027-01-07T08:00:00+00:00',
    energy: '',
    energyKind: 'total',
    avgHr: '',
    peakHr: '',
    metOverride: '',
  },
};

/** More records than one batch of an import holds. */
export const HEALTH_RECORDS = Array.from({ length: 12 }, (_, index) =>
  createSampleRecord({
    uuid: `record-${index}`,
    endTime: new Date(Date.UTC(2027, 0, 6, 8 + index)).toISOString(),
    durationMin: 30,
  }),
);

/** Stands for the migration of a later release. Between its statements, the table is empty. */
const NEXT_MIGRATION = [
  'CREATE TABLE workouts_copy AS SELECT * FROM workouts',
  'DELETE FROM workouts',
  'UPDATE workouts_copy SET durationMin = durationMin + 1',
  'INSERT INTO workouts SELECT * FROM workouts_copy',
  'DROP TABLE workouts_copy',
].join(';\n');

/** Returns the function that removes the migration again. */
export function appendNextMigration() {
  MIGRATIONS.push({ script: NEXT_MIGRATION });
  return () => void MIGRATIONS.pop();
}

/** Ids and anchors are deterministic, so that every process writes the same rows. */
export function createScenarioContext(directory: string) {
  const services = createTestServices(directory);
  let idCount = 0;
  services.idGenerator.createId = () => `id-${idCount++}`;
  services.healthSource.queryWorkouts = async (anchor) => ({
    records: HEALTH_RECORDS.slice(Number(anchor)),
    changedIds: new Set(),
    deletedIds: new Set(),
    malformedCount: 0,
    isBackfill: false,
    coveredStartMs: 0,
    nextAnchor: String(HEALTH_RECORDS.length),
    readHeartRate: async () => [],
  });
  return Object.assign(getAppContext(services), { directory });
}

/** The state that the operating system keeps for the app after its process ends. */
export function getPlatformState({ notifier, reportExporter, backgroundScheduler }) {
  return {
    notifications: notifier.notifications,
    pdfs: [...reportExporter.htmlByUri],
    isTaskRegistered: backgroundScheduler.isRegistered,
  };
}

export function setPlatformState({ notifier, reportExporter, backgroundScheduler }, state) {
  notifier.notifications = [...state.notifications];
  reportExporter.htmlByUri = new Map(state.pdfs);
  backgroundScheduler.isRegistered = state.isTaskRegistered;
}

export const INITIAL_PLATFORM_STATE = {
  notifications: [{ title: 'Swimming: 4.0 MET-hours', body: '', workoutId: 'stored' }],
  pdfs: [['report.pdf', 'Swimming']],
  isTaskRegistered: true,
};

const openDatabase = (context) => context.storage.getDatabase();

/** SQLCipher takes this form as a raw key, without key derivation. */
const BACKUP_PASSWORD = `x'${'b'.repeat(64)}'`;

export const getBackupDataPath = (directory: string) => join(directory, 'backup.json');

/** Starts from the result of `readBackup`, which never opens the app's database. */
const restoreStoredBackup = (context) =>
  restoreBackup(context, JSON.parse(readFileSync(getBackupDataPath(context.directory), 'utf8')));

/** An operation is acknowledged when its promise resolves. */
export const OPERATIONS_BY_SCENARIO = {
  save: [
    (context) => saveDraft(context, SAVE_REQUEST),
    (context) => saveWorkout(context, SAVE_REQUEST),
    (context) => deleteWorkouts(context, ['stored']),
  ],
  import: [importWorkouts],
  firstLaunch: [openDatabase, (context) => saveProfile(context, SAMPLE_PROFILE)],
  open: [openDatabase],
  launch: [loadSnapshot],
  backup: [
    async (context) => recordSentBackup(context, await createBackup(context, BACKUP_PASSWORD)),
  ],
  restore: [restoreStoredBackup],
  recovery: [recoverData],
  deleteAll: [openDatabase, deleteAllData],
};
