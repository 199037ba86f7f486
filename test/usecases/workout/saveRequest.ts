import { loadEditorSetup } from '@/usecases/workout/loadEditorSetup';

/** Opens an editor with `routeParams` and returns its request after `formChanges`. */
export async function createSaveRequest(context, formChanges, routeParams = {}) {
  const { workoutId, initialForm, draftSelection } = await loadEditorSetup(context, routeParams);
  return {
    workoutId,
    form: { ...initialForm, ...formChanges },
    draftId: draftSelection?.draftId ?? null,
  };
}
