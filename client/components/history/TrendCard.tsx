import { memo, type ReactNode } from 'react';

import { BarChart } from '@/components/chart/BarChart';
import type { ChartLine } from '@/components/chart/chartLines';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { TREND_RANGES, type Trend, type TrendRange } from '@/domain/week/trend';

import { LatestAverageSummary } from './LatestAverageSummary';

const RANGE_LABELS: Record<TrendRange, string> = {
  '3-months': '3 months',
  '1-year': '1 year',
  'all-time': 'All time',
};

interface TrendCardProps {
  trend: Trend;
  range: TrendRange;
  onRangeChange: (range: TrendRange) => void;
}

function listReferenceLines({
  chart: { bars },
  latestAverage,
  startingLevelMetH,
}: Trend): ChartLine[] {
  const findBarIndex = (weekStartDate: string): number =>
    bars.findLastIndex(({ date }) => date <= weekStartDate);
  const lines: ChartLine[] = [];
  if (latestAverage && findBarIndex(latestAverage.lastWeekStartDate) >= 0) {
    lines.push({
      kind: 'average',
      valueMetH: latestAverage.meanMetH,
      startIndex: Math.max(0, findBarIndex(latestAverage.firstWeekStartDate)),
      endIndex: findBarIndex(latestAverage.lastWeekStartDate) + 1,
    });
  }
  if (startingLevelMetH !== null) {
    lines.push({
      kind: 'starting-level',
      valueMetH: startingLevelMetH,
      startIndex: 0,
      endIndex: bars.length,
    });
  }
  return lines;
}

export const TrendCard = memo(function TrendCard({
  trend,
  range,
  onRangeChange,
}: TrendCardProps): ReactNode {
  return (
    <SectionCard testID="history-trend" gap="md">
      <LatestAverageSummary trend={trend} />
      <Row wrap role="radiogroup" aria-label="Chart period">
        {TREND_RANGES.map((option) => (
          <ChoiceChip
            key={option}
            grow
            label={RANGE_LABELS[option]}
            isSelected={option === range}
            onPress={() => onRangeChange(option)}
          />
        ))}
      </Row>
      <Column gap="none">
        <AppText variant="captionStrong" color="textMuted">
          {trend.chart.title}
        </AppText>
        <BarChart chart={trend.chart} referenceLines={listReferenceLines(trend)} />
      </Column>
    </SectionCard>
  );
});
