import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { TextButton } from '@/components/ui/TextButton';
import { METHOD_LABELS } from '@/components/workout/workoutText';
import { SPACING } from '@/constants/spacing';
import { formatCalculation } from '@/domain/scoring/calculationSteps';
import { getEnergyWarning, type EnergyWarning } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { FormFieldName } from '@/domain/workout/workoutForm';
import { useIsLargeText } from '@/hooks/useAppearance';

import { useIsNarrowWindow } from './useIsNarrowWindow';
import type { WorkoutPreview } from './useWorkoutPreview';
import { WeekChangeText } from './WeekChangeText';

/** The usual height of a result, kept without one so that typing does not move the form. */
const MIN_RESULT_HEIGHT = 97;

const FIELD_LABELS: Record<FormFieldName, string> = {
  duration: 'the minutes',
  start: 'the start time',
  energy: 'the calories',
  avgHr: 'the average heart rate',
  peakHr: 'the peak heart rate',
  metOverride: 'your own MET',
};

/** Replaces the method's label, because the keyboard can cover the full notice. */
const WARNING_LABELS: Record<EnergyWarning, string> = {
  'clamped-low': 'From calories, at the lower limit',
  'clamped-high': 'From calories, at the upper limit',
  'unlikely-low': 'From calories, unusually low',
  'unlikely-high': 'From calories, unusually high',
};

function ValidResult({ workout, weekChange }: WorkoutPreview): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const warning = getEnergyWarning(workout);
  return (
    <>
      <Column style={isLargeText ? styles.stacked : styles.inline}>
        <Column gap="none" grow={!isLargeText}>
          <AppText variant={isNarrow ? 'monoSmall' : 'mono'}>{formatCalculation(workout)}</AppText>
          <AppText variant="caption" color={warning ? 'accentText' : 'textMuted'}>
            {warning ? WARNING_LABELS[warning] : METHOD_LABELS[workout.metMethod]}
          </AppText>
          <TextButton
            label="Why this number?"
            variant="caption"
            color="textMuted"
            style={!isLargeText && styles.link}
            onPress={() => navigation.navigate('Calculation', { input: workout })}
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
            {' MET-hours'}
          </AppText>
        </Column>
      </Column>
      {weekChange && <WeekChangeText {...weekChange} />}
    </>
  );
}

export function LiveResult({ preview }: { preview: WorkoutPreview }): ReactNode {
  const [invalidField] = preview.invalidFields;
  return (
    <Column role="group" aria-label="Result" gap="none" style={styles.result}>
      {invalidField ? (
        <AppText color="textMuted" align="center">
          Check {FIELD_LABELS[invalidField]} to see your result.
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
  result: { minHeight: MIN_RESULT_HEIGHT, justifyContent: 'center' },
  inline: { zIndex: 1, flexDirection: 'row', marginBottom: -SPACING.sm },
  stacked: { flexDirection: 'column-reverse' },
  figure: { alignItems: 'flex-end' },
  wideFigure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  link: { alignSelf: 'flex-start', marginTop: -SPACING.md },
});
