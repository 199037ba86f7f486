import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExpressionText } from '@/components/calculation/ExpressionText';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { NumberField } from '@/components/ui/NumberField';
import { SectionCard } from '@/components/ui/SectionCard';
import { ZoneName } from '@/components/zone/ZoneName';
import { SPACING } from '@/constants/spacing';
import { getActivity } from '@/domain/activity/activities';
import { sumRoutineMetHours, type WeeklyRoutine } from '@/domain/education/exampleWeeks';
import { DURATION_STEP_LABELS, stepDurationMinutes } from '@/domain/input/durationStep';
import { DAY_COUNT_MESSAGE, getDurationMessage } from '@/domain/input/inputMessages';
import { parseDayCount, parseDuration } from '@/domain/input/inputParsers';
import { clampToRange, DAY_COUNT_RANGE } from '@/domain/input/limits';
import { formatWeeklyCalculation } from '@/domain/scoring/calculationSteps';
import { formatDecimal, formatMetHours } from '@/domain/scoring/rounding';
import {
  formatWeeklyTotal,
  getWeeklyZone,
  isRoundedUpToThreshold,
  ROUNDED_UP_PREFIX,
  ZONE_LABELS,
} from '@/domain/scoring/zones';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ActivitySelect } from './ActivitySelect';
import { useCalculatorActivity } from './CalculatorActivityProvider';
import { LogWorkoutAction } from './LogWorkoutAction';

function WeeklyResult({ routine }: { routine: WeeklyRoutine }): ReactNode {
  const { activityType, durationMin, dayCount } = routine;
  const totalMetH = sumRoutineMetHours([routine]);
  const zone = getWeeklyZone(totalMetH);
  useAnnouncement(`${formatWeeklyTotal(totalMetH)} MET-hours a week, ${ZONE_LABELS[zone]}`);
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

function CalculatorForm(): ReactNode {
  const activityType = useCalculatorActivity().activity.key;
  const [durationText, setDurationText] = useState('60');
  const [dayCountText, setDayCountText] = useState('5');
  const duration = parseDuration(durationText);
  const dayCount = parseDayCount(dayCountText);
  return (
    <>
      <NumberField
        isLabelHidden
        label="Minutes each time"
        unit="minutes"
        keyboardType="number-pad"
        value={durationText}
        onChangeText={setDurationText}
        error={
          duration.ok || duration.error === 'empty' ? null : getDurationMessage(duration.error)
        }
        stepper={{
          ...DURATION_STEP_LABELS,
          onStep: (direction) =>
            setDurationText(
              formatDecimal(stepDurationMinutes(duration.ok ? duration.value : 0, direction), 0),
            ),
        }}
      />
      <NumberField
        isLabelHidden
        label="Days a week"
        unit={dayCount.ok && dayCount.value === 1 ? 'day a week' : 'days a week'}
        keyboardType="number-pad"
        value={dayCountText}
        onChangeText={setDayCountText}
        error={dayCount.ok || dayCount.error === 'empty' ? null : DAY_COUNT_MESSAGE}
        stepper={{
          decreaseLabel: 'One day less',
          increaseLabel: 'One day more',
          onStep: (direction) =>
            setDayCountText(
              String(clampToRange((dayCount.ok ? dayCount.value : 0) + direction, DAY_COUNT_RANGE)),
            ),
        }}
      />
      <Column aria-live="polite" gap="none" style={styles.result}>
        {duration.ok && dayCount.ok ? (
          <WeeklyResult
            routine={{ activityType, durationMin: duration.value, dayCount: dayCount.value }}
          />
        ) : (
          <AppText color="textMuted">Enter the minutes and the days to see a total.</AppText>
        )}
      </Column>
      <LogWorkoutAction
        prefill={duration.ok ? { activityType, durationMin: duration.value } : null}
      />
    </>
  );
}

/** A live weekly calculation. It stores nothing. */
export function CalculatorCard(): ReactNode {
  return (
    <SectionCard title="Try it">
      <ActivitySelect />
      <CalculatorForm />
    </SectionCard>
  );
}

// The minimum height equals a result's, so the page does not shift while a field is empty.
const styles = StyleSheet.create({
  result: { minHeight: 73, justifyContent: 'center', paddingTop: SPACING.xs },
});
