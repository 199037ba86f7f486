import { useCallback, type ReactNode } from 'react';

import { CalculationSteps } from '@/components/calculation/CalculationSteps';
import { DetailActions } from '@/components/detail/DetailActions';
import { DetailNotices } from '@/components/detail/DetailNotices';
import { IntensityCard } from '@/components/detail/IntensityCard';
import { RecordedValuesCard } from '@/components/detail/RecordedValuesCard';
import { SummaryCard } from '@/components/detail/SummaryCard';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { DeleteWorkoutButton } from '@/components/workout/DeleteWorkoutButton';
import type { RootScreenProps } from '@/navigation/routes';
import { useStorageQuery } from '@/store/useStorageQuery';
import type { AppContext } from '@/usecases/appContext';
import { loadWorkoutDetail } from '@/usecases/workout/loadWorkoutDetail';

export function WorkoutDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutDetail'>): ReactNode {
  const { workoutId } = route.params;
  const state = useStorageQuery(
    useCallback((context: AppContext) => loadWorkoutDetail(context, workoutId), [workoutId]),
  );
  const header = <ScreenHeader title="Workout" onBack={navigation.goBack} />;

  if (state.status !== 'ready' || !state.data) {
    return (
      <ScreenLayout header={header}>
        {state.status === 'ready' ? (
          <InlineNotice
            message="This workout has been removed."
            actions={[{ label: 'Go back', onPress: navigation.goBack }]}
          />
        ) : (
          <PendingContent state={state} />
        )}
      </ScreenLayout>
    );
  }

  const { workout } = state.data;
  return (
    <ScreenLayout header={header}>
      <SummaryCard workout={workout} />
      {/* Not a footer: the second tap of a double tap there would press the editor's Save. */}
      <DetailActions workout={workout} />
      <DetailNotices {...state.data} />
      <RecordedValuesCard workout={workout} />
      <SectionCard title="How it is worked out" gap="md">
        <CalculationSteps input={workout} />
        <TextButton
          label="Why this number?"
          onPress={() => navigation.navigate('Calculation', { input: workout })}
        />
      </SectionCard>
      <IntensityCard workout={workout} />
      <DeleteWorkoutButton workoutId={workoutId} onDeleted={navigation.goBack} />
    </ScreenLayout>
  );
}
