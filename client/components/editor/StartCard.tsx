import { memo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { formatRelativeDay } from '@/components/workout/workoutText';
import { formatTime, formatWeekRange } from '@/domain/calendar/dateFormats';
import { addCalendarDays, getDeviceDate, getLocalDate } from '@/domain/calendar/dates';
import { getWeekStartDate, isDateInWeek } from '@/domain/calendar/weeks';
import { chooseStartDate, chooseStartTime, getWallClockTime } from '@/domain/workout/workoutStart';
import { useAppContext, useProfile } from '@/store/selectors';

import { StartDialogFrame } from './StartDialogFrame';
import type { RegisterField } from './useFieldFocus';
import type { UpdateForm } from './useWorkoutForm';

interface StartCardProps {
  /** The start that a save would store. */
  start: string;
  originalStart: string | null;
  now: Date;
  error: string | undefined;
  updateForm: UpdateForm;
  registerField: RegisterField;
}

export const StartCard = memo(function StartCard({
  start,
  originalStart,
  now,
  error,
  updateForm,
  registerField,
}: StartCardProps): ReactNode {
  const { Dialog } = useAppContext().services.dateTimePicker;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekStartDate = getWeekStartDate(start, useProfile().weekStart);
  const today = getDeviceDate(now);
  const chipDates = [today, addCalendarDays(today, -1)];
  const startDate = getLocalDate(start);
  const startText = chipDates.includes(startDate)
    ? formatTime(start)
    : `${formatRelativeDay(startDate, today)}, ${formatTime(start)}`;

  function selectDate(date: string): void {
    // Just after midnight, a workout that ends now already starts yesterday; it must not move to noon.
    if (date === startDate && date !== today) return;
    updateForm((form) => ({ ...form, ...chooseStartDate(form, date, originalStart, now) }));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectTime(time: Date): void {
    setIsPickerOpen(false);
    updateForm((form) => ({ ...form, ...chooseStartTime(time, originalStart) }));
  }

  return (
    <SectionCard title="When">
      <Row wrap role="radiogroup" aria-label="When">
        {chipDates.map((date) => (
          <ChoiceChip
            key={date}
            grow
            label={formatRelativeDay(date, today)}
            isSelected={date === startDate}
            onPress={() => selectDate(date)}
          />
        ))}
        <ChoiceChip
          ref={(element) => registerField('start', element)}
          grow
          icon="calendar-clock"
          label={startText}
          aria-label={`Started ${startText}. Change date and time`}
          onPress={openPicker}
        />
      </Row>
      <FieldError message={error} />
      {!error && !isDateInWeek(today, weekStartDate) && (
        <AppText variant="caption" color="textMuted">
          This counts towards the week of {formatWeekRange(weekStartDate, today)}.
        </AppText>
      )}
      {isPickerOpen && (
        <Dialog
          Frame={StartDialogFrame}
          initialValue={getWallClockTime(start)}
          maximumDate={now}
          onConfirm={selectTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </SectionCard>
  );
});
