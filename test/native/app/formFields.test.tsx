import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import {
  KeyboardController,
  useKeyboardController,
  useKeyboardState,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { FormLayout } from '@/components/ui/FormLayout';
import { NumberField } from '@/components/ui/NumberField';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_HEIGHT = 300;
const isAndroid = Platform.OS === 'android';
const setSelection = jest.fn();

function SafeArea({ children }) {
  return (
    <SafeAreaFrameContext value={WINDOW_FRAME}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

function TestForm({ error }: { error?: string }) {
  return (
    <FormLayout
      hidesSnackbar
      header={null}
      footer={<ActionButton label="Save" onPress={jest.fn()} />}
    >
      <NumberField label="Weight" unit="kg" value="72.5" error={error} />
    </FormLayout>
  );
}

function renderScreen(element) {
  render(element, { wrapper: SafeArea });
  // The preset's TextInput has no `setSelection`.
  for (const { instance } of screen.UNSAFE_queryAllByType(TextInput))
    instance.setSelection = setSelection;
}

function renderCoveredForm() {
  const listeners = {};
  const navigation = {
    isFocused: jest.fn(() => false),
    addListener(type, listener) {
      listeners[type] = listener;
      return jest.fn();
    },
  };
  renderScreen(
    <NavigationContext value={navigation}>
      <TestForm />
    </NavigationContext>,
  );
  return { listeners, navigation };
}

const getInput = () => screen.getByLabelText('Weight');
const getScrollView = () => screen.UNSAFE_getByType(ScrollView);

/** Calls the nearest `onLayout` at or above `element`. */
function emitHeight(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  useKeyboardState.mockImplementation((selector) => selector({ height: KEYBOARD_HEIGHT }));
});

it.each([
  { errorHeight: 0, expectedOffset: 104 },
  { errorHeight: 60, expectedOffset: 164 },
  { errorHeight: 700, expectedOffset: 366 },
])(
  'keeps $expectedOffset pt below the caret for an 80 pt footer and a $errorHeight pt error',
  ({ errorHeight, expectedOffset }) => {
    renderScreen(<TestForm error="Enter your weight." />);
    emitHeight(getScrollView(), 600);
    emitHeight(screen.getByText('Save'), 80);
    emitHeight(screen.getByText('Enter your weight.'), errorHeight);

    fireEvent(getInput(), 'focus');

    expect(getScrollView().props.bottomOffset).toBe(expectedOffset);
  },
);

it('leaves no bottom inset between the footer and the keyboard', () => {
  renderScreen(<TestForm />);
  const [stickyView] = screen.UNSAFE_root.findAll(({ props }) => props.offset);

  expect(stickyView.props.offset).toEqual({ opened: INSETS.bottom });
  expect(getScrollView().props.extraKeyboardSpace).toBe(-INSETS.bottom);
});

it('adds the keyboard height to the content on Android, and to the insets on iOS', () => {
  renderScreen(<TestForm />);
  expect(getScrollView().props.mode).toBe(isAndroid ? 'layout' : 'insets');
});

it.each([
  { Layout: ScreenLayout, hasTextField: false, expectedCount: 0 },
  { Layout: ScreenLayout, hasTextField: true, expectedCount: 1 },
  { Layout: FormLayout, hasTextField: true, expectedCount: 1 },
])(
  'mounts $expectedCount keyboard providers for a dialog in $Layout.name (hasTextField: $hasTextField)',
  ({ Layout, hasTextField, expectedCount }) => {
    renderScreen(
      <Layout hidesSnackbar header={null}>
        <DialogFrame title="Question" hasTextField={hasTextField} onDismiss={jest.fn()} />
      </Layout>,
    );
    expect(screen.UNSAFE_queryAllByType('KeyboardProvider')).toHaveLength(expectedCount);
  },
);

it('resets the keyboard height when the screen is focused again, on Android only', () => {
  const { listeners } = renderCoveredForm();
  const { height, progress } = useReanimatedKeyboardAnimation.getMockImplementation()();

  listeners.focus();

  expect([...height.set.mock.calls, ...progress.set.mock.calls]).toEqual(
    isAndroid ? [[0], [0]] : [],
  );
});

it("disables a covered screen's provider after the keyboard has closed, on iOS only", async () => {
  const { listeners, navigation } = renderCoveredForm();
  const { setEnabled } = useKeyboardController.getMockImplementation()();

  listeners.blur?.();
  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  expect(setEnabled).not.toHaveBeenCalled();
  await act(async () => undefined);
  navigation.isFocused.mockReturnValue(true);
  listeners.focus?.();

  expect(setEnabled.mock.calls).toEqual(isAndroid ? [] : [[false], [true]]);
});

it('announces an error', () => {
  renderScreen(<TestForm />);
  screen.rerender(<TestForm error="Enter your weight." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Enter your weight.', { queue: true }],
  ]);
});

it('clears selectTextOnFocus during editing on Android only', () => {
  renderScreen(<TestForm />);
  expect(getInput()).toHaveProp('selectTextOnFocus', true);
  fireEvent(getInput(), 'focus');
  expect(getInput()).toHaveProp('selectTextOnFocus', !isAndroid);
  fireEvent(getInput(), 'blur');
  expect(getInput()).toHaveProp('selectTextOnFocus', true);
});

it('selects the text from the focus event on iOS only', () => {
  renderScreen(<TestForm />);
  fireEvent(getInput(), 'focus');
  expect(setSelection.mock.calls).toEqual(isAndroid ? [] : [[0, 4]]);
});

it('does not right-align the input on Android', () => {
  renderScreen(<TestForm />);
  expect(StyleSheet.flatten(getInput().props.style).textAlign).toBe(
    isAndroid ? undefined : 'right',
  );
});
