import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { formatShortWeekday, formatWeekday } from '@/domain/calendar/dateFormats';
import { DAYS_PER_WEEK } from '@/domain/calendar/weeks';
import { formatMetHours } from '@/domain/scoring/rounding';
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

interface DayProps {
  label: string;
  isToday: boolean;
  totalMetH: number;
  fraction: number;
}

function VerticalDay({ label, isToday, totalMetH, fraction }: DayProps): ReactNode {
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

function HorizontalDay({ label, isToday, totalMetH, fraction }: DayProps): ReactNode {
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

interface DayBarsProps {
  days: WeekOverview['days'];
  today: string;
  /** Called for a past or present day. */
  onSelectDate: (date: string) => void;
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

  function renderDay({ date, totalMetH }: DayBarsProps['days'][number], index: number): ReactNode {
    const isToday = date === today;
    const label = isToday ? 'Today' : formatShortWeekday(date);
    const dayProps = { label, isToday, totalMetH, fraction: totalMetH / scaleMetH };
    const summary = `${isToday ? label : formatWeekday(date)} ${formatMetHours(totalMetH)} MET-hours`;
    const style = hasColumns && styles.column;
    const content = hasColumns ? (
      <View style={[styles.columnContent, { start: (MIDDLE_DAY_INDEX - index) * columnOverflow }]}>
        <VerticalDay {...dayProps} />
      </View>
    ) : (
      <HorizontalDay {...dayProps} />
    );
    if (date <= today) {
      return (
        <TouchTarget
          key={date}
          aria-label={`${summary}. Add a workout`}
          style={style}
          onPress={() => onSelectDate(date)}
        >
          {content}
        </TouchTarget>
      );
    }
    return (
      (hasColumns || totalMetH > 0) && (
        <View key={date} accessible role="img" aria-label={summary} style={style}>
          {content}
        </View>
      )
    );
  }

  return (
    <>
      <View
        role="group"
        aria-label="MET-hours by day"
        style={hasColumns ? styles.columns : styles.rows}
      >
        {days.map(renderDay)}
      </View>
      {days.some(({ date }) => date <= today) && (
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
