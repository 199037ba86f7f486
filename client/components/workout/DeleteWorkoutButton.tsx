import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';

import { useWorkoutDeletion } from './useWorkoutDeletion';

interface DeleteWorkoutButtonProps {
  workoutId: string;
  onDeleted: () => void;
}

export function DeleteWorkoutButton({ workoutId, onDeleted }: DeleteWorkoutButtonProps): ReactNode {
  const { requestDeletion, deletionFeedback } = useWorkoutDeletion(workoutId, onDeleted);
  return (
    <>
      {deletionFeedback}
      <ActionButton
        variant="danger"
        icon="trash-can-outline"
        label="Delete workout"
        onPress={() => requestDeletion(workoutId)}
      />
    </>
  );
}
