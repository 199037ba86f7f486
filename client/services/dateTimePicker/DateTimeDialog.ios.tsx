import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import type { DateTimeDialogProps } from './types';

/** The iOS picker is a plain view that reports every change, so the app supplies the dialog. */
export function DateTimeDialog({
  Frame,
  initialValue,
  dateRange,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  return (
    <Frame onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <View style={styles.container}>
        <NativeDateTimePicker
          mode={dateRange ? 'datetime' : 'time'}
          display="spinner"
          value={value}
          {...dateRange}
          onValueChange={(_event, selectedValue) => setValue(selectedValue)}
          style={styles.picker}
        />
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  // The picker sets its own width, which exceeds the card's content width.
  container: { alignItems: 'center', marginHorizontal: -SPACING.md },
  picker: { maxWidth: '100%' },
});
