import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/FlexLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { EnergyWarningNotice } from '@/components/workout/EnergyWarningNotice';
import { getActivity } from '@/domain/activity/activities';
import { getEnergyWarning, type EnergyKind } from '@/domain/scoring/met';
import { formatMet } from '@/domain/scoring/rounding';
import type { Workout } from '@/domain/workout/workout';
import type { FormErrors, FormEvaluation } from '@/domain/workout/workoutEvaluation';
import type { WorkoutForm } from '@/domain/workout/workoutForm';

import { EditorField, type FieldHandlers } from './EditorField';
import type { UpdateForm } from './useWorkoutForm';

const ENERGY_KINDS: { energyKind: EnergyKind; label: string }[] = [
  { energyKind: 'total', label: 'Total calories' },
  { energyKind: 'active', label: 'Active calories' },
];

export interface FormSectionProps {
  form: WorkoutForm;
  evaluation: FormEvaluation;
  visibleErrors: FormErrors;
  updateForm: UpdateForm;
  fieldHandlers: FieldHandlers;
}

function ReplacedTableNotice({ workout }: { workout: Workout }): ReactNode {
  if (workout.metMethod !== 'energy' || getEnergyWarning(workout)) return null;
  const tableMet = getActivity(workout.activityType).met;
  return (
    <InlineNotice
      message={`These calories give ${formatMet(workout.met)} MET, which replaces the table’s ${formatMet(tableMet)}.`}
    />
  );
}

export function EnergyFields({
  form,
  evaluation: { workout, errors },
  visibleErrors,
  updateForm,
  fieldHandlers,
}: FormSectionProps): ReactNode {
  const isMetKnown = !errors.duration && !errors.energy && !errors.metOverride;
  return (
    <Column>
      <EditorField
        field="energy"
        label="Calories"
        unit="kcal"
        value={form.energy}
        error={visibleErrors.energy}
        {...fieldHandlers}
      />
      <Row wrap role="radiogroup" aria-label="Kind of calories">
        {ENERGY_KINDS.map(({ energyKind, label }) => (
          <ChoiceChip
            key={energyKind}
            grow
            label={label}
            isSelected={energyKind === form.energyKind}
            onPress={() => updateForm((currentForm) => ({ ...currentForm, energyKind }))}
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
            onOverride={(metText) => fieldHandlers.changeText('metOverride', metText)}
          />
        </>
      )}
    </Column>
  );
}
