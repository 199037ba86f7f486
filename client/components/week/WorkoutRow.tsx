import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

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
import { OVERLAP_LABEL, SOURCE_LABELS } from '@/domain/workout/workoutLabels';

/** The workout's fields are separate props, so that a reloaded but equal row skips its render. */
interface WorkoutRowProps extends Workout {
  today: string;
  isOverlapping: boolean;
}

export const WorkoutRow = memo(function WorkoutRow({
  today,
  isOverlapping,
  ...workout
}: WorkoutRowProps): ReactNode {
  const navigation = useNavigation();
  const title = getActivity(workout.activityType).label;
  const day = workout.localDate === today ? 'Today' : formatShortWeekday(workout.start);
  const subtitle = `${day} ${formatTime(workout.start)} · ${formatDecimal(workout.durationMin, 0)}\u00A0min`;
  const metHours = formatMetHours(workout.metHours);
  const source = SOURCE_LABELS[workout.source];
  const isImported = workout.source === 'health';
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}, ${metHours} MET-hours, ${source}${isOverlapping ? `, ${OVERLAP_LABEL}` : ''}`}
      icon={getActivityIconName(workout.activityType)}
      title={title}
      subtitle={subtitle}
      value={<AppText variant="monoValue">{metHours}</AppText>}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
    >
      {(isImported || isOverlapping) && (
        <Row wrap gap="xs">
          <TagChip label={source} icon={isImported ? 'watch' : 'pencil-outline'} />
          {isOverlapping && <OverlapChip />}
        </Row>
      )}
    </ListRow>
  );
});
