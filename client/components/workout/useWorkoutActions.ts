import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useSetSnackbar } from '@/hooks/useSnackbar';
import { useAppContext, useToday } from '@/store/selectors';
import { deleteWorkout } from '@/usecases/workout/deleteWorkout';
import { saveWorkout, type SaveRequest, type SaveResult } from '@/usecases/workout/saveWorkout';
import { undoWorkoutChange, type WorkoutChange } from '@/usecases/workout/undoWorkoutChange';

import { formatSaveMessage } from './workoutText';

interface WorkoutActions {
  saveWithUndo: (request: SaveRequest) => Promise<SaveResult>;
  deleteWithUndo: (workoutId: string) => Promise<void>;
}

/** Each action rejects if its write fails. Its Undo outlives the screen that called it. */
export function useWorkoutActions(): WorkoutActions {
  const context = useAppContext();
  const today = useToday();
  const setSnackbar = useSetSnackbar();

  function offerUndo(text: string, change: WorkoutChange): void {
    function undoChange(): void {
      undoWorkoutChange(context, change).then(
        () => setSnackbar({ text: 'Undone.' }),
        () =>
          setSnackbar({
            text: 'That could not be undone.',
            action: { label: 'Try again', onPress: undoChange },
          }),
      );
    }
    setSnackbar({ text, action: { label: 'Undo', onPress: undoChange } });
  }

  return {
    async saveWithUndo(request) {
      const result = await saveWorkout(context, request);
      void impactAsync(ImpactFeedbackStyle.Light);
      offerUndo(formatSaveMessage(result, today), result);
      return result;
    },
    async deleteWithUndo(workoutId) {
      offerUndo('Workout deleted.', await deleteWorkout(context, workoutId));
    },
  };
}
