import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { StartDialogFrame } from '@/components/editor/StartDialogFrame';
import { DateTimeDialog } from '@/services/dateTimePicker/DateTimeDialog';

const initialValue = new Date(2027, 0, 7, 18, 10);
const minimumDate = new Date(2022, 0, 7);
const maximumDate = new Date(2027, 0, 7, 19, 0);
const selectedValue = new Date(2027, 0, 5, 7, 40);

/** Only a Modal is presented above a modal screen. */
const getNativePicker = () => screen.UNSAFE_getByType(Modal).findByType('RNDateTimePicker');
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function selectValue(value) {
  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: value.getTime() } });
}

function renderDialog(dateRange = { minimumDate, maximumDate }) {
  const props = { initialValue, dateRange, onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <DateTimeDialog Frame={StartDialogFrame} {...props} />
    </SafeAreaInsetsContext>,
  );
  return props;
}

it('opens one picker for the date and the time, bounded by dateRange', () => {
  renderDialog();
  expect(getNativePicker().props).toMatchObject({
    mode: 'datetime',
    date: initialValue.getTime(),
    minimumDate: minimumDate.getTime(),
    maximumDate: maximumDate.getTime(),
  });
});

it('asks only for the time without a date range', () => {
  renderDialog(null);
  expect(getNativePicker().props).toMatchObject({ mode: 'time', maximumDate: undefined });
});

it('confirms the last selected value only on Done', () => {
  const { onConfirm, onCancel } = renderDialog();
  selectValue(new Date(2027, 0, 5, 18, 10));
  selectValue(selectedValue);
  expect(getNativePicker().props.date).toBe(selectedValue.getTime());
  expect(onConfirm).not.toHaveBeenCalled();

  pressButton('Done');
  expect(onConfirm.mock.calls).toEqual([[selectedValue]]);
  expect(onCancel).not.toHaveBeenCalled();
});

it('confirms initialValue when nothing was selected', () => {
  const { onConfirm } = renderDialog();
  pressButton('Done');
  expect(onConfirm.mock.calls).toEqual([[initialValue]]);
});

it('discards the selection on Cancel', () => {
  const { onConfirm, onCancel } = renderDialog();
  selectValue(selectedValue);
  pressButton('Cancel');
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
