import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/spacing';
import { formatCalculation } from '@/domain/calculationSteps';
import { getEnergyWarning, type EnergyWarning } from '@/domain/met';
import { formatMetHours } from '@/domain/rounding';
import type { FormFieldName } from '@/domain/workoutForm';

import type { WorkoutPreview } from './useWorkoutPreview';
import { WeekChangeText } from './WeekChangeText';
import { METHOD_LABELS } from './workoutText';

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
  const warning = getEnergyWarning(workout);
  return (
    <>
      <Row wrap spaceBetween gap="none" style={styles.row}>
        <AppText variant="mono">{formatCalculation(workout)}</AppText>
        <AppText aria-live="polite" variant="figure">
          {formatMetHours(workout.metHours)}
          <AppText variant="caption" color="textMuted">
            {' MET-hours'}
          </AppText>
        </AppText>
      </Row>
      <Row wrap spaceBetween gap="none" style={[styles.row, styles.methodRow]}>
        <AppText variant="caption" color={warning ? 'accentText' : 'textMuted'}>
          {warning ? WARNING_LABELS[warning] : METHOD_LABELS[workout.metMethod]}
        </AppText>
        <TextButton
          label="Why this number?"
          variant="caption"
          color="textMuted"
          style={styles.link}
          onPress={() => navigation.navigate('Calculation', { input: workout })}
        />
      </Row>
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

// The link's touch target extends over the adjacent lines. Its row extends as far, because Android
// clips touches to the parent's bounds.
const styles = StyleSheet.create({
  result: { minHeight: MIN_RESULT_HEIGHT, justifyContent: 'center' },
  row: { columnGap: SPACING.sm },
  methodRow: {
    zIndex: 1,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    paddingVertical: SPACING.md,
  },
  link: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
});
