import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Row } from '@/components/ui/FlexLayout';
import type { Workout } from '@/domain/workout/workout';
import { getRepeatDuration } from '@/domain/workout/workoutSuggestions';

export function DetailActions({ workout }: { workout: Workout }): ReactNode {
  const navigation = useNavigation();
  const prefill = { activityType: workout.activityType, durationMin: getRepeatDuration(workout) };
  return (
    <Row wrap>
      <ActionButton
        variant="secondary"
        icon="pencil-outline"
        label="Edit"
        style={styles.action}
        onPress={() => navigation.navigate('WorkoutEditor', { workoutId: workout.id })}
      />
      <ActionButton
        icon="repeat"
        label="Log again"
        style={styles.action}
        onPress={() => navigation.navigate('WorkoutEditor', { prefill })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
