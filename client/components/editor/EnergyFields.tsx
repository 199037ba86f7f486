import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/FlexLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { UnitChoice } from '@/components/ui/UnitChoice';
import { EnergyWarningNotice } from '@/components/workout/EnergyWarningNotice';
import { getActivity } from '@/domain/activity/activities';
import { ENERGY_UNITS } from '@/domain/input/units';
import { formatDisplayedMet } from '@/domain/scoring/calculationSteps';
import { getEnergyWarning, type EnergyKind } from '@/domain/scoring/met';
import { formatMet } from '@/domain/scoring/rounding';
import type { Workout } from '@/domain/workout/workout';
import type { WorkoutForm } from '@/domain/workout/workoutForm';

import { EditorField } from './EditorField';
import type { FormSectionProps } from './types';

const ENERGY_KINDS: { energyKind: EnergyKind; label: string }[] = [
  { energyKind: 'total', label: 'Total calories' },
  { energyKind: 'active', label: 'Active calories' },
];

function ReplacedTableNotice({ workout }: { workout: Workout }): ReactNode {
  if (workout.metMethod !== 'energy' || getEnergyWarning(workout)) return null;
  const metText = formatDisplayedMet(workout);
  const tableText = formatMet(getActivity(workout.activityType).met);
  const comparison =
    metText === tableText ? 'the same as the table' : `which replaces the table’s ${tableText}`;
  return <InlineNotice message={`These calories give ${metText} MET, ${comparison}.`} />;
}

export function EnergyFields({
  form,
  evaluation: { workout, errors },
  visibleErrors,
  updateForm,
  controller,
}: FormSectionProps): ReactNode {
  const isMetKnown = !errors.duration && !errors.energy && !errors.metOverride;
  const setFields = (fields: Partial<WorkoutForm>): void =>
    updateForm((currentForm) => ({ ...currentForm, ...fields }));
  return (
    <Column>
      <EditorField
        field="energy"
        label="Calories"
        unit={form.energyUnit}
        value={form.energy}
        error={visibleErrors.energy}
        controller={controller}
        updateForm={updateForm}
      />
      <UnitChoice
        label="Unit of energy"
        units={ENERGY_UNITS}
        value={form.energyUnit}
        onChange={(energyUnit) => setFields({ energyUnit })}
      />
      <Row wrap role="radiogroup" aria-label="Kind of calories">
        {ENERGY_KINDS.map(({ energyKind, label }) => (
          <ChoiceChip
            key={energyKind}
            grow
            label={label}
            isSelected={energyKind === form.energyKind}
            onPress={() => setFields({ energyKind })}
          />
        ))}
      </Row>
      <AppText variant="caption" color="textMuted">
        If your watch shows “active” calories, choose that. The app adds what you burn at rest.
      </AppText>
      {isMetKnown && (
        <>
          <ReplacedTableNotice workout={workout} />
          <EnergyWarningNotice
            workout={workout}
            onChoose={(energyChoice) => setFields({ energyChoice })}
          />
        </>
      )}
    </Column>
  );
}
