import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { formatRelativeDay } from '@/components/workout/workoutText';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { addCalendarDays, getDeviceDate } from '@/domain/calendar/dates';
import { getWeekStartDate, isDateInWeek } from '@/domain/calendar/weeks';
import { chooseStartDate, createDaySelection, toggleDate } from '@/domain/workout/workoutStart';
import { useProfile } from '@/store/selectors';
import type { EditorSetup } from '@/usecases/workout/loadEditorSetup';

import { DayChips } from './DayChips';
import { StartTimeRow } from './StartTimeRow';
import type { FormSectionProps } from './types';

interface StartCardProps extends FormSectionProps {
  setup: EditorSetup;
  loggedDates: readonly string[];
  now: Date;
}

export function StartCard({
  setup: { initialForm, originalWorkout },
  form: { activityType, otherDays, replacedRecord },
  evaluation: { workout, workouts },
  visibleErrors,
  updateForm,
  controller: { registerField, setErrorVisible, focusField },
  loggedDates,
  now,
}: StartCardProps): ReactNode {
  const { weekStart } = useProfile();
  const startDate = workout.localDate;
  const weekStartDate = getWeekStartDate(startDate, weekStart);
  const today = getDeviceDate(now);

  function selectDate(date: string): void {
    if (date === startDate && !otherDays && !visibleErrors.start) return;
    updateForm((form) => chooseStartDate(form, date, initialForm.start, now));
  }

  function showOtherDays(): void {
    const initialWeekStartDate = getWeekStartDate(initialForm.date ?? today, weekStart);
    updateForm((form) => ({
      ...form,
      otherDays: form.otherDays ?? createDaySelection(initialWeekStartDate, today),
    }));
    // No day is selected yet, which becomes an error only on Save.
    setErrorVisible('otherDays', false);
    focusField('otherDays');
  }

  function toggleDay(date: string): void {
    updateForm((form) => ({
      ...form,
      otherDays: form.otherDays && toggleDate(form.otherDays, date),
    }));
    setErrorVisible('otherDays', false);
  }

  return (
    <SectionCard title="When">
      <Row wrap role="radiogroup" aria-label="When">
        {[today, addCalendarDays(today, -1)].map((date) => (
          <ChoiceChip
            key={date}
            grow
            label={formatRelativeDay(date, today)}
            isSelected={!otherDays && date === startDate}
            onPress={() => selectDate(date)}
          />
        ))}
        {!originalWorkout && !replacedRecord && (
          <ChoiceChip
            ref={(element) => registerField('otherDays', element)}
            grow
            testID="editor-other-days"
            label="Other days"
            isSelected={otherDays !== null}
            onPress={showOtherDays}
          />
        )}
      </Row>
      {otherDays && (
        <DayChips
          selection={otherDays}
          today={today}
          activityType={activityType}
          loggedDates={loggedDates}
          onToggle={toggleDay}
        />
      )}
      <FieldError message={visibleErrors.otherDays} />
      <StartTimeRow
        ref={(element) => registerField('start', element)}
        workouts={workouts}
        originalStart={initialForm.start}
        now={now}
        updateForm={updateForm}
      />
      <FieldError message={visibleErrors.start} />
      {!otherDays && !visibleErrors.start && !isDateInWeek(today, weekStartDate) && (
        <AppText variant="caption" color="textMuted">
          This counts towards the week of {formatWeekRange(weekStartDate, today)}.
        </AppText>
      )}
    </SectionCard>
  );
}
