import { useState, type ReactNode, type Ref } from 'react';
import { Keyboard, type View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { formatWorkoutStart } from '@/components/workout/workoutText';
import { formatTime } from '@/domain/calendar/dateFormats';
import { getDeviceDate, parseDeviceTime } from '@/domain/calendar/dates';
import type { Workout } from '@/domain/workout/workout';
import { createExactStart, getWallClockTime } from '@/domain/workout/workoutStart';
import { getEarliestStartDate } from '@/domain/workout/workoutStartLimits';
import { useAppContext } from '@/store/selectors';

import { StartDialogFrame } from './StartDialogFrame';
import type { UpdateForm } from './types';

/** Gives "Today at 18:10" or "5 days at 11:30". */
function formatStarts(workouts: readonly Workout[], today: string): string {
  const [firstWorkout] = workouts;
  if (!firstWorkout) return 'Another date';
  if (workouts.length === 1) return formatWorkoutStart(firstWorkout, today);
  const times = [...new Set(workouts.map(({ start }) => formatTime(start)))];
  return `${workouts.length} days at ${times.length > 2 ? 'various times' : times.join(' and ')}`;
}

interface StartTimeRowProps {
  ref: Ref<View>;
  /** The workouts that a save would store. */
  workouts: readonly Workout[];
  originalStart: string | null;
  now: Date;
  updateForm: UpdateForm;
}

/** Opens the system picker. For several days it asks only for their common time. */
export function StartTimeRow({
  ref,
  workouts,
  originalStart,
  now,
  updateForm,
}: StartTimeRowProps): ReactNode {
  const { dateTimePicker, diagnostics } = useAppContext().services;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getDeviceDate(now);
  const hasSeveralDays = workouts.length > 1;
  const title = formatStarts(workouts, today);
  const subtitle = hasSeveralDays ? 'Change the time' : 'Change date and time';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectTime(time: Date): void {
    setIsPickerOpen(false);
    updateForm((form) => ({
      ...form,
      start: createExactStart(time, originalStart),
      otherDays: hasSeveralDays ? form.otherDays : null,
    }));
  }

  return (
    <>
      <ListRow
        ref={ref}
        icon="calendar-clock"
        title={title}
        subtitle={subtitle}
        aria-label={`${title}. ${subtitle}`}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <dateTimePicker.Dialog
          Frame={StartDialogFrame}
          initialValue={workouts[0] ? getWallClockTime(workouts[0].start) : now}
          dateRange={
            hasSeveralDays
              ? null
              : {
                  minimumDate: parseDeviceTime(`${getEarliestStartDate(today)}T00:00`),
                  maximumDate: now,
                }
          }
          onConfirm={selectTime}
          onCancel={() => setIsPickerOpen(false)}
          onError={(error) =>
            diagnostics.recordEvent({ operation: 'openDatePicker', trigger: 'user', error })
          }
        />
      )}
    </>
  );
}
