import { useCallback, type ReactNode } from 'react';

import { CalculationCard } from '@/components/detail/CalculationCard';
import { CountingNotices } from '@/components/detail/CountingNotices';
import { DetailActions } from '@/components/detail/DetailActions';
import { IntensityCard } from '@/components/detail/IntensityCard';
import { OverlapNotice } from '@/components/detail/OverlapNotice';
import { RecordedValuesCard } from '@/components/detail/RecordedValuesCard';
import { SummaryCard } from '@/components/detail/SummaryCard';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { DeleteWorkoutButton } from '@/components/workout/DeleteWorkoutButton';
import { EnergyWarningNotice } from '@/components/workout/EnergyWarningNotice';
import { useWorkoutChoices } from '@/components/workout/useWorkoutChoices';
import { useSnackbarMessage } from '@/hooks/useSnackbar';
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
  const hidesSnackbar = useSnackbarMessage()?.workoutIds?.includes(workoutId) === false;
  const { chooseEnergy } = useWorkoutChoices();
  const header = <ScreenHeader title="Workout" onBack={navigation.goBack} />;

  if (state.status !== 'ready' || !state.data) {
    return (
      <ScreenLayout header={header} hidesSnackbar={hidesSnackbar}>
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

  const { workout, exclusion, duplicates, overlappingWorkout } = state.data;
  return (
    <ScreenLayout header={header} hidesSnackbar={hidesSnackbar}>
      <SummaryCard workout={workout} isCounted={!exclusion} />
      <CountingNotices {...state.data} />
      <DetailActions workout={workout} />
      <EnergyWarningNotice workout={workout} onChoose={(choice) => chooseEnergy(workout, choice)} />
      {overlappingWorkout && (
        <OverlapNotice
          workout={workout}
          overlappingWorkout={overlappingWorkout}
          onDeleted={navigation.goBack}
        />
      )}
      <RecordedValuesCard workout={workout} />
      <CalculationCard workout={workout} />
      <IntensityCard workout={workout} duplicates={duplicates} />
      <DeleteWorkoutButton workoutId={workoutId} onDeleted={navigation.goBack} />
    </ScreenLayout>
  );
}
