import type { ReactNode } from 'react';

import { SectionCard } from '@/components/ui/SectionCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { getDisplayedOperands } from '@/domain/scoring/calculationOperands';
import type { Workout } from '@/domain/workout/workout';
import { SOURCE_LABELS } from '@/domain/workout/workoutLabels';

function formatSource({ source, sourceName }: Workout): string {
  if (source === 'manual') return SOURCE_LABELS.manual;
  return sourceName ? `Imported from ${sourceName}` : 'Imported';
}

/** Displays each value with the digits that the calculation steps use. */
export function RecordedValuesCard({ workout }: { workout: Workout }): ReactNode {
  const { durationMin, activeEnergyKcal, energyKcal } = getDisplayedOperands(workout);
  const measurements = [
    { label: 'Time', value: durationMin, unit: 'min' },
    { label: 'Active calories', value: activeEnergyKcal, unit: 'kcal' },
    { label: 'Total calories', value: energyKcal, unit: 'kcal' },
    { label: 'Average heart rate', value: workout.avgHr, unit: 'bpm' },
    { label: 'Peak heart rate', value: workout.peakHr, unit: 'bpm' },
  ];
  return (
    <SectionCard title="What was recorded">
      <ValueRow label="Source" value={formatSource(workout)} />
      {measurements.map(
        ({ label, value, unit }) =>
          value !== null && <ValueRow key={label} label={label} value={`${value} ${unit}`} />,
      )}
    </SectionCard>
  );
}
