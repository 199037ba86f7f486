import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { TargetSlider } from '@/components/protocol/TargetSlider';
import { updateSettings } from '@/usecases/profile/updateSettings';

const mockSettingsStore = create(() => ({}));

jest.mock('@/store/selectors', () => ({
  useAppContext: () => ({ services: {} }),
  useSettings: () => mockSettingsStore(),
}));
jest.mock('@/usecases/profile/updateSettings', () => ({ updateSettings: jest.fn() }));

const listSavedTargets = () =>
  updateSettings.mock.calls.map(([, settings]) => settings.protocolSessionTarget);
const emitEvent = (element, name, data) => act(async () => fireEvent(element, name, data));

beforeEach(() => {
  mockSettingsStore.setState({ protocolSessionTarget: 2 });
  updateSettings.mockReset();
  updateSettings.mockImplementation(async (_context, changes) =>
    mockSettingsStore.setState(changes),
  );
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

it('displays a target that a restored backup stores after an adjustment', async () => {
  await emitEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 5);
  act(() => mockSettingsStore.setState({ protocolSessionTarget: 3 }));
  expect(screen.getByText('3 sessions')).toBeVisible();
});

it('is adjustable by a screen reader, before the previous write has finished', async () => {
  updateSettings.mockImplementation(() => new Promise(jest.fn()));
  const wrapper = screen.getByRole('adjustable', { name: 'Weekly target in sessions' });
  for (const actionName of ['increment', 'increment', 'decrement']) {
    await emitEvent(wrapper, 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(listSavedTargets()).toEqual([3, 4, 3]);
  expect(wrapper).toHaveAccessibilityValue({ text: '3 sessions' });
});
