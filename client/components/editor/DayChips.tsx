import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { RADIUS, SPACING } from '@/constants/spacing';
import { getActivity } from '@/domain/activity/activities';
import {
  formatDayAndMonth,
  formatShortWeekday,
  formatWeekday,
} from '@/domain/calendar/dateFormats';
import { listWeekDates } from '@/domain/calendar/weeks';
import type { DaySelection } from '@/domain/workout/workoutStart';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';

const MARKER_SIZE = 16;

function LoggedMarker({ style }: { style?: ViewStyle }): ReactNode {
  const { accentText, surface } = useColors();
  return (
    <View style={[styles.marker, { backgroundColor: accentText, borderColor: surface }, style]} />
  );
}

interface DayChipsProps {
  selection: DaySelection;
  today: string;
  activityType: string;
  /** The dates that already have a workout of `activityType`. */
  loggedDates: readonly string[];
  onToggle: (date: string) => void;
}

export const DayChips = memo(function DayChips({
  selection,
  today,
  activityType,
  loggedDates,
  onToggle,
}: DayChipsProps): ReactNode {
  const colors = useColors();
  const cellStyle = useIsLargeText() ? styles.halfCell : styles.quarterCell;
  const dates = listWeekDates(selection.firstDate);
  const loggedText = `${getActivity(activityType).label} already logged`;

  function renderChip(date: string): ReactNode {
    const isSelected = selection.selectedDates.includes(date);
    const isLogged = loggedDates.includes(date);
    const dateText = date === today ? 'Today' : formatDayAndMonth(date);
    const name = `${formatWeekday(date)} ${dateText}`;
    const colorStyle = isSelected
      ? { backgroundColor: colors.primary, borderColor: colors.primary }
      : { backgroundColor: colors.surface, borderColor: colors.outline };
    return (
      <TouchTarget
        key={date}
        testID={`editor-day-${date}`}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={isLogged ? `${name}, ${loggedText}` : name}
        style={[styles.chip, cellStyle, colorStyle]}
        onPress={() => onToggle(date)}
      >
        <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {formatShortWeekday(date)}
        </AppText>
        <AppText variant="caption" align="center" color={isSelected ? 'onPrimary' : 'textMuted'}>
          {dateText}
        </AppText>
        {isLogged && <LoggedMarker style={styles.cornerMarker} />}
      </TouchTarget>
    );
  }

  return (
    <Column style={styles.container}>
      <Row wrap role="group" aria-label="Days" style={styles.grid}>
        {dates.map(renderChip)}
        {/* An eighth cell gives the last row the same column widths. */}
        <View style={[styles.chip, cellStyle, styles.emptyCell]} />
      </Row>
      {dates.some((date) => loggedDates.includes(date)) && (
        <Row aria-hidden gap="xs">
          <LoggedMarker />
          <AppText variant="caption" color="textMuted">
            {loggedText}
          </AppText>
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xs },
  grid: { alignItems: 'stretch' },
  quarterCell: { flexGrow: 1, flexBasis: '21%' },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  emptyCell: { opacity: 0 },
  chip: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
  cornerMarker: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
});
