import { Database } from '@signalapp/sqlcipher';
import { truncateSync } from 'node:fs';

import { MIGRATIONS } from '@/db/migrations';

import { launchApp, setUpDevice } from './support/appProcess';
import {
  completeOnboarding,
  confirmDeletion,
  enterWorkout,
  expectHomeTotal,
  FIRST_STEP_TITLE,
  openTab,
} from './support/userFlows';

const fixture = setUpDevice();

async function launchWithWorkout() {
  const app = await launchApp(fixture.device);
  await completeOnboarding(app, 'Skip for now');
  await enterWorkout(app);
  await app.pressButton('Save workout');
  return app;
}

function setNewerVersion({ databasePath, keychain }) {
  const database = new Database(databasePath);
  database.exec(`PRAGMA key = "x'${keychain.get('databaseKey')}'"`);
  database.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  database.close();
}

const readStoredState = (device) => ({ files: device.readFiles(), keys: [...device.keychain] });

/** Stores a workout, applies `injectFault`, and checks that a launch and a retry change nothing. */
async function launchWithFault(injectFault, expectedHeading: string) {
  const { device } = fixture;
  await launchWithWorkout();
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
])('explains %s and deletes the file only after confirmation', async (_, injectFault) => {
  const app = await launchWithFault(injectFault, 'Your data cannot be opened');
  await app.pressButton('Delete and start again');
  await confirmDeletion(app);
  app.expectHeading(FIRST_STEP_TITLE);
});

it('explains a keychain that throws, and opens the data once it answers', async () => {
  const app = await launchWithFault(
    (device) => (device.isKeychainLocked = true),
    'Your data is locked for now',
  );
  expect(app.screen.queryByRole('button', { name: /Delete/ })).toBeNull();
  fixture.device.isKeychainLocked = false;
  await app.pressButton('Try again');
  expectHomeTotal(app, '2.6');
});

it('asks for an update when the schema is newer, and offers no deletion', async () => {
  const app = await launchWithFault(setNewerVersion, 'Please update Briskweek');
  expect(app.screen.queryByRole('button', { name: /Delete/ })).toBeNull();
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

  await app.pressButton('Restart Briskweek');
  expectHomeTotal(app, '2.6');
});
