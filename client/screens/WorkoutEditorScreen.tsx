import { useEffect, useState, type ReactNode } from 'react';

import { WorkoutEditor } from '@/components/editor/WorkoutEditor';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import type { RootScreenProps } from '@/navigation/routes';
import { useEditorSetup } from '@/store/useEditorSetup';

/** A usual read ends sooner, while the screen is still sliding in. */
const LOADING_STATE_DELAY_MS = 150;

export function WorkoutEditorScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutEditor'>): ReactNode {
  const [isAboveEditor] = useState(() =>
    navigation.getState().routes.some(({ name, key }) => name === route.name && key !== route.key),
  );
  const state = useEditorSetup({ ...route.params, isAboveEditor });
  const [isLoadingSlow, setIsLoadingSlow] = useState(false);
  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (!isLoading) return;
    const timerId = setTimeout(() => setIsLoadingSlow(true), LOADING_STATE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [isLoading]);
  if (isLoading && !isLoadingSlow) return null;

  const title = route.params.workoutId ? 'Edit workout' : 'Add workout';
  const header = <ScreenHeader title={title} onClose={navigation.goBack} />;
  return state.status === 'ready' ? (
    <WorkoutEditor key={state.data.workoutId} setup={state.data} header={header} />
  ) : (
    <ScreenLayout hidesSnackbar header={header}>
      <PendingContent state={state} />
    </ScreenLayout>
  );
}
