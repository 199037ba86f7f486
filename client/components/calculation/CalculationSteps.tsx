import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { RADIUS, SPACING } from '@/constants/spacing';
import { listCalculationSteps, type CalculationStep } from '@/domain/scoring/calculationSteps';
import type { CalculationInput } from '@/domain/workout/workout';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';
import { useProfile } from '@/store/selectors';

import { ExpressionText } from './ExpressionText';
import { getStepText } from './stepText';

const MARKER_SIZE = 28;

function StepMarker({ stepNumber, isLast }: { stepNumber: number; isLast: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Column aria-hidden gap="xs" style={styles.markerColumn}>
      <View style={[styles.marker, { backgroundColor: colors.primary }]}>
        <AppText variant="labelStrong" color="onPrimary">
          {stepNumber}
        </AppText>
      </View>
      {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
    </Column>
  );
}

function StepArithmetic({ step }: { step: CalculationStep }): ReactNode {
  const { expression, result, unit, rounding } = step;
  return (
    <View style={[styles.arithmetic, { backgroundColor: useColors().input }]}>
      {expression !== null && <ExpressionText expression={expression} />}
      <AppText variant="monoValue">
        {expression !== null && '= '}
        {result} {unit}
      </AppText>
      {rounding && (
        <AppText variant="caption" color="textMuted">
          Rounded {rounding.direction} from {rounding.unroundedValue}
        </AppText>
      )}
    </View>
  );
}

/** Draws the numbered steps from a workout's measurements to its MET-hours. It has no card. */
export function CalculationSteps({ input }: { input: CalculationInput }): ReactNode {
  const isLargeText = useIsLargeText();
  const { weightUnit } = useProfile();
  const steps = listCalculationSteps(input);
  return (
    <Column role="list" gap="md">
      {steps.map((step, index) => {
        const { title, explanation } = getStepText(step.kind, input, weightUnit);
        return (
          <Row key={step.kind} role="listitem" gap="md" style={styles.step}>
            {!isLargeText && (
              <StepMarker stepNumber={index + 1} isLast={index === steps.length - 1} />
            )}
            <Column grow gap="xs">
              <AppText variant="bodyStrong" style={styles.title}>
                {isLargeText && `${index + 1}. `}
                {title}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {explanation}
              </AppText>
              <StepArithmetic step={step} />
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  markerColumn: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2, marginBottom: -SPACING.sm },
  title: { paddingTop: 2 },
  arithmetic: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
