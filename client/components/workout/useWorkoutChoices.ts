import type { CountChoice, EnergyChoice, Workout } from '@/domain/workout/workout';
import { formatWorkoutName } from '@/domain/workout/workoutName';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext } from '@/store/selectors';
import { setCountChoice, setEnergyChoice } from '@/usecases/workout/workoutChoices';

import { useUndoMessage } from './useUndoMessage';

interface WorkoutChoices {
  chooseCount: (workout: Workout, choice: CountChoice | null) => void;
  chooseEnergy: (workout: Workout, choice: EnergyChoice) => void;
}

const COUNT_OUTCOMES: Record<CountChoice, string> = {
  prefer: 'now counts',
  include: 'now counts as well',
  exclude: 'is left out',
};

export function formatCountMessage(
  workout: Pick<Workout, 'activityType' | 'start'>,
  choice: CountChoice | null,
): string {
  return `${formatWorkoutName(workout)} ${choice ? COUNT_OUTCOMES[choice] : 'now counts once'}.`;
}

/** Each choice is stored at once, and can be undone. */
export function useWorkoutChoices(screenWorkoutId?: string): WorkoutChoices {
  const context = useAppContext();
  const offerUndo = useUndoMessage(screenWorkoutId);
  const chooseCount = useReportedAction(
    'setCountChoice',
    async (workout: Workout, choice: CountChoice | null) =>
      offerUndo(
        formatCountMessage(workout, choice),
        await setCountChoice(context, workout.id, choice),
      ),
  );
  const chooseEnergy = useReportedAction(
    'setEnergyChoice',
    async (workout: Workout, choice: EnergyChoice) =>
      offerUndo(
        `${formatWorkoutName(workout)} now uses ${choice === 'use' ? 'its calories' : 'the activity table'}.`,
        await setEnergyChoice(context, workout.id, choice),
      ),
  );
  return { chooseCount, chooseEnergy };
}
