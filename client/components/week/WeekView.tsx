import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { getWeekEndDate, isDateInWeek } from '@/domain/calendar/weeks';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { WeekOverview } from '@/domain/week/weekSummary';
import { useIsLargeText } from '@/hooks/useAppearance';
import { useToday } from '@/store/selectors';

import { DayBars } from './DayBars';
import { NextWalkHint } from './NextWalkHint';
import { WeekGauge } from './WeekGauge';
import { WorkoutList } from './WorkoutList';

interface WeekViewProps {
  week: WeekOverview;
  testIdPrefix: string;
  /** Displayed below the gauge card. */
  notices?: ReactNode;
  /** A second action for the empty state. */
  emptyAction?: ReactNode;
}

/** The cards of one week, current or past. Render it inside a `ScreenLayout`. */
export function WeekView({ week, testIdPrefix, notices, emptyAction }: WeekViewProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { weekStartDate, totalMetH } = week.summary;
  const isCurrentWeek = isDateInWeek(today, weekStartDate);
  const hasWorkouts = week.workouts.length > 0;
  const hint = isCurrentWeek && (
    <NextWalkHint totalMetH={totalMetH} testID={`${testIdPrefix}-hint`} />
  );

  function openEditor(): void {
    navigation.navigate(
      'WorkoutEditor',
      isCurrentWeek ? {} : { prefill: { date: getWeekEndDate(weekStartDate) } },
    );
  }

  return (
    <>
      <SectionCard isTinted gap="md">
        <WeekGauge
          totalMetH={totalMetH}
          showsNextWalk={isCurrentWeek}
          testIdPrefix={testIdPrefix}
        />
        {!isLargeText && hint}
        <ActionButton
          testID={`${testIdPrefix}-add`}
          variant="accent"
          icon="plus"
          label="Add workout"
          onPress={openEditor}
        />
        {isLargeText && hint}
      </SectionCard>
      {notices}
      {!hasWorkouts && (
        <SectionCard>
          <AppText variant="heading" headingLevel={2}>
            No workouts this week
          </AppText>
          <AppText color="textMuted">Any exercise counts, even a short walk.</AppText>
          <ActionButton
            variant="secondary"
            icon="pencil-outline"
            label="Add one by hand"
            onPress={openEditor}
          />
          {emptyAction}
        </SectionCard>
      )}
      <SectionCard
        title="Day by day"
        accessory={
          <AppText variant="caption" color="textMuted">
            {isCurrentWeek ? 'Last week' : 'Week before'}{' '}
            {formatMetHours(week.previousSummary.totalMetH)}
          </AppText>
        }
      >
        <DayBars days={week.days} today={today} />
      </SectionCard>
      {hasWorkouts && <WorkoutList week={week} today={today} />}
    </>
  );
}
