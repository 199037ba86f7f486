import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { TextButton } from '@/components/ui/TextButton';
import { METHOD_LABELS } from '@/components/workout/workoutText';
import { SPACING } from '@/constants/spacing';
import { formatCalculation } from '@/domain/scoring/calculationSteps';
import { getEnergyWarning, type EnergyWarning } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { FormFieldName } from '@/domain/workout/workoutForm';
import { NOT_COUNTED_LABEL } from '@/domain/workout/workoutLabels';
import { useIsLargeText } from '@/hooks/useAppearance';

import { USUAL_RESULT_HEIGHT } from './useEditorLayout';
import { useIsNarrowWindow } from './useIsNarrowWindow';
import type { WorkoutPreview } from './useWorkoutPreview';
import { WeekChangeText } from './WeekChangeText';

const FIELD_PROMPTS: Record<FormFieldName, string> = {
  duration: 'Check the minutes',
  otherDays: 'Choose one or more days',
  start: 'Check the start time',
  energy: 'Check the calories',
  avgHr: 'Check the average heart rate',
  peakHr: 'Check the peak heart rate',
  metOverride: 'Check your own MET',
};

/** Replaces the method's label, because the keyboard can cover the full notice. */
const WARNING_LABELS: Record<EnergyWarning, string> = {
  'clamped-low': 'From calories, at the lower limit',
  'clamped-high': 'From calories, at the upper limit',
  'unlikely-low': 'From calories, unusually low',
  'unlikely-high': 'From calories, unusually high',
};

function ValidResult({ workout, workouts, weekChanges, isCounted }: WorkoutPreview): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const openCalculation = useLatestCallback(() =>
    navigation.navigate('Calculation', { input: workout }),
  );
  const warning = workout.source === 'manual' ? getEnergyWarning(workout) : null;
  const warningLabel = isCounted ? warning && WARNING_LABELS[warning] : NOT_COUNTED_LABEL;
  return (
    <>
      <Column style={isLargeText ? styles.stacked : styles.inline}>
        <Column gap="none" grow={!isLargeText}>
          <AppText variant={isNarrow ? 'monoSmall' : 'mono'}>{formatCalculation(workout)}</AppText>
          <AppText variant="caption" color={warningLabel ? 'accentText' : 'textMuted'}>
            {warningLabel ?? METHOD_LABELS[workout.metMethod]}
          </AppText>
          <TextButton
            label="Why this number?"
            variant="caption"
            color="textMuted"
            style={!isLargeText && styles.link}
            onPress={openCalculation}
          />
        </Column>
        <Column
          accessible
          aria-live="polite"
          gap="none"
          style={isLargeText ? styles.wideFigure : styles.figure}
        >
          <AppText variant="figure">{formatMetHours(workout.metHours)}</AppText>
          <AppText variant="caption" color="textMuted">
            {workouts.length > 1 ? ' MET-hours each' : ' MET-hours'}
          </AppText>
        </Column>
      </Column>
      {weekChanges.map((change) => (
        <WeekChangeText
          key={change.weekStartDate}
          change={change}
          isSmall={weekChanges.length > 1}
        />
      ))}
    </>
  );
}

/** Returns why there is no result, or undefined when there is one. */
function getPlaceholder({ isDeleted, invalidFields: [field] }: WorkoutPreview): string | undefined {
  if (isDeleted) return 'This workout has been deleted, so it cannot be changed.';
  return field && `${FIELD_PROMPTS[field]} to see your result.`;
}

export function LiveResult({ preview }: { preview: WorkoutPreview }): ReactNode {
  const placeholder = getPlaceholder(preview);
  return (
    <Column role="group" aria-label="Result" gap="none" style={styles.result}>
      {placeholder ? (
        <AppText color="textMuted" align="center">
          {placeholder}
        </AppText>
      ) : (
        <ValidResult {...preview} />
      )}
    </Column>
  );
}

// The link's touch target overlaps the lines above and below it. Its ancestors contain the whole
// target, because Android clips touches to their bounds.
const styles = StyleSheet.create({
  result: { minHeight: USUAL_RESULT_HEIGHT, justifyContent: 'center' },
  inline: { zIndex: 1, flexDirection: 'row', marginBottom: -SPACING.sm },
  stacked: { flexDirection: 'column-reverse' },
  figure: { alignItems: 'flex-end' },
  wideFigure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  link: { alignSelf: 'flex-start', marginTop: -SPACING.md },
});
