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
import { isDateInWeek } from '@/domain/calendar/weeks';
import { formatCount } from '@/domain/plurals';
import { formatMetHours } from '@/domain/scoring/rounding';
import {
  formatTotalWithZone,
  isRoundedUpToThreshold,
  ROUNDED_UP_PREFIX,
} from '@/domain/scoring/zones';
import { IN_PROGRESS_LABEL } from '@/domain/week/history';
import type { WeekSummary } from '@/domain/week/weekSummary';
import { OVERLAP_LABEL } from '@/domain/workout/workoutLabels';
import { useIsLargeText } from '@/hooks/useAppearance';

import { WeekBar } from './WeekBar';

/** A row at the default text size, with the gap below it. */
export const MIN_ROW_HEIGHT = 114;

interface HistoryRowProps {
  week: WeekSummary;
  today: string;
}

export const HistoryRow = memo(function HistoryRow({ week, today }: HistoryRowProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { weekStartDate, totalMetH, zone, workoutCount, hasOverlap } = week;
  const isCurrentWeek = isDateInWeek(today, weekStartDate);
  const dates = formatWeekRange(weekStartDate, today);
  const countText = workoutCount === 0 ? 'No workouts' : formatCount(workoutCount, 'workout');
  const caption = isCurrentWeek ? IN_PROGRESS_LABEL : countText;
  const align = isLargeText ? undefined : 'right';
  const total = (
    <Column gap="none">
      {isRoundedUpToThreshold(totalMetH) && (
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
      aria-label={`${dates}, ${formatTotalWithZone(totalMetH)}, ${caption}${hasOverlap ? `, ${OVERLAP_LABEL}` : ''}`}
      onPress={() => navigation.navigate('Week', { weekStartDate })}
    >
      <SectionCard isTinted={isCurrentWeek}>
        <Row gap="xs">
          <Column grow gap="xs">
            <AppText variant="bodyStrong">{dates}</AppText>
            {isLargeText && total}
            <Row wrap>
              <ZoneChip zone={zone} />
              <AppText variant="caption" color="textMuted">
                {caption}
              </AppText>
              {hasOverlap && <OverlapChip />}
            </Row>
          </Column>
          {!isLargeText && total}
          <AppIcon name="chevron-right" color="textMuted" />
        </Row>
        <WeekBar week={week} />
      </SectionCard>
    </TouchTarget>
  );
});
