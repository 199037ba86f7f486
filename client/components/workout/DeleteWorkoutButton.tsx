import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useWorkoutActions } from './useWorkoutActions';

interface DeleteWorkoutButtonProps {
  workoutId: string;
  onDeleted: () => void;
}

export function DeleteWorkoutButton({ workoutId, onDeleted }: DeleteWorkoutButtonProps): ReactNode {
  const { deleteWithUndo } = useWorkoutActions();
  const deletion = useAsyncAction('deleteWorkout', () => deleteWithUndo(workoutId).then(onDeleted));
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
