import type { ReactNode } from 'react';

import { useQuestionActions } from '@/components/question/useQuestionActions';
import { InlineNotice, type NoticeAction } from '@/components/ui/InlineNotice';
import { useWorkoutChoices } from '@/components/workout/useWorkoutChoices';
import { needsAnswer } from '@/domain/scoring/counting';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatExclusion, formatWorkoutWithSource } from '@/domain/workout/exclusionText';
import type { WorkoutDetail } from '@/usecases/workout/loadWorkoutDetail';

/** Explains which recordings count, and offers the opposite choice. */
export function CountingNotices({ workout, exclusion, duplicates }: WorkoutDetail): ReactNode {
  const { chooseCount } = useWorkoutChoices(workout.id);
  const questionActions = useQuestionActions({ kind: 'workout', id: workout.id, record: workout });

  function getExclusionActions(): NoticeAction[] {
    if (needsAnswer(workout)) return questionActions;
    const preferWorkout = (): void => chooseCount(workout, 'prefer');
    if (exclusion?.reason !== 'duplicate') return [{ label: 'Count it', onPress: preferWorkout }];
    return [
      { label: 'Count this one instead', onPress: preferWorkout },
      { label: 'Count both', onPress: () => chooseCount(workout, 'include') },
    ];
  }

  if (exclusion) {
    return (
      <InlineNotice
        tone="warning"
        message={formatExclusion(workout, exclusion)}
        actions={getExclusionActions()}
      />
    );
  }
  return (
    <>
      {workout.recordFault && (
        <InlineNotice
          message={`${formatExclusion(workout, { reason: workout.recordFault })} You chose to count it.`}
          actions={[{ label: 'Leave it out', onPress: () => chooseCount(workout, 'exclude') }]}
        />
      )}
      {duplicates.map((duplicate) => (
        <InlineNotice
          key={duplicate.id}
          message={`Another recording, ${formatWorkoutWithSource(duplicate)}, covers the same time, so its ${formatMetHours(duplicate.metHours)} MET-hours are not counted.`}
          actions={[
            { label: 'Count that one instead', onPress: () => chooseCount(duplicate, 'prefer') },
          ]}
        />
      ))}
    </>
  );
}
