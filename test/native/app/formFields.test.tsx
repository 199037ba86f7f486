import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NumberField } from '@/components/ui/NumberField';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_FRAME = { screenX: 0, screenY: 544, width: 390, height: 300 };
const isAndroid = Platform.OS === 'android';
const setSelection = jest.fn();

function TestForm({ error }: { error?: string }) {
  return (
    <SafeAreaFrameContext value={WINDOW_FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        <ScreenLayout hidesSnackbar header={null}>
          <NumberField label="Weight" unit="kg" value="72.5" error={error} />
        </ScreenLayout>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const getInput = () => screen.getByLabelText('Weight');
const getScrollView = () => screen.UNSAFE_getByType(ScrollView);
const getFieldView = () =>
  getScrollView()
    .findAllByType(View)
    .findLast(({ props }) => props.onLayout);

function emitLayout(element, layout) {
  return act(async () => element.props.onLayout({ persist() {}, nativeEvent: { layout } }));
}

async function showKeyboard() {
  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: KEYBOARD_FRAME });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: KEYBOARD_FRAME });
  });
}

function setFieldFrame(top, height) {
  getFieldView().instance.measureLayout = (_ancestor, onSuccess) => onSuccess(0, top, 358, height);
}

/** Renders a 600 pt viewport whose field spans 500 to 552 pt, and returns the `scrollTo` mock. */
async function renderForm() {
  render(<TestForm />);
  // The preset's ScrollView does not set `innerViewRef`.
  getScrollView().props.innerViewRef.current = {};
  await emitLayout(getScrollView(), { height: 600 });
  setFieldFrame(500, 52);
  screen.UNSAFE_getByType(TextInput).instance.setSelection = setSelection;
  return getScrollView().instance.scrollTo;
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

it('scrolls the focused field into the viewport that the keyboard leaves', async () => {
  const scrollTo = await renderForm();
  fireEvent(getInput(), 'focus');
  expect(scrollTo).not.toHaveBeenCalled();

  await showKeyboard();
  await emitLayout(getScrollView(), { height: 300 });
  act(() => jest.runOnlyPendingTimers());

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 260, animated: false });
});

it.each([
  { fieldHeight: 120, expectedOffset: 28 },
  { fieldHeight: 700, expectedOffset: 500 },
])(
  'scrolls to $expectedOffset when an error makes the field $fieldHeight pt tall',
  async ({ fieldHeight, expectedOffset }) => {
    const scrollTo = await renderForm();
    fireEvent(getInput(), 'focus');

    setFieldFrame(500, fieldHeight);
    await emitLayout(getFieldView(), { height: fieldHeight });

    expect(scrollTo).toHaveBeenLastCalledWith({ y: expectedOffset, animated: false });
  },
);

it('does not scroll to a field that has lost focus', async () => {
  const scrollTo = await renderForm();
  fireEvent(getInput(), 'focus');
  fireEvent(getInput(), 'blur');

  await showKeyboard();
  await emitLayout(getScrollView(), { height: 300 });
  await emitLayout(getFieldView(), { height: 52 });
  act(() => jest.runOnlyPendingTimers());

  expect(scrollTo).not.toHaveBeenCalled();
});

it('leaves no bottom inset between the footer and the keyboard', async () => {
  await renderForm();
  const getContainer = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  await emitLayout(getContainer(), { y: INSETS.top, height: WINDOW_FRAME.height - INSETS.top });

  await showKeyboard();

  const { paddingBottom } = StyleSheet.flatten(getContainer().props.style);
  expect(paddingBottom + INSETS.bottom).toBe(KEYBOARD_FRAME.height);
});

it('announces an error', async () => {
  await renderForm();
  screen.rerender(<TestForm error="Enter your weight." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Enter your weight.', { queue: true }],
  ]);
});

it('clears selectTextOnFocus during editing on Android only', async () => {
  await renderForm();
  expect(getInput()).toHaveProp('selectTextOnFocus', true);
  fireEvent(getInput(), 'focus');
  expect(getInput()).toHaveProp('selectTextOnFocus', !isAndroid);
  fireEvent(getInput(), 'blur');
  expect(getInput()).toHaveProp('selectTextOnFocus', true);
});

it('selects the text from the focus event on iOS only', async () => {
  await renderForm();
  fireEvent(getInput(), 'focus');
  expect(setSelection.mock.calls).toEqual(isAndroid ? [] : [[0, 4]]);
});

it('does not right-align the input on Android', async () => {
  await renderForm();
  expect(StyleSheet.flatten(getInput().props.style).textAlign).toBe(
    isAndroid ? undefined : 'right',
  );
});
