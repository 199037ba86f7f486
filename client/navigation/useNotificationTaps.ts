import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '@/store/selectors';

import type { RootScreenProps } from './routes';

/** Opens the subject of a tapped notification. Removes no screen, so an open editor keeps its input. */
export function useNotificationTaps(): void {
  const navigation = useNavigation<RootScreenProps<'Tabs'>['navigation']>();
  const { notifier } = useAppContext().services;
  useEffect(
    () =>
      notifier.subscribeToTaps((workoutId) => {
        if (workoutId !== null) navigation.push('WorkoutDetail', { workoutId });
        else if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Home' });
      }),
    [navigation, notifier],
  );
}
