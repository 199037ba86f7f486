import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { EnergyWarningNotice } from '@/components/workout/EnergyWarningNotice';
import { useWorkoutActions } from '@/components/workout/useWorkoutActions';
import { createEditForm } from '@/domain/workout/workoutForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/useReportedAction';
import type { WorkoutDetail } from '@/usecases/workout/loadWorkoutDetail';

export function DetailNotices({ workout }: WorkoutDetail): ReactNode {
  const { saveWithUndo } = useWorkoutActions();
  const overrideAction = useAsyncAction('saveWorkout', (metOverride: string) =>
    saveWithUndo({
      workoutId: workout.id,
      form: { ...createEditForm(workout), metOverride },
      draftId: null,
    }),
  );
  return (
    <>
      <EnergyWarningNotice workout={workout} onOverride={overrideAction.runAction} />
      {overrideAction.hasFailed && <InlineNotice tone="error" message={SAVE_FAILURE_MESSAGE} />}
    </>
  );
}
