import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateRange, DateTimeDialogProps } from './types';

type PickerMode = 'date' | 'time';

/** Resolves `value` with its date or its time replaced, or null if the dialog was dismissed. */
function openPicker(mode: PickerMode, value: Date, dateRange?: DateRange): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      ...dateRange,
      onValueChange: (_event, selectedValue) => resolve(selectedValue),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined picker: this opens the system date dialog, then the time dialog. */
export function DateTimeDialog({
  initialValue,
  dateRange,
  onConfirm,
  onCancel,
  onError,
}: DateTimeDialogProps): null {
  const pickDate = useEffectEvent(() =>
    dateRange ? openPicker('date', initialValue, dateRange) : initialValue,
  );
  const reportResult = useEffectEvent((value: Date | null) =>
    value ? onConfirm(value) : onCancel(),
  );
  const reportError = useEffectEvent((error: unknown) => {
    onError(error);
    onCancel();
  });

  useEffect(() => {
    /** Null once the result is reported or the component is unmounted. */
    let openMode: PickerMode | null = 'date';

    async function pickDateAndTime(): Promise<void> {
      const date = await pickDate();
      if (!openMode) return;
      openMode = 'time';
      const value = date && (await openPicker('time', date));
      if (!openMode) return;
      openMode = null;
      reportResult(value);
    }

    pickDateAndTime().catch((error: unknown) => {
      openMode = null;
      reportError(error);
    });
    return () => {
      if (openMode) void DateTimePickerAndroid.dismiss(openMode);
      openMode = null;
    };
  }, []);

  return null;
}
