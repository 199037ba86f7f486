import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineNotice } from '@/components/ui/InlineNotice';
import type { Workout } from '@/domain/workout/workout';
import { formatWorkoutName } from '@/domain/workout/workoutName';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext } from '@/store/selectors';
import { deleteWorkouts } from '@/usecases/workout/deleteWorkouts';
import { loadWorkoutDetail, type WorkoutDetail } from '@/usecases/workout/loadWorkoutDetail';

import { useUndoMessage } from './useUndoMessage';

interface WorkoutDeletion {
  /** Asks first when a duplicate would count in the workout's place. */
  requestDeletion: (workoutId: string) => void;
  /** The question and the error message. */
  deletionFeedback: ReactNode;
}

/** `onDeleted` runs when the screen's own workout has been deleted. */
export function useWorkoutDeletion(
  screenWorkoutId: string,
  onDeleted: () => void,
): WorkoutDeletion {
  const context = useAppContext();
  const offerUndo = useUndoMessage(screenWorkoutId);
  const [pendingDetail, setPendingDetail] = useState<WorkoutDetail | null>(null);

  const deletion = useAsyncAction(
    'deleteWorkouts',
    async (workout: Workout, duplicates: Workout[]) => {
      setPendingDetail(null);
      const changes = await deleteWorkouts(
        context,
        [workout, ...duplicates].map(({ id }) => id),
      );
      offerUndo(`Deleted ${formatWorkoutName(workout)}.`, changes);
      if (workout.id === screenWorkoutId) onDeleted();
    },
  );
  const request = useAsyncAction('loadWorkoutDetail', async (workoutId: string) => {
    const detail = await loadWorkoutDetail(context, workoutId);
    if (detail?.duplicates.length) setPendingDetail(detail);
    else if (detail) await deletion.runAction(detail.workout, []);
    else if (workoutId === screenWorkoutId) onDeleted();
  });

  return {
    requestDeletion: request.runAction,
    deletionFeedback: (
      <>
        {(request.hasFailed || deletion.hasFailed) && (
          <InlineNotice
            tone="error"
            message="This workout could not be deleted. Please try again."
          />
        )}
        {pendingDetail && (
          <ConfirmDialog
            isDestructive
            title="Delete every recording?"
            message={`There are ${pendingDetail.duplicates.length + 1} recordings of this workout. If you delete only this one, another will count in its place.`}
            confirmLabel="Delete only this one"
            onConfirm={() => deletion.runAction(pendingDetail.workout, [])}
            onCancel={() => setPendingDetail(null)}
          >
            <ActionButton
              variant="danger"
              label={pendingDetail.duplicates.length === 1 ? 'Delete both' : 'Delete them all'}
              onPress={() => deletion.runAction(pendingDetail.workout, pendingDetail.duplicates)}
            />
          </ConfirmDialog>
        )}
      </>
    ),
  };
}
