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
    validateWeightForm({ ...createWeightForm(null, 'st'), weight, weightPounds });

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

it.each([
  [74.84274105, 'kg', 'weight', '74,8 '],
  [70, 'lb', 'weight', '154.30'],
  [69.85, 'st', 'weightPounds', ''],
] as const)('keeps %d kg when, in %s, its %s is retyped as "%s"', (weightKg, unit, field, text) => {
  const form = setWeightText(createWeightForm(weightKg, unit), field, text);
  expect(validateWeightForm(form).value).toBe(weightKg);
});

describe('setWeightUnit', () => {
  it.each([
    ['lb', { weight: '154.3', weightPounds: '' }],
    ['st', { weight: '11', weightPounds: '0.3' }],
  ] as const)('converts an unedited stored weight to %s', (unit, expected) => {
    const form = setWeightUnit(createWeightForm(70, 'kg'), unit);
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
            (current, unit) => setWeightUnit(current, unit),
            createWeightForm(weightKg, 'kg'),
          );
          expect(validateWeightForm(form).value).toBe(weightKg);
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
    const form = setWeightUnit(typedForm, 'lb');
    expect(validateWeightForm(form).value).toBe(74.84274105);
    expect(isWeightReinterpreted(form)).toBe(true);
    expect(isWeightReinterpreted(setWeightUnit(form, 'kg'))).toBe(false);
  });

  it.each([
    ['st', '11', '4', 'kg', { weight: '71.7' }, 71.66759446],
    ['st', '11', '4', 'lb', { weight: '158' }, 71.66759446],
    ['kg', '72', '', 'st', { weight: '11', weightPounds: '4.7' }, 72],
  ] as const)(
    'converts a weight typed in %s as "%s" and "%s" to %s, where that number is invalid',
    (typedUnit, weight, weightPounds, unit, expectedTexts, expectedKg) => {
      const initialForm = { ...createWeightForm(80, typedUnit), weightPounds };
      const form = setWeightUnit(setWeightText(initialForm, 'weight', weight), unit);
      expect(form).toMatchObject(expectedTexts);
      for (const nextUnit of WEIGHT_UNITS) {
        expect(validateWeightForm(setWeightUnit(form, nextUnit)).value).toBe(expectedKg);
      }
    },
  );

  it('keeps stones that were typed before their unit was selected', () => {
    const typedForm = setWeightText(createWeightForm(80, 'kg'), 'weight', '11');
    expect(setWeightUnit(typedForm, 'st')).toMatchObject({ weight: '11', weightPounds: '' });
  });

  it('does not reinterpret a number typed with its unit', () => {
    const typedForm = setWeightText(createWeightForm(null, 'kg'), 'weight', '70 kg');
    const form = setWeightUnit(typedForm, 'lb');
    expect(validateWeightForm(form).value).toBe(70);
    expect(isWeightReinterpreted(form)).toBe(false);
  });
});
