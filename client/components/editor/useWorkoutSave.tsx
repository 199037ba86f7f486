import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useUndoMessage } from '@/components/workout/useUndoMessage';
import { formatDate, formatWeekday } from '@/domain/calendar/dateFormats';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import { getFormDate, type WorkoutForm } from '@/domain/workout/workoutForm';
import type { SavePlan } from '@/domain/workout/workoutSavePlan';
import {
  findDateToConfirm,
  UNCONFIRMED_START_AGE_WEEKS,
} from '@/domain/workout/workoutStartLimits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext, useAppState, useProfile } from '@/store/selectors';
import { saveWorkout } from '@/usecases/workout/saveWorkout';

import { formatSaveMessage } from './editorText';
import type { WorkoutFormState } from './useWorkoutForm';

interface WorkoutSave {
  /** Saves the form, after a question if `preview` has an old date. `preview` must be valid. */
  requestSave: (preview: SavePlan) => void;
  hasSaveFailed: boolean;
  oldDateDialog: ReactNode;
}

export function useWorkoutSave(
  { request, keepDraft }: WorkoutFormState,
  initialForm: WorkoutForm,
  today: string,
  onSaved: (weekStartDate: string) => void,
): WorkoutSave {
  const context = useAppContext();
  const { weekStart } = useProfile();
  const waitForSnapshot = useAppState((state) => state.waitForSnapshot);
  const offerUndo = useUndoMessage();
  const [dateToConfirm, setDateToConfirm] = useState<string>();
  // Save can be pressed again before the editor has closed.
  const isSavedRef = useRef(false);

  const saveAction = useAsyncAction('saveWorkout', async () => {
    const { plan, changes } = await saveWorkout(context, request).catch((error: unknown) => {
      keepDraft();
      throw error;
    });
    isSavedRef.current = true;
    void impactAsync(ImpactFeedbackStyle.Light);
    // Home would otherwise appear with the previous total.
    await waitForSnapshot();
    offerUndo(formatSaveMessage(plan, today), changes);
    onSaved(getWeekStartDate((plan.workouts.at(-1) ?? plan.workout).start, weekStart));
  });

  function requestSave({ workouts }: SavePlan): void {
    if (isSavedRef.current) return;
    const date = findDateToConfirm(
      workouts.map(({ localDate }) => localDate),
      getWeekStartDate(getFormDate(initialForm), weekStart),
      today,
    );
    if (date) setDateToConfirm(date);
    else void saveAction.runAction();
  }

  const oldDateDialog = dateToConfirm !== undefined && (
    <ConfirmDialog
      title="Is this the right date?"
      message={`${formatWeekday(dateToConfirm)} ${formatDate(dateToConfirm)} is more than ${UNCONFIRMED_START_AGE_WEEKS} weeks ago.`}
      confirmLabel="Yes, save it"
      cancelLabel="No, go back"
      onConfirm={() => {
        setDateToConfirm(undefined);
        void saveAction.runAction();
      }}
      onCancel={() => setDateToConfirm(undefined)}
    />
  );
  return { requestSave, hasSaveFailed: saveAction.hasFailed, oldDateDialog };
}
