import { useSetSnackbar } from '@/hooks/useSnackbar';
import { useAppContext } from '@/store/selectors';
import { undoChanges } from '@/usecases/workout/undoChanges';
import type { UndoableChange } from '@/usecases/workout/writeUserEdit';

/**
 * Returns a function that displays `text` with an Undo, which outlives the calling screen.
 * `screenWorkoutId` is the workout of that screen, when `changes` can omit it.
 */
export function useUndoMessage(
  screenWorkoutId?: string,
): (text: string, changes: readonly UndoableChange[]) => void {
  const context = useAppContext();
  const setSnackbar = useSetSnackbar();
  return (text, changes) => {
    const workoutIds = changes.flatMap((change) => ('workoutId' in change ? change.workoutId : []));
    if (screenWorkoutId) workoutIds.push(screenWorkoutId);
    function reportFailure(error: unknown): void {
      context.services.diagnostics.recordEvent({
        operation: 'undoChanges',
        trigger: 'user',
        error,
      });
      setSnackbar({
        text: 'That could not be undone.',
        workoutIds,
        action: { label: 'Try again', onPress: requestUndo },
      });
    }
    function requestUndo(): void {
      undoChanges(context, changes).then(
        () => setSnackbar({ text: 'Undone.', workoutIds }),
        reportFailure,
      );
    }
    setSnackbar({ text, workoutIds, action: { label: 'Undo', onPress: requestUndo } });
  };
}
