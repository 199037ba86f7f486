import { StackActions, useNavigation } from '@react-navigation/native';

import type { WorkoutEntry } from '@/domain/workout/workoutSavePlan';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useSetSnackbar } from '@/hooks/useSnackbar';
import type { RootParams } from '@/navigation/routes';
import { useAppContext, useToday } from '@/store/selectors';
import { saveClosedEntry } from '@/usecases/workout/workoutDrafts';

import { formatDiscardMessage } from './editorText';

/** Returns a function that reports a discarded entry, with an Undo that reopens its editor. */
export function useDiscardMessage(): (entry: WorkoutEntry) => void {
  const context = useAppContext();
  const today = useToday();
  const navigation = useNavigation();
  const setSnackbar = useSetSnackbar();
  const reopenEditor = useReportedAction('saveClosedEntry', async (entry: WorkoutEntry) => {
    const { workoutId, originalWorkout } = entry;
    const draftId = await saveClosedEntry(context, entry);
    const params: RootParams['WorkoutEditor'] = originalWorkout ? { workoutId } : { draftId };
    navigation.dispatch(StackActions.push('WorkoutEditor', params));
  });
  return (entry) =>
    setSnackbar({
      text: formatDiscardMessage(entry.form, entry.originalWorkout !== null, today),
      workoutIds: [entry.workoutId],
      action: { label: 'Undo', onPress: () => reopenEditor(entry) },
    });
}
