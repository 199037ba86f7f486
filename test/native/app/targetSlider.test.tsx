import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { TargetSlider } from '@/components/protocol/TargetSlider';
import { updateSettings } from '@/usecases/profile/updateSettings';

jest.mock('@/store/selectors', () => ({
  useAppContext: () => ({ services: {} }),
  useSettings: () => ({ protocolSessionTarget: 2 }),
}));
jest.mock('@/usecases/profile/updateSettings', () => ({ updateSettings: jest.fn() }));

const listSavedTargets = () =>
  updateSettings.mock.calls.map(([, settings]) => settings.protocolSessionTarget);
const emitEvent = (element, name, data) => act(async () => fireEvent(element, name, data));

beforeEach(() => {
  updateSettings.mockClear();
  render(<TargetSlider name="protocolSessionTarget" label="High intensity" unit="session" />);
});

it('displays the dragged value and writes once, on release', async () => {
  const slider = screen.UNSAFE_getByType(Slider);
  await emitEvent(slider, 'slidingStart', 2);
  for (const value of [3, 4, 5]) await emitEvent(slider, 'valueChange', value);
  expect(screen.getByText('5 sessions')).toBeVisible();
  expect(listSavedTargets()).toEqual([]);

  await emitEvent(slider, 'slidingComplete', 5);

  expect(listSavedTargets()).toEqual([5]);
});

it('is adjustable by a screen reader', async () => {
  const wrapper = screen.getByRole('adjustable', { name: 'Weekly target in sessions' });
  for (const actionName of ['increment', 'increment', 'decrement']) {
    await emitEvent(wrapper, 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(listSavedTargets()).toEqual([3, 4, 3]);
  expect(wrapper).toHaveAccessibilityValue({ text: '3 sessions' });
});
