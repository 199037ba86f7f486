import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { NumberField } from '@/components/ui/NumberField';
import { UnitChoice } from '@/components/ui/UnitChoice';
import { listWeightReadings } from '@/domain/input/inputParsers';
import { WEIGHT_UNITS } from '@/domain/profile/profile';
import { formatWeight, formatWeightConversion } from '@/domain/profile/weight';
import {
  hasPoundsField,
  isWeightReinterpreted,
  setWeightText,
  setWeightUnit,
  validateWeightForm,
  type WeightField,
  type WeightForm,
} from '@/domain/profile/weightForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useAppearance';
import { bindField, type FormFields } from '@/hooks/useFormFields';

const UNIT_LABELS = { st: 'stone' };

interface WeightFormProps<Form extends WeightForm> {
  form: Form;
  onChange: (form: Form) => void;
}

interface WeightFieldsProps<Form extends WeightForm> extends WeightFormProps<Form> {
  fields: FormFields<WeightField>;
}

export function WeightUnitChoice<Form extends WeightForm>({
  form,
  onChange,
}: WeightFormProps<Form>): ReactNode {
  return (
    <UnitChoice
      label="Unit"
      units={WEIGHT_UNITS}
      unitLabels={UNIT_LABELS}
      value={form.weightUnit}
      onChange={(unit) => onChange(setWeightUnit(form, unit))}
    />
  );
}

/** Stones and pounds have a field each, because a number pad has no separator for them. */
export function WeightFields<Form extends WeightForm>({
  form,
  onChange,
  fields,
}: WeightFieldsProps<Form>): ReactNode {
  const isInline = !useIsLargeText();
  const { weightUnit } = form;
  const weight = validateWeightForm(form);
  const unitNotice =
    weight.ok && isWeightReinterpreted(form)
      ? `The number you typed now means ${formatWeight(weight.value, weightUnit)}.`
      : null;
  useAnnouncement(unitNotice);

  return (
    <Column gap="xs">
      <Column style={isInline && styles.inline}>
        <Column grow={isInline}>
          <NumberField
            {...bindField(fields.controller, 'weight', (text) =>
              onChange(setWeightText(form, 'weight', text)),
            )}
            isLabelHidden
            label={weightUnit === 'st' ? 'Weight in stones' : 'Weight'}
            unit={weightUnit}
            keyboardType={weightUnit === 'st' ? 'number-pad' : 'decimal-pad'}
            value={form.weight}
            readings={listWeightReadings(form.weight, weightUnit)}
            error={fields.visibleErrors.weight}
          />
        </Column>
        {hasPoundsField(form) && (
          <Column grow={isInline}>
            <NumberField
              {...bindField(fields.controller, 'weightPounds', (text) =>
                onChange(setWeightText(form, 'weightPounds', text)),
              )}
              isLabelHidden
              label="And pounds"
              unit="lb"
              value={form.weightPounds}
              error={fields.visibleErrors.weightPounds}
            />
          </Column>
        )}
      </Column>
      <AppText variant="caption" color="textMuted">
        {weight.ok
          ? `${formatWeightConversion(weight.value, weightUnit)}.`
          : 'Used to turn calories into MET-hours.'}
      </AppText>
      {unitNotice !== null && (
        <AppText aria-live="polite" variant="captionStrong" color="accentText">
          {unitNotice}
        </AppText>
      )}
    </Column>
  );
}

// A style rather than `Row`, so that a change of text size does not remount the fields.
const styles = StyleSheet.create({ inline: { flexDirection: 'row' } });
