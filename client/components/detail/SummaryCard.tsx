import type { ReactNode } from 'react';

import { getActivityIconName } from '@/components/activity/activityIcons';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { IconBadge } from '@/components/ui/IconBadge';
import { SectionCard } from '@/components/ui/SectionCard';
import { TagChip } from '@/components/ui/TagChip';
import { formatWorkoutStart, METHOD_LABELS } from '@/components/workout/workoutText';
import { getActivity } from '@/domain/activity/activities';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { Workout } from '@/domain/workout/workout';
import { HIGH_INTENSITY_LABEL } from '@/domain/workout/workoutLabels';
import { useIsLargeText } from '@/hooks/useAppearance';
import { useToday } from '@/store/selectors';

export function SummaryCard({ workout }: { workout: Workout }): ReactNode {
  const today = useToday();
  const isLargeText = useIsLargeText();
  return (
    <SectionCard isTinted>
      <Row gap="md">
        {!isLargeText && <IconBadge name={getActivityIconName(workout.activityType)} />}
        <Column grow gap="none">
          <AppText variant="heading" headingLevel={2}>
            {getActivity(workout.activityType).label}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatWorkoutStart(workout, today)}
          </AppText>
        </Column>
      </Row>
      <AppText variant="figureLarge">
        {formatMetHours(workout.metHours)}
        <AppText color="textMuted"> MET-hours</AppText>
      </AppText>
      <Row wrap gap="xs">
        <TagChip label={METHOD_LABELS[workout.metMethod]} />
        {workout.highIntensity && (
          <TagChip label={HIGH_INTENSITY_LABEL} icon="lightning-bolt" color="accentText" />
        )}
      </Row>
    </SectionCard>
  );
}
