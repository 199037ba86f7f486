import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { OverlapChip } from '@/components/workout/OverlapChip';
import { ZoneChip } from '@/components/zone/ZoneChip';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { formatCount } from '@/domain/plurals';
import { formatMetHours } from '@/domain/scoring/rounding';
import {
  formatTotalWithZone,
  isRoundedUpToThreshold,
  ROUNDED_UP_PREFIX,
} from '@/domain/scoring/zones';
import type { HistoryWeek } from '@/domain/week/history';
import { hasKnownTotal } from '@/domain/week/weekAverage';
import { listExclusionLabels, NOT_AVERAGED_LABEL, WEEK_LABELS } from '@/domain/week/weekLabels';
import { isTargetReached, TARGET_REACHED_LABEL } from '@/domain/week/weeklyTarget';
import { OVERLAP_LABEL } from '@/domain/workout/workoutLabels';
import { useIsLargeText } from '@/hooks/useAppearance';

import { WeekBar } from './WeekBar';

interface HistoryRowProps {
  week: HistoryWeek;
  today: string;
}

function formatCaption({ status, workoutCount, hasWorkout }: HistoryWeek): string {
  if (status === 'in-progress') return WEEK_LABELS[status];
  if (workoutCount > 0) return formatCount(workoutCount, 'workout');
  return hasWorkout ? 'No workouts counted' : 'No workouts';
}

/** Gives "In hospital · Not averaged". The caption already says that a week is in progress. */
function formatStatus(week: HistoryWeek): string | null {
  const labels = listExclusionLabels(week);
  return labels.length > 0 ? [...labels, NOT_AVERAGED_LABEL].join(' · ') : null;
}

export const HistoryRow = memo(function HistoryRow({ week, today }: HistoryRowProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { weekStartDate, totalMetH, targetMetH, zone, hasOverlap } = week;
  const hasTotal = hasKnownTotal(week);
  const isOnTarget = isTargetReached(totalMetH, targetMetH);
  const dates = formatWeekRange(weekStartDate, today);
  const caption = formatCaption(week);
  const statusText = formatStatus(week);
  const accessibleName = [
    dates,
    hasTotal && `${formatTotalWithZone(totalMetH, targetMetH)}, ${caption}`,
    isOnTarget && TARGET_REACHED_LABEL,
    hasOverlap && OVERLAP_LABEL,
    statusText,
  ]
    .filter(Boolean)
    .join(', ');
  const align = isLargeText ? undefined : 'right';
  const total = hasTotal && (
    <Column gap="none">
      {isRoundedUpToThreshold(totalMetH, targetMetH) && (
        <AppText variant="captionStrong" color="textMuted" align={align}>
          {ROUNDED_UP_PREFIX}
        </AppText>
      )}
      <AppText variant="monoValue" align={align}>
        {formatMetHours(totalMetH)}
      </AppText>
    </Column>
  );

  return (
    <TouchTarget
      aria-label={accessibleName}
      onPress={() => navigation.navigate('Week', { weekStartDate })}
    >
      <SectionCard isTinted={week.status === 'in-progress'}>
        <Row gap="xs">
          <Column grow gap="xs">
            <AppText variant="bodyStrong">{dates}</AppText>
            {isLargeText && total}
            {hasTotal && (
              <Row wrap>
                <ZoneChip zone={zone} />
                <AppText variant="caption" color="textMuted">
                  {caption}
                </AppText>
                {hasOverlap && <OverlapChip />}
              </Row>
            )}
          </Column>
          {!isLargeText && total}
          <AppIcon name="chevron-right" color="textMuted" />
        </Row>
        {hasTotal && <WeekBar week={week} />}
        {isOnTarget && (
          <Row gap="xs">
            <AppIcon name="check" size={18} />
            <AppText variant="captionStrong">{TARGET_REACHED_LABEL}</AppText>
          </Row>
        )}
        {statusText && (
          <AppText variant="captionStrong" color="textMuted">
            {statusText}
          </AppText>
        )}
      </SectionCard>
    </TouchTarget>
  );
});
