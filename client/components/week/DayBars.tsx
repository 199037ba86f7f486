import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { formatShortWeekday, formatWeekday } from '@/domain/calendar/dateFormats';
import { DAYS_PER_WEEK } from '@/domain/calendar/weeks';
import { formatMetHours } from '@/domain/scoring/rounding';
import { canAddWorkoutOnDate } from '@/domain/week/weekPlan';
import { addNextWalk } from '@/domain/week/weekProgress';
import type { WeekOverview } from '@/domain/week/weekSummary';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 6;
const EMPTY_BAR_HEIGHT = 3;
/** Lower bound of the scale: one walk fills a bar, and a few minutes do not. */
const MIN_SCALE_MET_H = addNextWalk(0);
/** Seven touch targets need the card's padding too. In a narrower window the days are rows. */
const MIN_COLUMNS_WINDOW_WIDTH = 360;
const MIDDLE_DAY_INDEX = (DAYS_PER_WEEK - 1) / 2;

interface DayContentProps {
  label: string;
  isToday: boolean;
  totalMetH: number;
  fraction: number;
}

function VerticalDay({ label, isToday, totalMetH, fraction }: DayContentProps): ReactNode {
  const colors = useColors();
  const barStyle =
    totalMetH > 0
      ? {
          height: Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT),
          backgroundColor: colors.textMuted,
        }
      : { height: EMPTY_BAR_HEIGHT, backgroundColor: colors.border };
  return (
    <>
      {totalMetH > 0 && <AppText variant="monoSmall">{formatMetHours(totalMetH)}</AppText>}
      <View style={[styles.bar, barStyle]} />
      <AppText
        variant={isToday ? 'labelStrong' : 'label'}
        color={isToday ? 'accentText' : 'textMuted'}
      >
        {label}
      </AppText>
    </>
  );
}

function HorizontalDay({ label, isToday, totalMetH, fraction }: DayContentProps): ReactNode {
  return (
    <>
      <Row spaceBetween>
        <AppText variant="caption" color={isToday ? 'accentText' : 'textMuted'}>
          {label}
        </AppText>
        <AppText variant="monoSmall">{formatMetHours(totalMetH)}</AppText>
      </Row>
      <ProgressMeter fraction={fraction} />
    </>
  );
}

interface DayBarProps {
  date: string;
  today: string;
  totalMetH: number;
  fraction: number;
  /** The horizontal offset of a column's content. Null displays the day as a row. */
  columnOffset: number | null;
  onSelectDate: (date: string) => void;
}

const DayBar = memo(function DayBar({
  date,
  today,
  totalMetH,
  fraction,
  columnOffset,
  onSelectDate,
}: DayBarProps): ReactNode {
  const isToday = date === today;
  const isColumn = columnOffset !== null;
  if (!isColumn && date > today && totalMetH === 0) return null;
  const label = isToday ? 'Today' : formatShortWeekday(date);
  const contentProps = { label, isToday, totalMetH, fraction };
  const summary = `${isToday ? label : formatWeekday(date)} ${formatMetHours(totalMetH)} MET-hours`;
  const style = isColumn && styles.column;
  const content = isColumn ? (
    <View style={[styles.columnContent, { start: columnOffset }]}>
      <VerticalDay {...contentProps} />
    </View>
  ) : (
    <HorizontalDay {...contentProps} />
  );
  return canAddWorkoutOnDate(date, today) ? (
    <TouchTarget
      aria-label={`${summary}. Add a workout`}
      style={style}
      onPress={() => onSelectDate(date)}
    >
      {content}
    </TouchTarget>
  ) : (
    <View accessible role="img" aria-label={summary} style={style}>
      {content}
    </View>
  );
});

interface DayBarsProps extends Pick<DayBarProps, 'today' | 'onSelectDate'> {
  days: WeekOverview['days'];
}

export function DayBars({ days, today, onSelectDate }: DayBarsProps): ReactNode {
  const { width } = useWindowDimensions();
  const hasColumns = !useIsLargeText() && width >= MIN_COLUMNS_WINDOW_WIDTH;
  const scaleMetH = Math.max(MIN_SCALE_MET_H, ...days.map((day) => day.totalMetH));
  // Where the touch targets overflow the card, their content is shifted back inside it.
  const columnOverflow = Math.max(
    0,
    MIN_TARGET_SIZE - (width - 2 * (SPACING.lg + SPACING.sm)) / DAYS_PER_WEEK,
  );

  return (
    <>
      <View
        role="group"
        aria-label="MET-hours by day"
        style={hasColumns ? styles.columns : styles.rows}
      >
        {days.map(({ date, totalMetH }, index) => (
          <DayBar
            key={date}
            date={date}
            today={today}
            totalMetH={totalMetH}
            fraction={totalMetH / scaleMetH}
            columnOffset={hasColumns ? (MIDDLE_DAY_INDEX - index) * columnOverflow : null}
            onSelectDate={onSelectDate}
          />
        ))}
      </View>
      {days.some(({ date }) => canAddWorkoutOnDate(date, today)) && (
        <AppText aria-hidden variant="caption" color="textMuted">
          Tap a day to add a workout to it.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
  columns: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TARGET_SIZE,
  },
  column: { flex: 1, justifyContent: 'flex-end' },
  columnContent: { alignItems: 'center', gap: SPACING.xs },
  bar: { width: 24, borderRadius: RADIUS.bar },
});
