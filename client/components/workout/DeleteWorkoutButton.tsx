import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext } from '@/store/selectors';
import { deleteWorkouts } from '@/usecases/workout/deleteWorkouts';

import { useUndoMessage } from './useUndoMessage';

interface DeleteWorkoutButtonProps {
  workoutId: string;
  onDeleted: () => void;
}

export function DeleteWorkoutButton({ workoutId, onDeleted }: DeleteWorkoutButtonProps): ReactNode {
  const context = useAppContext();
  const offerUndo = useUndoMessage();
  const deletion = useAsyncAction('deleteWorkout', async () => {
    offerUndo('Workout deleted.', await deleteWorkouts(context, [workoutId]));
    onDeleted();
  });
  return (
    <>
      {deletion.hasFailed && (
        <InlineNotice tone="error" message="This workout could not be deleted. Please try again." />
      )}
      <ActionButton
        variant="danger"
        icon="trash-can-outline"
        label="Delete workout"
        onPress={deletion.runAction}
      />
    </>
  );
}
