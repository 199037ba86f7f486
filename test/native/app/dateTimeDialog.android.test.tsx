import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, waitFor } from '@testing-library/react-native';

import { DateTimeDialog } from '@/services/dateTimePicker/DateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);
const initialValue = new Date(2027, 0, 7, 18, 10);
const minimumDate = new Date(2022, 0, 7);
const maximumDate = new Date(2027, 0, 7, 19, 0);
const selectedDate = new Date(2027, 0, 5, 18, 10);
const selectedValue = new Date(2027, 0, 5, 7, 40);

const getOpenPicker = () => open.mock.lastCall[0];
const selectValue = (value) => act(async () => getOpenPicker().onValueChange({}, value));
const dismissPicker = () => act(async () => getOpenPicker().onDismiss());

function renderDialog(dateRange = { minimumDate, maximumDate }) {
  const props = {
    initialValue,
    dateRange,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    onError: jest.fn(),
  };
  return { props, ...render(<DateTimeDialog {...props} />) };
}

beforeEach(() => jest.clearAllMocks());

it('asks for the date, then for the time on that date', async () => {
  const { props } = renderDialog();
  expect(getOpenPicker()).toMatchObject({
    mode: 'date',
    value: initialValue,
    minimumDate,
    maximumDate,
  });

  await selectValue(selectedDate);
  expect(getOpenPicker()).toMatchObject({ mode: 'time', value: selectedDate });
  expect(props.onConfirm).not.toHaveBeenCalled();

  await selectValue(selectedValue);
  expect(props.onConfirm.mock.calls).toEqual([[selectedValue]]);
  expect(props.onCancel).not.toHaveBeenCalled();
});

it('asks only for the time without a date range', async () => {
  const { props } = renderDialog(null);
  await waitFor(() =>
    expect(open.mock.calls).toMatchObject([[{ mode: 'time', value: initialValue }]]),
  );
  await selectValue(selectedValue);
  expect(props.onConfirm.mock.calls).toEqual([[selectedValue]]);
});

it('cancels without asking for the time when the date dialog is dismissed', async () => {
  const { props } = renderDialog();
  await dismissPicker();
  expect(open).toHaveBeenCalledTimes(1);
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('discards the date when the time dialog is dismissed', async () => {
  const { props } = renderDialog();
  await selectValue(selectedDate);
  await dismissPicker();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

it('reports the error and cancels when the system dialog fails to open', async () => {
  const { props } = renderDialog();
  await act(async () => getOpenPicker().onError(new Error('no activity')));
  expect(props.onError.mock.calls).toEqual([[new Error('no activity')]]);
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen on a render with new props, and calls the latest callback', async () => {
  const { props, rerender } = renderDialog();
  const onConfirm = jest.fn();
  rerender(
    <DateTimeDialog
      {...props}
      dateRange={{ minimumDate, maximumDate: new Date(2027, 0, 8) }}
      onConfirm={onConfirm}
    />,
  );
  expect(open).toHaveBeenCalledTimes(1);

  await selectValue(selectedDate);
  await selectValue(selectedValue);
  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

it('closes the open system dialog on unmount and reports nothing', async () => {
  const { props, unmount } = renderDialog();
  await selectValue(selectedDate);
  unmount();
  await dismissPicker();
  expect(dismiss.mock.calls).toEqual([['time']]);
  expect(props.onCancel).not.toHaveBeenCalled();
});
