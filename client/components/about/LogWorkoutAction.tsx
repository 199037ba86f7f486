import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import type { WorkoutPrefill } from '@/domain/workout/workoutForm';

/** True when an editor is open below the current route. */
function useIsAboveEditor(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const routeIndex = routes.findIndex((route) => route.key === key);
    return routes.slice(0, routeIndex).some(({ name }) => name === 'WorkoutEditor');
  });
}

/**
 * Opens the editor with `prefill`, which is null for invalid input. Above an open editor it returns
 * to that editor instead, so that its unsaved workout is not logged twice.
 */
export function LogWorkoutAction({ prefill }: { prefill: WorkoutPrefill | null }): ReactNode {
  const navigation = useNavigation();
  const isAboveEditor = useIsAboveEditor();
  return (
    <>
      {isAboveEditor ? (
        <ActionButton
          variant="secondary"
          icon="arrow-left"
          label="Back to your workout"
          onPress={() =>
            navigation.dispatch(StackActions.popTo('WorkoutEditor', {}, { merge: true }))
          }
        />
      ) : (
        <ActionButton
          variant="secondary"
          icon="plus"
          label="Log this workout"
          disabled={!prefill}
          onPress={() => prefill && navigation.navigate('WorkoutEditor', { prefill })}
        />
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {isAboveEditor
          ? 'You have a workout open. Finish it before you log another.'
          : 'Trying numbers here saves nothing.'}
      </AppText>
    </>
  );
}
