import { useState, type ReactNode } from 'react';

import { WorkoutEditor } from '@/components/editor/WorkoutEditor';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import type { RootScreenProps } from '@/navigation/routes';
import { useEditorSetup } from '@/store/useEditorSetup';

export function WorkoutEditorScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutEditor'>): ReactNode {
  const [isAboveEditor] = useState(() =>
    navigation.getState().routes.some(({ name, key }) => name === route.name && key !== route.key),
  );
  const state = useEditorSetup({ ...route.params, isAboveEditor });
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
