import { StackActions, useNavigation } from '@react-navigation/native';

import { useReportedAction } from '@/hooks/useReportedAction';
import { useSetSnackbar } from '@/hooks/useSnackbar';
import type { RootParams } from '@/navigation/routes';
import { useAppContext, useToday } from '@/store/selectors';
import type { SaveRequest } from '@/usecases/workout/saveWorkout';
import { saveDraft } from '@/usecases/workout/workoutDrafts';

import { formatDiscardMessage } from './editorText';

/** Returns a function that reports a discarded entry, with an Undo that reopens its editor. */
export function useDiscardMessage(): (request: SaveRequest) => void {
  const context = useAppContext();
  const today = useToday();
  const navigation = useNavigation();
  const setSnackbar = useSetSnackbar();
  const reopenEditor = useReportedAction('saveDraft', async (request: SaveRequest) => {
    const { workoutId, originalWorkout, draftId } = request;
    const params: RootParams['WorkoutEditor'] = originalWorkout ? { workoutId } : { draftId };
    await saveDraft(context, request);
    navigation.dispatch(StackActions.push('WorkoutEditor', params));
  });
  return (request) =>
    setSnackbar({
      text: formatDiscardMessage(request.form, request.originalWorkout !== null, today),
      workoutIds: [request.workoutId],
      action: { label: 'Undo', onPress: () => reopenEditor(request) },
    });
}
