import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExpressionText } from '@/components/calculation/ExpressionText';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { ZoneName } from '@/components/zone/ZoneName';
import { SPACING } from '@/constants/spacing';
import { getActivity } from '@/domain/activity/activities';
import { sumRoutineMetHours, type WeeklyRoutine } from '@/domain/education/exampleWeeks';
import { formatWeeklyCalculation } from '@/domain/scoring/calculationSteps';
import { formatMetHours } from '@/domain/scoring/rounding';
import {
  formatWeeklyTotal,
  getWeeklyZone,
  isRoundedUpToThreshold,
  ROUNDED_UP_PREFIX,
  ZONE_LABELS,
} from '@/domain/scoring/zones';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type RoutineWorkout = Omit<WeeklyRoutine, 'dayCount'>;

/** Each is null while its field is empty or invalid. */
interface CalculatorResultsProps {
  workout: RoutineWorkout | null;
  dayCount: number | null;
}

function formatWorkoutResult(workout: RoutineWorkout): string {
  return `${formatMetHours(sumRoutineMetHours([{ ...workout, dayCount: 1 }]))} MET-hours`;
}

function RoutineResults({ routine }: { routine: WeeklyRoutine }): ReactNode {
  const { activityType, durationMin, dayCount } = routine;
  const totalMetH = sumRoutineMetHours([routine]);
  const zone = getWeeklyZone(totalMetH);
  useAnnouncement(
    `${formatWeeklyTotal(totalMetH)} MET-hours a week, ${ZONE_LABELS[zone]}. ${formatWorkoutResult(routine)} each time.`,
  );
  return (
    <>
      <ExpressionText
        testID="about-calculation"
        expression={formatWeeklyCalculation(getActivity(activityType).met, durationMin, dayCount)}
      />
      <AppText variant="figure" testID="about-total">
        {isRoundedUpToThreshold(totalMetH) && <AppText>{ROUNDED_UP_PREFIX} </AppText>}
        {formatMetHours(totalMetH)}
        <AppText>
          {' '}
          MET-hours a week, <ZoneName zone={zone} />
        </AppText>
      </AppText>
    </>
  );
}

export function CalculatorResults({ workout, dayCount }: CalculatorResultsProps): ReactNode {
  return (
    <Column aria-live="polite" gap="none" style={styles.results}>
      {workout && dayCount !== null ? (
        <RoutineResults routine={{ ...workout, dayCount }} />
      ) : (
        <AppText color="textMuted">Enter the minutes and the days to see a total.</AppText>
      )}
      {workout && (
        <AppText testID="about-workout">
          One workout earns <AppText variant="bodyStrong">{formatWorkoutResult(workout)}</AppText>.
        </AppText>
      )}
    </Column>
  );
}

// The minimum height equals a result's, so the page does not shift while a field is empty.
const styles = StyleSheet.create({
  results: { minHeight: 97, justifyContent: 'center', paddingTop: SPACING.xs },
});
