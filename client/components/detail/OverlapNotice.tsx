import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useWorkoutChoices } from '@/components/workout/useWorkoutChoices';
import { useWorkoutDeletion } from '@/components/workout/useWorkoutDeletion';
import { formatOverlapMessage } from '@/components/workout/workoutText';
import type { Workout } from '@/domain/workout/workout';

interface OverlapNoticeProps {
  workout: Workout;
  overlappingWorkout: Workout;
  onDeleted: () => void;
}

/** Offers to end the double counting of two workouts that overlap. */
export function OverlapNotice({
  workout,
  overlappingWorkout,
  onDeleted,
}: OverlapNoticeProps): ReactNode {
  const { requestDeletion, deletionFeedback } = useWorkoutDeletion(workout.id, onDeleted);
  const { chooseCount } = useWorkoutChoices(workout.id);
  const pair = [workout, overlappingWorkout];
  const includedImport =
    pair.every(({ source }) => source === 'health') &&
    pair.find(({ countChoice }) => countChoice === 'include');
  return (
    <>
      <InlineNotice
        tone="warning"
        message={formatOverlapMessage(overlappingWorkout)}
        actions={
          includedImport
            ? [{ label: 'Count only one', onPress: () => chooseCount(includedImport, null) }]
            : [
                { label: 'Remove this one', onPress: () => requestDeletion(workout.id) },
                {
                  label: 'Remove the other',
                  onPress: () => requestDeletion(overlappingWorkout.id),
                },
              ]
        }
      />
      {deletionFeedback}
    </>
  );
}
