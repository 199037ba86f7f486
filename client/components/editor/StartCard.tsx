import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { SectionCard } from '@/components/ui/SectionCard';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { getDeviceDate } from '@/domain/calendar/dates';
import { getWeekStartDate, isDateInWeek } from '@/domain/calendar/weeks';
import { toggleDate } from '@/domain/workout/workoutStart';
import { useProfile } from '@/store/selectors';
import type { EditorSetup } from '@/usecases/workout/loadEditorSetup';

import { DayChips } from './DayChips';
import { StartDateChips } from './StartDateChips';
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
  controller,
  loggedDates,
  now,
}: StartCardProps): ReactNode {
  const { weekStart } = useProfile();
  const weekStartDate = getWeekStartDate(workout.localDate, weekStart);
  const today = getDeviceDate(now);

  function toggleDay(date: string): void {
    updateForm((form) => ({
      ...form,
      otherDays: form.otherDays && toggleDate(form.otherDays, date),
    }));
    controller.setErrorVisible('otherDays', false);
  }

  return (
    <SectionCard title="When">
      <StartDateChips
        initialForm={initialForm}
        selectedDate={otherDays ? null : workout.localDate}
        isStartValid={!visibleErrors.start}
        hasOtherDaysChip={!originalWorkout && !replacedRecord}
        now={now}
        updateForm={updateForm}
        controller={controller}
      />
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
        ref={(element) => controller.registerField('start', element)}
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
