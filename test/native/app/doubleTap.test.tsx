import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

const isIos = Platform.OS === 'ios';
const SHEET_OFFSET = 57;
const onPress = jest.fn();
let timestamp = 0;

/** "Save" is in a sheet, where iOS reports page coordinates relative to the sheet. */
function createTouchEvent(name, delayMs, y) {
  timestamp += delayMs;
  const position = isIos
    ? { pageX: 300, pageY: name === 'Save' ? y - SHEET_OFFSET : y, screenX: 300, screenY: y }
    : { pageX: 300, pageY: y };
  return { nativeEvent: { ...position, timestamp } };
}

function tapButton(name, delayMs, y = 800, durationMs = 80) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn', createTouchEvent(name, delayMs, y));
  fireEvent.press(button, createTouchEvent(name, durationMs, y));
}

beforeEach(() => {
  onPress.mockClear();
  timestamp += 10_000;
  render(
    <>
      <TextField label="Name" />
      <ActionButton label="Save" onPress={() => onPress('Save')} />
      <ActionButton label="Undo" onPress={() => onPress('Undo')} />
      <IconButton icon="plus" label="More" onPress={() => onPress('More')} />
    </>,
  );
});

it.each([
  { first: 'Save', second: 'Undo', delayMs: 500, y: 810, expected: ['Save'] },
  { first: 'Save', second: 'Undo', delayMs: 501, y: 810, expected: ['Save', 'Undo'] },
  { first: 'Save', second: 'Undo', delayMs: 180, y: 752, expected: ['Save', 'Undo'] },
  { first: 'Save', second: 'More', delayMs: 180, y: 800, expected: ['Save'] },
  { first: 'More', second: 'More', delayMs: 180, y: 800, expected: ['More', 'More'] },
])(
  '$first, then $second at y = $y after $delayMs ms, presses $expected',
  ({ first, second, delayMs, y, expected }) => {
    tapButton(first, 0);
    tapButton(second, delayMs, y);
    expect(onPress.mock.calls.flat()).toEqual(expected);
  },
);

it('ignores a second tap that starts within the interval and ends after it', () => {
  tapButton('Save', 0);
  tapButton('Undo', 300, 800, 350);
  expect(onPress.mock.calls.flat()).toEqual(['Save']);
});

it('ignores a button that the keyboard moves under the second tap on a field', () => {
  fireEvent(screen.getByLabelText('Name'), 'touchEnd', createTouchEvent('Name', 0, 800));
  tapButton('Save', 300);
  expect(onPress).not.toHaveBeenCalled();
});

it('accepts every activation by a screen reader', () => {
  tapButton('Undo', 0);
  const { onAccessibilityTap, onClick } = screen.getByRole('button', { name: 'Undo' }).props;
  const activateButton = isIos ? onAccessibilityTap : onClick;
  activateButton({ nativeEvent: {} });
  activateButton({ nativeEvent: {} });
  expect(onPress).toHaveBeenCalledTimes(3);
});
