import { readFileSync } from 'node:fs';

import { formatShortWeekday, formatTime } from '@/domain/calendar/dateFormats';

import { launchApp, setUpDevice, startProcess } from './support/appProcess';
import {
  completeOnboarding,
  confirmDeletion,
  enterWorkout,
  expectHomeTotal,
  FIRST_STEP_TITLE,
  IS_IOS,
  openTab,
} from './support/userFlows';

/** The week of 4 to 10 January, in the order of any locale. */
const WEEK_TITLE = /^\D*4\D+10\D*$/;

const fixture = setUpDevice();

/** Picks Tuesday 5 January at 07:40 in the platform's own picker. */
async function pickStart(app) {
  await app.pressButton(/Change date and time$/);
  if (IS_IOS) {
    await app.emitEvent(app.screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp: new Date(2027, 0, 5, 7, 40).getTime() },
    });
    await app.pressButton('Done');
  } else {
    const { datePicker, timePicker } = fixture.device;
    await app.runAction(() => datePicker.confirmValue(new Date(2027, 0, 5)));
    await app.runAction(() => timePicker.confirmValue(new Date(2027, 0, 5, 7, 40)));
  }
}

it('onboards, logs, imports in the background, shares a report and deletes all data', async () => {
  const { device } = fixture;
  const notificationState = device.notifications.state;

  let app = await launchApp(device);
  expect(device.isSplashVisible).toBe(false);
  await completeOnboarding(app, 'Connect');
  expectHomeTotal(app, '0.0');
  expect(device.healthKit.state.isDeliveryEnabled).toBe(IS_IOS);
  expect(device.healthConnect.state.grantedTypes.has('ExerciseSession')).toBe(!IS_IOS);

  await enterWorkout(app);
  await pickStart(app);
  await app.pressButton('Save workout');
  expectHomeTotal(app, '2.6');
  const pickedStart = '2027-01-05T07:40:00';
  app.expectText(`${formatShortWeekday(pickedStart)} ${formatTime(pickedStart)} · 45 min`);
  expect(device.readFiles()['briskweek.db']).not.toMatch(/walking|SQLite format/);

  const backgroundProcess = startProcess(device);
  device.healthConnect.state.isInBackground = true;
  // Suppresses HealthKit's change event, so that only the task can import the workout.
  device.healthKit.state.isObserverConfigured = false;
  const start = new Date(2027, 0, 7, 9, 0).toISOString();
  (IS_IOS ? device.healthKit : device.healthConnect).addWorkout({ id: 'run', start });
  expect(await backgroundProcess.runRegisteredTasks()).toEqual(['success']);
  expect(notificationState.deliveredRequests).toMatchObject([
    {
      content: {
        title: 'Running: 4.9 MET-hours',
        body: 'This week: 7.5 MET-hours, Baseline zone.',
      },
    },
  ]);

  device.healthConnect.state.isInBackground = false;
  device.notifications.tapNotification(notificationState.deliveredRequests[0]);
  app = await launchApp(device);
  app.expectHeading('Workout');
  app.expectText('Running');
  await app.pressButton('Back');
  expectHomeTotal(app, '7.5');
  expect(notificationState.deliveredRequests).toHaveLength(1);

  await openTab(app, 'Reports');
  await app.pressButton('Share PDF');
  expect(device.sharedFiles).toMatchObject([
    { path: expect.stringMatching(/exercise-report-2027-01-07\.pdf$/) },
  ]);
  const reportHtml = readFileSync(device.sharedFiles[0].path, 'utf8');
  expect(reportHtml).toContain('<strong>7.5</strong> MET-hours');
  expect(reportHtml).toContain('2 workouts, 75 minutes');

  const [previousKey] = device.keychain.values();
  await openTab(app, 'Settings');
  await app.pressButton('Delete all data');
  await confirmDeletion(app);
  app.expectHeading(FIRST_STEP_TITLE);
  expect(Object.keys(device.readFiles())).toEqual(['briskweek.db']);
  expect([...device.keychain.values()]).not.toContain(previousKey);
  expect(notificationState.deliveredRequests).toEqual([]);
  expect([...device.registeredTaskNames]).toEqual([]);
  expect(device.healthKit.state.isDeliveryEnabled).toBe(false);

  await completeOnboarding(app, 'Skip for now');
  expectHomeTotal(app, '0.0');
});

it('opens every screen', async () => {
  const app = await launchApp(fixture.device);
  async function openScreen(buttonName, expectedHeading) {
    await app.pressButton(buttonName);
    app.expectHeading(expectedHeading);
  }
  await completeOnboarding(app, 'Connect');

  await enterWorkout(app);
  await openScreen('All activities', 'Activities');
  await openScreen('Back', 'Add workout');
  await openScreen('Save workout', 'This week');

  await openTab(app, 'History');
  app.expectHeading('History');
  await openScreen(/2\.6 MET-hours, Baseline zone/, WEEK_TITLE);
  await openScreen(/MET-hours, By hand/, 'Workout');
  await openScreen('Why this number?', 'Why this number?');
  await openScreen(/^More about the table/, 'About MET-hours');
  await openScreen('Search the table', 'Activity table');
  for (const heading of ['About MET-hours', 'Why this number?', 'Workout', WEEK_TITLE, 'History']) {
    await openScreen('Back', heading);
  }

  await openTab(app, 'Settings');
  await openScreen('Edit profile', 'Your profile');
  await openScreen('Back', 'Settings');
  for (const title of ['Weekly target', 'Technical details', 'Save a backup', 'Restore a backup']) {
    await openScreen(new RegExp(`^${title}`), title);
    await openScreen('Back', 'Settings');
  }
  await app.pressControl('switch', /^Visceral fat protocol/);
  for (const tabName of ['Protocol', 'Reports', 'Settings']) {
    await openTab(app, tabName);
    app.expectHeading(tabName);
  }
  await openScreen(/^Repeat the introduction/, FIRST_STEP_TITLE);
});
