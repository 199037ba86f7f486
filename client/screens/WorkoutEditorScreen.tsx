import type { ReactNode } from 'react';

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
  const { workoutId, prefill } = route.params;
  const state = useEditorSetup(workoutId, prefill);
  // The read ends within the opening transition; a placeholder would only flash and delay the form.
  if (state.status === 'loading') return null;
  const header = (
    <ScreenHeader title={workoutId ? 'Edit workout' : 'Add workout'} onClose={navigation.goBack} />
  );
  return state.status === 'ready' ? (
    <WorkoutEditor
      key={state.data.workoutId}
      setup={state.data}
      header={header}
      navigation={navigation}
    />
  ) : (
    <ScreenLayout hidesSnackbar header={header}>
      <PendingContent state={state} />
    </ScreenLayout>
  );
}
