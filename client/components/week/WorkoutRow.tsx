import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getActivityIconName } from '@/components/activity/activityIcons';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { ListRow } from '@/components/ui/ListRow';
import { TagChip } from '@/components/ui/TagChip';
import { OverlapChip } from '@/components/workout/OverlapChip';
import { getActivity } from '@/domain/activity/activities';
import { formatShortWeekday, formatTime } from '@/domain/calendar/dateFormats';
import { formatDecimal, formatMetHours } from '@/domain/scoring/rounding';
import type { Workout } from '@/domain/workout/workout';
import { NOT_COUNTED_LABEL, OVERLAP_LABEL, SOURCE_LABELS } from '@/domain/workout/workoutLabels';

/** The workout's fields are separate props, so that a reloaded but equal row skips its render. */
interface WorkoutRowProps extends Workout {
  today: string;
  isOverlapping: boolean;
  isExcluded: boolean;
}

export const WorkoutRow = memo(function WorkoutRow({
  today,
  isOverlapping,
  isExcluded,
  ...workout
}: WorkoutRowProps): ReactNode {
  const navigation = useNavigation();
  const title = getActivity(workout.activityType).label;
  const day = workout.localDate === today ? 'Today' : formatShortWeekday(workout.start);
  const subtitle = `${day} ${formatTime(workout.start)} · ${formatDecimal(workout.durationMin, 0)}\u00A0min`;
  const metHours = formatMetHours(workout.metHours);
  const source = SOURCE_LABELS[workout.source];
  const isImported = workout.source === 'health';
  // The app's name is often all that distinguishes two recordings of one workout.
  const sourceName = isOverlapping ? workout.sourceName : null;
  const labelParts = [
    title,
    subtitle,
    `${metHours} MET-hours`,
    source,
    sourceName,
    isOverlapping && OVERLAP_LABEL,
    isExcluded && NOT_COUNTED_LABEL,
  ];
  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      icon={getActivityIconName(workout.activityType)}
      title={title}
      subtitle={subtitle}
      value={
        <AppText
          variant="monoValue"
          color={isExcluded ? 'textMuted' : 'text'}
          style={isExcluded && styles.excludedValue}
        >
          {metHours}
        </AppText>
      }
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
    >
      {(isImported || isOverlapping) && (
        <Row wrap gap="xs">
          <TagChip label={sourceName || source} icon={isImported ? 'watch' : 'pencil-outline'} />
          {isOverlapping && <OverlapChip />}
          {isExcluded && <TagChip label={NOT_COUNTED_LABEL} color="text" />}
        </Row>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({ excludedValue: { textDecorationLine: 'line-through' } });
