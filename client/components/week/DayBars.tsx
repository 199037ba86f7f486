import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { RADIUS, SPACING } from '@/constants/spacing';
import { formatShortWeekday, formatWeekday } from '@/domain/calendar/dateFormats';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { WeekOverview } from '@/domain/week/weekSummary';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 3;
/** Lower bound of the scale, so that one short walk does not draw a full-height bar. */
const MIN_SCALE_MET_H = 5;

interface DayProps {
  label: string;
  isToday: boolean;
  totalMetH: number;
  fraction: number;
}

function VerticalDay({ label, isToday, totalMetH, fraction }: DayProps): ReactNode {
  const colors = useColors();
  const height = Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
  return (
    <Column gap="xs" style={styles.day}>
      {totalMetH > 0 && <AppText variant="monoSmall">{formatMetHours(totalMetH)}</AppText>}
      <View
        style={[
          styles.bar,
          { height, backgroundColor: totalMetH > 0 ? colors.textMuted : colors.border },
        ]}
      />
      <AppText
        variant={isToday ? 'labelStrong' : 'label'}
        color={isToday ? 'accentText' : 'textMuted'}
      >
        {label}
      </AppText>
    </Column>
  );
}

function HorizontalDay({ label, isToday, totalMetH, fraction }: DayProps): ReactNode {
  return (
    <View>
      <Row spaceBetween>
        <AppText variant="caption" color={isToday ? 'accentText' : 'textMuted'}>
          {label}
        </AppText>
        <AppText variant="monoSmall">{formatMetHours(totalMetH)}</AppText>
      </Row>
      <ProgressMeter fraction={fraction} />
    </View>
  );
}

export function DayBars({ days, today }: { days: WeekOverview['days']; today: string }): ReactNode {
  const isLargeText = useIsLargeText();
  const Day = isLargeText ? HorizontalDay : VerticalDay;
  const scaleMetH = Math.max(MIN_SCALE_MET_H, ...days.map((day) => day.totalMetH));
  const summary = days
    .map((day) => `${formatWeekday(day.date)} ${formatMetHours(day.totalMetH)}`)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`MET-hours by day: ${summary}`}
      style={isLargeText ? styles.rows : styles.columns}
    >
      {days.map(({ date, totalMetH }) => (
        <Day
          key={date}
          label={date === today ? 'Today' : formatShortWeekday(date)}
          isToday={date === today}
          totalMetH={totalMetH}
          fraction={totalMetH / scaleMetH}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flexGrow: 1, alignItems: 'center' },
  bar: { width: 24, borderRadius: RADIUS.bar },
});
