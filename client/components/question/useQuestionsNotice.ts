import { useNavigation } from '@react-navigation/native';

import type { HomeNotice } from '@/components/home/types';
import { formatCount } from '@/domain/plurals';
import { useStorageQuery } from '@/store/useStorageQuery';
import { loadRecordQuestions } from '@/usecases/workout/loadRecordQuestions';

export function useQuestionsNotice(): HomeNotice | null {
  const navigation = useNavigation();
  const state = useStorageQuery(loadRecordQuestions);
  if (state.status === 'loading' || (state.status === 'ready' && state.data.length === 0))
    return null;
  return {
    icon: 'help-circle-outline',
    // The list displays a failed read, with a retry.
    title:
      state.status === 'ready'
        ? `${formatCount(state.data.length, 'workout')} to check`
        : 'Workouts could not be checked',
    onPress: () => navigation.navigate('WorkoutQuestions'),
  };
}
