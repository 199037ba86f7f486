import { useState, type ReactNode } from 'react';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';
import { formatDeviceStart, getDeviceDate } from '@/domain/calendar/dates';
import { useAppearance } from '@/hooks/useAppearance';
import type { DateTimeDialogProps } from '@/services/dateTimePicker/types';

function formatInputValue(time: Date): string {
  return formatDeviceStart(time).slice(0, 16);
}

export function PreviewDateTimeDialog({
  Frame,
  initialValue,
  dateRange,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactNode {
  const { colors, isDark } = useAppearance();
  const datePrefix = dateRange ? '' : `${getDeviceDate(initialValue)}T`;
  const [text, setText] = useState(formatInputValue(initialValue).slice(datePrefix.length));
  const value = new Date(datePrefix + text);
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;
  return (
    <Frame
      isConfirmDisabled={Number.isNaN(value.getTime())}
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      <input
        type={dateRange ? 'datetime-local' : 'time'}
        aria-label={dateRange ? 'Date and time' : 'Time'}
        value={text}
        {...(dateRange && {
          min: formatInputValue(dateRange.minimumDate),
          max: formatInputValue(dateRange.maximumDate),
        })}
        onChange={(event) => setText(event.target.value)}
        style={{
          position: 'relative',
          height: BUTTON_HEIGHT,
          paddingInline: SPACING.md,
          border: `1px solid ${colors.outline}`,
          borderRadius: RADIUS.field,
          background: colors.input,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily,
          fontSize,
        }}
      />
    </Frame>
  );
}
