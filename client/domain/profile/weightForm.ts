import { getWeightMessage } from '@/domain/input/inputMessages';
import { parseWeight } from '@/domain/input/inputParsers';
import { normalizeText, type Interpretation } from '@/domain/input/numberText';
import { interpretWeight } from '@/domain/input/weightText';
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
  /** The unrounded weight from which the fields were last filled. */
  exactKg: number | null;
}

type WeightErrors = Partial<Record<WeightField, string>>;

export function createWeightForm(exactKg: number | null, weightUnit: WeightUnit): WeightForm {
  const [weight, weightPounds = ''] =
    exactKg === null ? [''] : formatWeightParts(exactKg, weightUnit);
  return { weight, weightPounds, weightUnit, typedWeightUnit: null, exactKg };
}

export function setWeightText<Form extends WeightForm>(
  form: Form,
  field: WeightField,
  text: string,
): Form {
  return { ...form, [field]: text, typedWeightUnit: form.weightUnit };
}

/** False when `weight` states the whole weight, as "11 st 4" does. */
export function hasPoundsField({ weight, weightUnit }: WeightForm): boolean {
  return weightUnit === 'st' && /^\d*$/.test(normalizeText(weight));
}

function joinWeightText(form: WeightForm): string {
  const hasPounds = hasPoundsField(form) && form.weight.trim() && form.weightPounds.trim();
  return hasPounds ? `${form.weight} st ${form.weightPounds}` : form.weight;
}

function interpretWeightForm(form: WeightForm): Interpretation {
  return interpretWeight(normalizeText(joinWeightText(form)), form.weightUnit);
}

/** Returns kilograms. The rounded value of `exactKg`, in any notation, gives `exactKg`. */
export function validateWeightForm(form: WeightForm): Result<number, WeightErrors> {
  const { exactKg, weightUnit } = form;
  const uneditedForm = createWeightForm(exactKg, weightUnit);
  if (exactKg !== null && interpretWeightForm(form) === interpretWeightForm(uneditedForm)) {
    return createSuccess(exactKg);
  }
  const result = parseWeight(joinWeightText(form), weightUnit);
  if (result.ok) return result;
  return createFailure(
    result.error === 'malformed' && hasPoundsField(form)
      ? { weightPounds: `Enter a number of pounds below ${LB_PER_STONE}.` }
      : { weight: getWeightMessage(result.error, weightUnit) },
  );
}

/**
 * Keeps a typed number, because the user may be selecting its unit. Converts an unedited weight,
 * and a typed one that is valid only in the previous unit.
 */
export function setWeightUnit<Form extends WeightForm>(form: Form, weightUnit: WeightUnit): Form {
  const weight = validateWeightForm(form);
  const relabelledForm = { ...form, weightUnit };
  const keepsText = form.typedWeightUnit !== null && validateWeightForm(relabelledForm).ok;
  return weight.ok && !keepsText
    ? { ...form, ...createWeightForm(weight.value, weightUnit) }
    : relabelledForm;
}

/** True when a unit selected after typing has turned the text into a different valid weight. */
export function isWeightReinterpreted(form: WeightForm): boolean {
  const [current, original] = [form.weightUnit, form.typedWeightUnit ?? form.weightUnit].map(
    (weightUnit) => {
      const result = validateWeightForm({ ...form, weightUnit, exactKg: null });
      return result.ok ? result.value : null;
    },
  );
  return current !== null && current !== original;
}
