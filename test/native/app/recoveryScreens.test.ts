import { Database } from '@signalapp/sqlcipher';
import { mkdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { MIGRATIONS } from '@/db/migrations';

import { launchApp, setUpDevice } from './support/appProcess';
import {
  completeOnboarding,
  confirmDeletion,
  enterWorkout,
  expectHomeTotal,
  FIRST_STEP_TITLE,
  IS_IOS,
  openTab,
} from './support/userFlows';
import { flipPageBit } from '../../db/pages';
import { File, Paths } from '../../services/fakes/fakeFileSystem';

const fixture = setUpDevice();

async function launchWithWorkout() {
  const app = await launchApp(fixture.device);
  await completeOnboarding(app, 'Skip for now');
  await enterWorkout(app);
  await app.pressButton('Save workout');
  return app;
}

let seedState;

/** Gives the device the file and key of `launchWithWorkout`, which runs only for the first call. */
async function storeWorkout({ databasePath, keychain }) {
  if (!seedState) {
    await launchWithWorkout();
    seedState = { content: readFileSync(databasePath), key: keychain.get('databaseKey') };
  }
  mkdirSync(dirname(databasePath), { recursive: true });
  writeFileSync(databasePath, seedState.content);
  keychain.set('databaseKey', seedState.key);
}

function runStatement({ databasePath, keychain }, sql: string) {
  const database = new Database(databasePath);
  database.exec(`PRAGMA key = "x'${keychain.get('databaseKey')}'"`);
  const row = database.prepare(sql).get();
  database.close();
  return row;
}

const setNewerVersion = (device) =>
  runStatement(device, `PRAGMA user_version = ${MIGRATIONS.length + 1}`);

function corruptDateIndex(device) {
  const sql = "SELECT rootpage FROM sqlite_schema WHERE name = 'workouts_localDate'";
  flipPageBit(device.databasePath, runStatement(device, sql).rootpage);
}

const readStoredState = (device) => ({
  file: device.readFiles()['briskweek.db'],
  key: device.keychain.get('databaseKey'),
});

/** Stores a workout, applies `injectFault`, and checks that a launch and a retry change nothing. */
async function launchWithFault(injectFault, expectedHeading: string) {
  const { device } = fixture;
  await storeWorkout(device);
  injectFault(device);
  const expectedState = readStoredState(device);

  const app = await launchApp(device);
  expect(device.isSplashVisible).toBe(false);
  app.expectHeading(expectedHeading);
  await app.pressButton('Try again');
  app.expectText('Your data still could not be opened.');
  expect(readStoredState(device)).toEqual(expectedState);
  return app;
}

it.each([
  ['a lost key', (device) => device.keychain.clear()],
  ['a truncated file', (device) => truncateSync(device.databasePath, 1000)],
  ['an emptied file', (device) => truncateSync(device.databasePath)],
])('explains %s, and keeps the file and key when the user starts again', async (_, injectFault) => {
  const app = await launchWithFault(injectFault, 'Your data cannot be opened');
  const expectedState = readStoredState(fixture.device);
  await app.pressButton('Start again');
  await app.pressButton('Start with no workouts');
  app.expectHeading(FIRST_STEP_TITLE);
  expect(readStoredState(fixture.device)).toEqual(expectedState);
  expect(fixture.device.keychain.has('databaseKey-1')).toBe(true);
});

it('recovers the workouts of a corrupt file, and deletes both generations later', async () => {
  const app = await launchWithFault(corruptDateIndex, 'Some of your data is damaged');
  await app.pressButton('Recover what can be read');
  app.expectHeading('1 workout recovered');
  await app.pressButton('Continue');
  expectHomeTotal(app, '2.6');

  const previousKeys = [...fixture.device.keychain.values()];
  await openTab(app, 'Settings');
  await app.pressButton('Delete all data');
  await confirmDeletion(app);
  expect(Object.keys(fixture.device.readFiles())).toEqual(['briskweek.db']);
  expect([...fixture.device.keychain.keys()]).toEqual(['databaseKey']);
  expect(previousKeys).not.toContain(fixture.device.keychain.get('databaseKey'));
});

it('shares an encrypted backup, and restores it after the key is lost', async () => {
  const { device } = fixture;
  const password = `it's "mine" 🚶`;
  const firstApp = await launchWithWorkout();
  await openTab(firstApp, 'Settings');
  await firstApp.pressButton(/^Save a backup/);
  await firstApp.enterText('Choose a password', password);
  await firstApp.enterText('Type it again', password);
  await firstApp.pressButton('Make the backup');
  expect(device.sharedFiles.map(({ name }) => name)).toEqual([
    'briskweek-backup-2027-01-07.briskweek',
  ]);
  expect(Object.values(device.readFiles()).join()).not.toContain('walking');
  const userFile = new File(Paths.cache, '..', 'download');
  await device.sharedFiles[0].copy(userFile);
  // A cancelled share sheet resolves identically, so only a confirmation records the backup.
  await firstApp.pressButton('Back');
  firstApp.expectText('No backup yet');

  device.keychain.clear();
  const app = await launchApp(device);
  expect(device.sharedFiles[0].exists).toBe(false);
  await app.pressButton('Restore a backup');
  await app.pressButton('Choose the file');
  app.expectHeading('Find your backup');
  File.pickedFile = new File(userFile);
  await app.pressButton('Choose the file');
  await app.enterText('Backup password', password);
  await app.pressButton('Open the backup');
  await app.pressButton('Restore this backup');

  expectHomeTotal(app, '2.6');
  expect(Paths.cache.list()).toEqual([]);
  // The picker of iOS returns a temporary copy, and that of Android the user's own file.
  expect(userFile.exists).toBe(!IS_IOS);
});

it('offers recovery at the third launch with a failing keychain, and still retries', async () => {
  const app = await launchWithFault(
    (device) => (device.isKeychainLocked = true),
    'Your data is locked for now',
  );
  expect(app.screen.queryByRole('button', { name: /Delete|Start again|Restore/ })).toBeNull();

  await launchApp(fixture.device);
  const thirdApp = await launchApp(fixture.device);
  thirdApp.expectHeading('Your data is still locked');
  thirdApp.expectText('Start again');

  fixture.device.isKeychainLocked = false;
  await thirdApp.pressButton('Try again');
  expectHomeTotal(thirdApp, '2.6');
});

it('asks for an update when the schema is newer, and offers no deletion', async () => {
  const app = await launchWithFault(setNewerVersion, 'Please update Briskweek');
  expect(app.screen.queryByRole('button', { name: /Delete|Start again|Restore/ })).toBeNull();
});

it('explains a full disk at the first launch and at a save, and succeeds on retry', async () => {
  const { device } = fixture;
  device.setDiskFull(true);
  const app = await launchApp(device);
  app.expectHeading('Storage is not available');
  device.setDiskFull(false);
  await app.pressButton('Try again');
  await completeOnboarding(app, 'Skip for now');

  device.setDiskFull(true);
  await enterWorkout(app);
  await app.pressButton('Save workout');
  app.expectText(/^This workout could not be saved/);
  device.setDiskFull(false);
  await app.pressButton('Save workout');
  expectHomeTotal(app, '2.6');
});

it('shows the recovery screen after a render error, and restarts with the stored data', async () => {
  const renderError = new Error('Injected render error');
  jest.doMock('@/screens/HistoryScreen', () => ({
    HistoryScreen() {
      throw renderError;
    },
  }));
  const app = await launchWithWorkout();

  await openTab(app, 'History');
  app.expectHeading('Something went wrong');
  // React reports every error that a boundary catches.
  expect(fixture.consoleCalls.splice(0)).toEqual([expect.arrayContaining([renderError])]);
  const diagnosticsLog = fixture.device.readFiles()['diagnostics.jsonl'];
  expect(diagnosticsLog).toContain('"operation":"renderScreen"');
  expect(diagnosticsLog).not.toContain(renderError.message);

  await app.pressButton('Restart Briskweek');
  expectHomeTotal(app, '2.6');
});
