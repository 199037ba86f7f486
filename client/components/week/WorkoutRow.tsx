import type { ReactNode } from 'react';

import { getActivityIconName } from '@/components/activity/activityIcons';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { ListRow } from '@/components/ui/ListRow';
import { TagChip } from '@/components/ui/TagChip';
import { getActivity } from '@/domain/activities';
import { formatShortWeekday, formatTime } from '@/domain/dateFormats';
import { formatDecimal, formatMetHours } from '@/domain/rounding';
import type { Workout } from '@/domain/workout';

const SOURCE_LABELS: Record<Workout['source'], string> = { manual: 'By hand', health: 'Watch' };

interface WorkoutRowProps {
  workout: Workout;
  today: string;
  isOverlapping: boolean;
  onPress: () => void;
}

export function WorkoutRow({ workout, today, isOverlapping, onPress }: WorkoutRowProps): ReactNode {
  const title = getActivity(workout.activityType).label;
  const day = workout.localDate === today ? 'Today' : formatShortWeekday(workout.start);
  const subtitle = `${day} ${formatTime(workout.start)} · ${formatDecimal(workout.durationMin, 0)}\u00A0min`;
  const metHours = formatMetHours(workout.metHours);
  const source = SOURCE_LABELS[workout.source];
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}, ${metHours} MET-hours, ${source}${isOverlapping ? ', Overlap' : ''}`}
      icon={getActivityIconName(workout.activityType)}
      title={title}
      subtitle={subtitle}
      value={<AppText variant="monoValue">{metHours}</AppText>}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        <TagChip label={source} />
        {isOverlapping && <TagChip label="Overlap" icon="alert-outline" color="accentText" />}
      </Row>
    </ListRow>
  );
}
