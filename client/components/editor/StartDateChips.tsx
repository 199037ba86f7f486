import { memo, type ReactNode } from 'react';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/FlexLayout';
import { formatRelativeDay } from '@/components/workout/workoutText';
import { addCalendarDays, getDeviceDate } from '@/domain/calendar/dates';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import type { WorkoutForm } from '@/domain/workout/workoutForm';
import { chooseStartDate, createDaySelection } from '@/domain/workout/workoutStart';
import { useProfile } from '@/store/selectors';

import type { FormHandlers } from './types';

interface StartDateChipsProps extends FormHandlers {
  initialForm: WorkoutForm;
  /** Null while Other days is selected. */
  selectedDate: string | null;
  /** When false, the chip of `selectedDate` replaces the start with a valid one. */
  isStartValid: boolean;
  hasOtherDaysChip: boolean;
  now: Date;
}

export const StartDateChips = memo(function StartDateChips({
  initialForm,
  selectedDate,
  isStartValid,
  hasOtherDaysChip,
  now,
  updateForm,
  controller,
}: StartDateChipsProps): ReactNode {
  const { weekStart } = useProfile();
  const today = getDeviceDate(now);

  function selectDate(date: string): void {
    if (date === selectedDate && isStartValid) return;
    updateForm((form) => chooseStartDate(form, date, initialForm.start, now));
  }

  function showOtherDays(): void {
    const initialWeekStartDate = getWeekStartDate(initialForm.date ?? today, weekStart);
    updateForm((form) => ({
      ...form,
      otherDays: form.otherDays ?? createDaySelection(initialWeekStartDate, today),
    }));
    // No day is selected yet, which becomes an error only on Save.
    controller.setErrorVisible('otherDays', false);
    controller.focusField('otherDays');
  }

  return (
    <Row wrap role="radiogroup" aria-label="When">
      {[today, addCalendarDays(today, -1)].map((date) => (
        <ChoiceChip
          key={date}
          grow
          label={formatRelativeDay(date, today)}
          isSelected={date === selectedDate}
          onPress={() => selectDate(date)}
        />
      ))}
      {hasOtherDaysChip && (
        <ChoiceChip
          ref={(element) => controller.registerField('otherDays', element)}
          grow
          testID="editor-other-days"
          label="Other days"
          isSelected={selectedDate === null}
          onPress={showOtherDays}
        />
      )}
    </Row>
  );
});
