import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SPACING } from '@/constants/spacing';

import type { DateTimeDialogProps } from './types';

/** The iOS picker is a plain view that reports every change, so the app supplies the dialog. */
export function DateTimeDialog({
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  return (
    <ConfirmDialog
      title="When did it start?"
      confirmLabel="Done"
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      <View style={styles.container}>
        <NativeDateTimePicker
          mode="datetime"
          display="spinner"
          value={value}
          maximumDate={maximumDate}
          onValueChange={(_event, selectedValue) => setValue(selectedValue)}
          style={styles.picker}
        />
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  // The picker sets its own width, which exceeds the card's content width.
  container: { alignItems: 'center', marginHorizontal: -SPACING.md },
  picker: { maxWidth: '100%' },
});
