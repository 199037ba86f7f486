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
import { HIGH_INTENSITY_LABEL, NOT_COUNTED_LABEL } from '@/domain/workout/workoutLabels';
import { useIsLargeText } from '@/hooks/useAppearance';
import { useToday } from '@/store/selectors';

interface SummaryCardProps {
  workout: Workout;
  isCounted: boolean;
}

export function SummaryCard({ workout, isCounted }: SummaryCardProps): ReactNode {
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
      <AppText variant="figureLarge" color={isCounted ? 'text' : 'textMuted'}>
        {formatMetHours(workout.metHours)}
        <AppText color="textMuted"> MET-hours</AppText>
      </AppText>
      <Row wrap gap="xs">
        {!isCounted && (
          <TagChip label={NOT_COUNTED_LABEL} icon="minus-circle-outline" color="accentText" />
        )}
        <TagChip label={METHOD_LABELS[workout.metMethod]} />
        {isCounted && workout.highIntensity && (
          <TagChip label={HIGH_INTENSITY_LABEL} icon="lightning-bolt" color="accentText" />
        )}
      </Row>
    </SectionCard>
  );
}
