import { formatTime } from '@/domain/calendar/dateFormats';
import { formatStartAtOffset } from '@/domain/calendar/dates';

import { launchApp, setUpDevice, startProcess } from './support/appProcess';
import { completeOnboarding, expectHomeTotal, IS_IOS, openTab } from './support/userFlows';

const fixture = setUpDevice();

async function connectAndRecordWorkout() {
  const { device } = fixture;
  await completeOnboarding(await launchApp(device), 'Connect');
  // Suppresses HealthKit's change event, so that the workout waits for the next trigger.
  device.healthKit.state.isObserverConfigured = false;
  const start = new Date(2027, 0, 7, 9, 0).toISOString();
  (IS_IOS ? device.healthKit : device.healthConnect).addWorkout({ id: 'run', start });
}

it('resumes after a locked keychain, and shares the events of the earlier process', async () => {
  const { device } = fixture;
  await connectAndRecordWorkout();

  device.isKeychainLocked = true;
  expect(await startProcess(device).runRegisteredTasks()).toEqual(['success']);
  const app = await launchApp(device);
  device.isKeychainLocked = false;
  await app.pressButton('Try again');

  expectHomeTotal(app, '4.9');
  expect(app.screen.queryByText(/short of space|did not finish/)).toBeNull();
  expect(device.healthKit.state.isObserverConfigured).toBe(IS_IOS);

  const shareText = jest.spyOn(jest.requireActual('react-native').Share, 'share');
  shareText.mockResolvedValue({ action: 'sharedAction' });
  await openTab(app, 'Settings');
  await app.pressButton(/^Technical details/);
  expect(shareText).not.toHaveBeenCalled();
  await app.pressButton('Share details');
  const [{ message }] = shareText.mock.lastCall;
  expect(message).toContain(`Background access: ${IS_IOS ? 'Not shown to apps' : 'Allowed'}`);
  expect(message).toMatch(/launch: OK.*periodic-task: .*DatabaseOpenError/s);
  expect(device.readFiles()['diagnostics.jsonl']).toContain('"trigger":"periodic-task"');
});

it('uses the current time zone when the screens mount after a background launch', async () => {
  await connectAndRecordWorkout();
  const backgroundProcess = startProcess(fixture.device);
  await backgroundProcess.runRegisteredTasks();

  // As in Hermes, only a new formatter has the new zone.
  const { DateTimeFormat } = Intl;
  const createFormat = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { ...options, timeZone: options?.timeZone ?? 'Asia/Kathmandu' }),
    );
  const app = await backgroundProcess.mountScreens();
  createFormat.mockRestore();

  app.expectText(`Last checked today at ${formatTime(formatStartAtOffset(Date.now(), 345))}`);
});
