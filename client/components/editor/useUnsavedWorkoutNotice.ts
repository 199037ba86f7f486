import { useNavigation } from '@react-navigation/native';

import type { HomeNotice } from '@/components/home/types';
import type { WorkoutDraft } from '@/domain/workout/workoutDraft';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useSetSnackbar } from '@/hooks/useSnackbar';
import { useAppContext, useToday } from '@/store/selectors';
import { useStorageQuery } from '@/store/useStorageQuery';
import { discardDraft, loadUnsavedWorkouts, restoreDraft } from '@/usecases/workout/workoutDrafts';

import { formatDiscardMessage, formatDraftSummary } from './editorText';

/** Describes the newest draft of a new workout. An older one follows once that is resolved. */
export function useUnsavedWorkoutNotice(): HomeNotice | null {
  const context = useAppContext();
  const today = useToday();
  const navigation = useNavigation();
  const setSnackbar = useSetSnackbar();
  const state = useStorageQuery(loadUnsavedWorkouts);
  const undoDiscard = useReportedAction('restoreDraft', (draft: WorkoutDraft) =>
    restoreDraft(context, draft),
  );
  const discardWithUndo = useReportedAction('discardDraft', async (draft: WorkoutDraft) => {
    await discardDraft(context, draft.id);
    setSnackbar({
      text: formatDiscardMessage(draft.form, false, today),
      workoutIds: [],
      action: { label: 'Undo', onPress: () => undoDiscard(draft) },
    });
  });

  const [draft] = state.status === 'ready' ? state.data : [];
  if (!draft) return null;
  return {
    title: 'Unsaved workout',
    icon: 'pencil-outline',
    message: formatDraftSummary(draft.form, today),
    actions: [
      {
        label: 'Finish it',
        onPress: () => navigation.navigate('WorkoutEditor', { draftId: draft.id }),
      },
      { label: 'Discard it', onPress: () => discardWithUndo(draft) },
    ],
  };
}
