import type { ComponentType, ReactNode } from 'react';

export interface DateTimeFrameProps {
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export interface DateRange {
  minimumDate: Date;
  maximumDate: Date;
}

export interface DateTimeDialogProps {
  /** Encloses a picker that has no system dialog of its own. */
  Frame: ComponentType<DateTimeFrameProps>;
  /** The dialog displays and returns times in the device's time zone. */
  initialValue: Date;
  /** The selectable dates. Null asks only for a time of day. */
  dateRange: DateRange | null;
  /** `value` can exceed `maximumDate`: Android's time dialog has no upper bound. */
  onConfirm: (value: Date) => void;
  onCancel: () => void;
  /** Precedes `onCancel` when a system dialog fails to open. */
  onError: (error: unknown) => void;
}

export interface DateTimePicker {
  /** Open while mounted. Calls exactly one of `onConfirm` and `onCancel`. */
  Dialog: ComponentType<DateTimeDialogProps>;
}
