import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { WEIGHT_UNITS } from '@/domain/profile/profile';
import { formatWeight, formatWeightConversion } from '@/domain/profile/weight';
import {
  createWeightForm,
  isWeightReinterpreted,
  setWeightText,
  setWeightUnit,
  validateWeightForm,
} from '@/domain/profile/weightForm';

describe('stones and pounds', () => {
  const validateTexts = (weight, weightPounds) =>
    validateWeightForm({ ...createWeightForm(null, 'st'), weight, weightPounds }, null);

  it.each([
    ['11', '4', '11 st 4 lb is 71.7 kg'],
    ['11', '', '11 st is 69.9 kg'],
    ['11', '0', '11 st is 69.9 kg'],
    [' ١١ ', '4,5 lb', '11 st 4.5 lb is 71.9 kg'],
    ['11 st 4', '9', '11 st 4 lb is 71.7 kg'],
    ['70 kg', '9', '11 st 0.3 lb is 70 kg'],
  ])('reads "%s" and "%s" as %s', (stones, pounds, expected) => {
    const { value } = validateTexts(stones, pounds);
    expect(formatWeightConversion(value, 'st').replaceAll('\u00A0', ' ')).toBe(expected);
  });

  it.each([
    ['11', '14', 'weightPounds', /below 14/],
    ['', '4', 'weight', /between 4 and 47 st/],
    ['165', '', 'weight', /between 4 and 47 st/],
    ['11.4', '', 'weight', /pounds or part of a stone/],
  ])('rejects "%s" and "%s" at %s', (stones, pounds, field, message) => {
    expect(validateTexts(stones, pounds).error).toEqual({
      [field]: expect.stringMatching(message),
    });
  });

  it('carries pounds that round to 14 into the stones', () => {
    expect(formatWeight(76.19, 'st')).toBe('12\u00A0st');
  });
});

describe('setWeightUnit', () => {
  it.each([
    ['lb', { weight: '154.3', weightPounds: '' }],
    ['st', { weight: '11', weightPounds: '0.3' }],
  ] as const)('converts an unedited stored weight to %s', (unit, expected) => {
    const form = setWeightUnit(createWeightForm(70, 'kg'), unit, 70);
    expect(form).toMatchObject(expected);
    expect(isWeightReinterpreted(form)).toBe(false);
  });

  it('preserves the exact stored weight through any sequence of units', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 25, max: 300, noNaN: true }),
        fc.array(fc.constantFrom(...WEIGHT_UNITS)),
        (weightKg, units) => {
          const form = units.reduce(
            (current, unit) => setWeightUnit(current, unit, weightKg),
            createWeightForm(weightKg, 'kg'),
          );
          expect(validateWeightForm(form, weightKg).value).toBe(weightKg);
        },
      ),
      // Both bounds round to a pound value outside the range.
      {
        seed: 1,
        examples: [
          [25, ['lb']],
          [300, ['st']],
        ],
      },
    );
  });

  it.each([null, 165])('keeps a typed number and reports its new meaning (%#)', (storedKg) => {
    const typedForm = setWeightText(createWeightForm(storedKg, 'kg'), 'weight', '165');
    const form = setWeightUnit(typedForm, 'lb', storedKg);
    expect(validateWeightForm(form, storedKg).value).toBe(74.84274105);
    expect(isWeightReinterpreted(form)).toBe(true);
    expect(isWeightReinterpreted(setWeightUnit(form, 'kg', storedKg))).toBe(false);
  });

  it('does not reinterpret a number typed with its unit', () => {
    const typedForm = setWeightText(createWeightForm(null, 'kg'), 'weight', '70 kg');
    const form = setWeightUnit(typedForm, 'lb', null);
    expect(validateWeightForm(form, null).value).toBe(70);
    expect(isWeightReinterpreted(form)).toBe(false);
  });
});
