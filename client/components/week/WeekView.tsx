import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  memo,
  useContext,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/ScreenLayout';
import { renderScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { getWeekEndDate } from '@/domain/calendar/weeks';
import { formatWeeklyTotal } from '@/domain/scoring/zones';
import { canAddWorkoutOnDate, getWeekTense, type PlannedWeek } from '@/domain/week/weekPlan';
import type { Workout } from '@/domain/workout/workout';

import { CardSegment } from './CardSegment';
import { DayBars } from './DayBars';
import { EmptyWeekCard } from './EmptyWeekCard';
import { GaugeCard } from './GaugeCard';
import { WorkoutRow } from './WorkoutRow';

interface WeekViewProps {
  week: PlannedWeek;
  today: string;
  testIdPrefix: string;
  listRef?: Ref<FlatList<Workout>>;
  initialRowCount?: number;
  /** Keeps the rows out of a screen's first frame. */
  hidesRows?: boolean;
  /** Displayed above the gauge card. */
  banner?: ReactNode;
  /** Displayed below the gauge card. */
  notices?: ReactNode;
  /** A second action for the empty state. */
  emptyAction?: ReactNode;
  /** Displayed below the workouts. */
  footer?: ReactNode;
}

const GaugeContext = createContext<ReactNode>(null);

function GaugeSlot(): ReactNode {
  return useContext(GaugeContext);
}

interface WeekListProps extends Omit<WeekViewProps, 'testIdPrefix'> {
  onAdd: () => void;
  onSelectDate: (date: string) => void;
}

const WeekList = memo(function WeekList({
  week,
  today,
  listRef,
  initialRowCount,
  hidesRows,
  banner,
  notices,
  emptyAction,
  footer,
  onAdd,
  onSelectDate,
}: WeekListProps): ReactNode {
  const tense = getWeekTense(week.summary.weekStartDate, today);
  const isEmpty = week.workouts.length === 0;
  // A week without workouts may not have been tracked, and the empty state has its own figures.
  const showsPreviousTotal = !isEmpty && week.previousSummary.workoutCount > 0;

  function renderWorkout({ item, index }: ListRenderItemInfo<Workout>): ReactElement {
    return (
      <CardSegment isFirst={index === 0} isLast={index === week.workouts.length - 1}>
        {index === 0 && (
          <AppText variant="overline" color="textMuted" headingLevel={2}>
            Workouts
          </AppText>
        )}
        <WorkoutRow
          {...item}
          today={today}
          isOverlapping={week.overlappingIds.has(item.id)}
          isExcluded={week.excludedIds.has(item.id)}
        />
      </CardSegment>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={hidesRows ? null : week.workouts}
      renderItem={renderWorkout}
      initialNumToRender={initialRowCount}
      renderScrollComponent={renderScreenScrollView}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, !isEmpty && styles.joinedCells]}
      ListHeaderComponent={
        <Column gap="md">
          {banner}
          <GaugeSlot />
          {notices}
          {isEmpty && (
            <EmptyWeekCard week={week} tense={tense} onAdd={onAdd}>
              {emptyAction}
            </EmptyWeekCard>
          )}
          <SectionCard
            title="Day by day"
            accessory={
              showsPreviousTotal && (
                <AppText variant="caption" color="textMuted">
                  {tense === 'current' ? 'Last week' : 'Week before'}{' '}
                  {formatWeeklyTotal(week.previousSummary.totalMetH, week.previousTargetMetH)}
                </AppText>
              )
            }
          >
            <DayBars days={week.days} today={today} onSelectDate={onSelectDate} />
          </SectionCard>
        </Column>
      }
      ListFooterComponent={<Column>{footer}</Column>}
    />
  );
});

/**
 * One week as a virtualized list. Render it in a `ScreenLayout` with `hasOwnScrollView`. The gauge
 * card follows a change at once, and the list in interruptible steps, so that no import blocks input.
 */
export function WeekView({ week, today, testIdPrefix, ...listProps }: WeekViewProps): ReactNode {
  const navigation = useNavigation();
  const deferredWeek = useDeferredValue(week);
  const deferredToday = useDeferredValue(today);
  const { weekStartDate } = week.summary;
  const tense = getWeekTense(weekStartDate, today);
  const weekEndDate = getWeekEndDate(weekStartDate);
  const canAdd = tense === 'current' || canAddWorkoutOnDate(weekEndDate, today);

  function addWorkoutOnDate(date: string): void {
    navigation.navigate('WorkoutEditor', { prefill: { date } });
  }

  function addWorkout(): void {
    if (tense === 'current') navigation.navigate('WorkoutEditor', {});
    else addWorkoutOnDate(weekEndDate);
  }

  return (
    <GaugeContext
      value={
        <GaugeCard
          week={week}
          tense={tense}
          testIdPrefix={testIdPrefix}
          onAdd={canAdd ? addWorkout : null}
        />
      }
    >
      <WeekList
        {...listProps}
        week={deferredWeek}
        today={deferredToday}
        onAdd={addWorkout}
        onSelectDate={addWorkoutOnDate}
      />
    </GaugeContext>
  );
}

const styles = StyleSheet.create({ joinedCells: { gap: SPACING.none } });
