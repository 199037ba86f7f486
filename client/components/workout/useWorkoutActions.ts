import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useAppContext, useToday } from '@/store/selectors';
import { saveWorkout, type SaveRequest, type SaveResult } from '@/usecases/workout/saveWorkout';

import { useUndoMessage } from './useUndoMessage';
import { formatSaveMessage } from './workoutText';

interface WorkoutActions {
  saveWithUndo: (request: SaveRequest) => Promise<SaveResult>;
}

/** Each action rejects if its write fails. */
export function useWorkoutActions(): WorkoutActions {
  const context = useAppContext();
  const today = useToday();
  const offerUndo = useUndoMessage();
  return {
    async saveWithUndo(request) {
      const result = await saveWorkout(context, request);
      void impactAsync(ImpactFeedbackStyle.Light);
      offerUndo(formatSaveMessage(result, today), [result]);
      return result;
    },
  };
}
