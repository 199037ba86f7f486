import type { ReactNode } from 'react';

import { FigureText } from '@/components/chart/FigureText';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { ZoneChip } from '@/components/zone/ZoneChip';
import { formatCount } from '@/domain/plurals';
import { formatMetHours } from '@/domain/scoring/rounding';
import { getWeeklyZone, isRoundedUpToThreshold } from '@/domain/scoring/zones';
import { countWeeks } from '@/domain/week/tracking';
import type { LatestAverage, Trend } from '@/domain/week/trend';
import { calculateLevelChange } from '@/domain/week/weekAverage';
import { formatWeekSpan, NO_AVERAGE_LABEL } from '@/domain/week/weekLabels';

function formatCoverage({
  firstWeekStartDate,
  lastWeekStartDate,
  weekCount,
}: LatestAverage): string {
  const span = formatWeekSpan(firstWeekStartDate, lastWeekStartDate);
  const excludedCount = countWeeks(firstWeekStartDate, lastWeekStartDate) - weekCount;
  return excludedCount === 0
    ? span
    : `${span}, with ${formatCount(excludedCount, 'week')} left out`;
}

function LevelChange({
  meanMetH,
  startingLevelMetH,
}: {
  meanMetH: number;
  startingLevelMetH: number;
}): ReactNode {
  const changeMetH = calculateLevelChange(meanMetH, startingLevelMetH);
  const comparison =
    changeMetH === 0
      ? 'The same as'
      : `${formatMetHours(Math.abs(changeMetH))} ${changeMetH > 0 ? 'more' : 'less'} than`;
  return (
    <AppText>
      <AppText variant="bodyStrong">{comparison}</AppText> your starting level of{' '}
      {formatMetHours(startingLevelMetH)}
    </AppText>
  );
}

export function LatestAverageSummary({ trend }: { trend: Trend }): ReactNode {
  const { latestAverage: average, startingLevelMetH } = trend;
  return (
    <Column gap="none">
      <AppText variant="overline" color="textMuted" headingLevel={2}>
        {average ? `Latest ${average.weekCount}-week average` : NO_AVERAGE_LABEL}
      </AppText>
      {average ? (
        <Column accessible gap="none">
          <Row wrap spaceBetween gap="none">
            <FigureText
              text={formatMetHours(average.meanMetH)}
              unit="MET-hours"
              isRoundedUp={isRoundedUpToThreshold(
                average.meanMetH,
                trend.chart.bars.at(-1)?.targetMetH,
              )}
            />
            <ZoneChip zone={getWeeklyZone(average.meanMetH)} />
          </Row>
          {startingLevelMetH !== null && (
            <LevelChange meanMetH={average.meanMetH} startingLevelMetH={startingLevelMetH} />
          )}
          <AppText variant="caption" color="textMuted">
            {formatCoverage(average)}
          </AppText>
        </Column>
      ) : (
        <AppText>Your average appears after a fully tracked week with no break.</AppText>
      )}
    </Column>
  );
}
