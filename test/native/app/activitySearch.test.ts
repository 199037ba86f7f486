import { launchApp, setUpDevice } from './support/appProcess';
import { completeOnboarding } from './support/userFlows';

const FRAME_DURATION_MS = 20;

const fixture = setUpDevice();

it('Show all results closes the keyboard and moves the screen reader to the sixth row', async () => {
  const app = await launchApp(fixture.device);
  await completeOnboarding(app, 'Skip for now');
  await app.pressButton('Add workout');
  await app.pressButton('All activities');
  await app.enterText('Search activities', 's');
  const { AccessibilityInfo, Keyboard } = jest.requireActual('react-native');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await app.pressButton('Show all results');
  await app.runAction(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  const events = AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([row, eventType]) => [
    row.props.accessibilityLabel,
    eventType,
  ]);
  expect(events).toEqual([['Snowshoeing, 5.3 MET', 'focus']]);
});
