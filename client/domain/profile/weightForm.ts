import { getWeightMessage } from '@/domain/input/inputMessages';
import { parseWeight } from '@/domain/input/inputParsers';
import { normalizeText } from '@/domain/input/numberText';
import { createFailure, createSuccess, type Result } from '@/domain/result';

import { LB_PER_STONE, type WeightUnit } from './profile';
import { formatWeightParts } from './weight';

export const WEIGHT_FIELDS = ['weight', 'weightPounds'] as const;
export type WeightField = (typeof WEIGHT_FIELDS)[number];

/** With the unit 'st', `weight` holds the stones and `weightPounds` the remaining pounds. */
export interface WeightForm extends Record<WeightField, string> {
  weightUnit: WeightUnit;
  /** The unit that was selected when the weight was typed. Null while it is unedited. */
  typedWeightUnit: WeightUnit | null;
}

type WeightErrors = Partial<Record<WeightField, string>>;

export function createWeightForm(storedKg: number | null, weightUnit: WeightUnit): WeightForm {
  const [weight, weightPounds = ''] =
    storedKg === null ? [''] : formatWeightParts(storedKg, weightUnit);
  return { weight, weightPounds, weightUnit, typedWeightUnit: null };
}

export function setWeightText<Form extends WeightForm>(
  form: Form,
  field: WeightField,
  text: string,
): Form {
  return { ...form, [field]: text, typedWeightUnit: form.weightUnit };
}

/** Converts an unedited stored weight. A typed number stays: the user is now selecting its unit. */
export function setWeightUnit<Form extends WeightForm>(
  form: Form,
  weightUnit: WeightUnit,
  storedKg: number | null,
): Form {
  return form.typedWeightUnit === null
    ? { ...form, ...createWeightForm(storedKg, weightUnit) }
    : { ...form, weightUnit };
}

/** False when `weight` states the whole weight, as "11 st 4" does. */
export function hasPoundsField({ weight, weightUnit }: WeightForm): boolean {
  return weightUnit === 'st' && /^\d*$/.test(normalizeText(weight));
}

function joinWeightText(form: WeightForm): string {
  const hasPounds = hasPoundsField(form) && form.weight.trim() && form.weightPounds.trim();
  return hasPounds ? `${form.weight} st ${form.weightPounds}` : form.weight;
}

/** Returns kilograms. The rounded text of `storedKg` gives exactly `storedKg`. */
export function validateWeightForm(
  form: WeightForm,
  storedKg: number | null,
): Result<number, WeightErrors> {
  const text = joinWeightText(form);
  if (storedKg !== null && text === joinWeightText(createWeightForm(storedKg, form.weightUnit))) {
    return createSuccess(storedKg);
  }
  const result = parseWeight(text, form.weightUnit);
  if (result.ok) return result;
  return createFailure(
    result.error === 'malformed' && hasPoundsField(form)
      ? { weightPounds: `Enter a number of pounds below ${LB_PER_STONE}.` }
      : { weight: getWeightMessage(result.error, form.weightUnit) },
  );
}

/** True when a unit selected after typing has turned the text into a different valid weight. */
export function isWeightReinterpreted(form: WeightForm): boolean {
  const [current, original] = [form.weightUnit, form.typedWeightUnit ?? form.weightUnit].map(
    (weightUnit) => {
      const result = validateWeightForm({ ...form, weightUnit }, null);
      return result.ok ? result.value : null;
    },
  );
  return current !== null && current !== original;
}
