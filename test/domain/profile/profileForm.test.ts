import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createProfileForm,
  hasUnsavedChanges,
  isWeightReinterpreted,
  setProfileText,
  setWeightUnit,
  validateProfileForm,
} from '@/domain/profile/profileForm';
import { formatWeightConversion } from '@/domain/profile/weight';

import { SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';

const CURRENT_YEAR = 2027;

function fillForm(texts, stored = null) {
  return Object.entries(texts).reduce(
    (form, [field, text]) => setProfileText(form, field, text),
    createProfileForm(stored),
  );
}

function validateTexts(texts) {
  return validateProfileForm(
    fillForm({ weight: '70', birthYear: '1960', ...texts }),
    null,
    CURRENT_YEAR,
  );
}

describe('validateProfileForm', () => {
  it('needs only a weight and a birth year', () => {
    expect(validateTexts({ restingHr: '  ' }).value).toEqual({
      weightKg: 70,
      weightUnit: 'kg',
      birthYear: 1960,
      restingHr: 70,
      restingHrSource: 'default',
      maxHr: 153,
      maxHrSource: 'age',
      weekStart: 1,
    });
  });

  it('accepts decimal commas, units and full-width digits', () => {
    const texts = { weight: ' 70,5 kg ', birthYear: '１９６０', restingHr: '70 bpm', maxHr: '153' };
    expect(validateTexts(texts).value).toMatchObject({
      weightKg: 70.5,
      birthYear: 1960,
      restingHr: 70,
      restingHrSource: 'entered',
      maxHr: 153,
      maxHrSource: 'entered',
    });
  });

  it('reports only the required fields of an empty form', () => {
    expect(validateTexts({ weight: '', birthYear: '' }).error).toEqual({
      weight: 'Enter a weight between 25 and 300 kg.',
      birthYear: 'Enter a four-digit birth year between 1907 and 2009.',
    });
  });

  it.each([
    ['weight', '24.9'],
    ['weight', '11 st 4'],
    ['birthYear', '60'],
    ['birthYear', '2010'],
    ['restingHr', '29'],
    ['restingHr', '60.5'],
    ['maxHr', '231'],
    ['maxHr', 'unknown'],
  ])('rejects %s "%s" at that field alone', (field, text) => {
    expect(Object.keys(validateTexts({ [field]: text }).error)).toEqual([field]);
  });

  it.each([
    [
      { restingHr: '153' },
      { restingHr: 'Enter a resting heart rate below your estimated maximum of 153.' },
    ],
    [
      { maxHr: '70' },
      { maxHr: 'Enter a maximum heart rate above your assumed resting rate of 70.' },
    ],
    [
      { restingHr: '170', maxHr: '60' },
      {
        restingHr: 'Enter a resting heart rate below your maximum of 60.',
        maxHr: 'Enter a maximum heart rate above your resting rate of 170.',
      },
    ],
  ])('requires a resting rate below the maximum for %j', (texts, expected) => {
    expect(validateTexts(texts).error).toEqual(expected);
  });

  it('keeps an age-based maximum in step with the current year', () => {
    const stored = { ...SAMPLE_PROFILE, maxHr: 153, maxHrSource: 'age' };
    expect(validateProfileForm(createProfileForm(stored), stored, 2030).value).toMatchObject({
      maxHr: 150,
      maxHrSource: 'age',
    });
  });
});

describe('setWeightUnit', () => {
  it('converts an unedited stored weight', () => {
    const form = setWeightUnit(createProfileForm(SAMPLE_PROFILE), 'lb', SAMPLE_PROFILE);
    expect(form.weight).toBe('154.3');
    expect(isWeightReinterpreted(form)).toBe(false);
  });

  it('preserves the exact stored weight through any sequence of units', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 25, max: 300, noNaN: true }),
        fc.array(fc.constantFrom('kg', 'lb')),
        (weightKg, units) => {
          const stored = { ...SAMPLE_PROFILE, weightKg };
          const form = units.reduce(
            (current, unit) => setWeightUnit(current, unit, stored),
            createProfileForm(stored),
          );
          expect(validateProfileForm(form, stored, CURRENT_YEAR).value.weightKg).toBe(weightKg);
        },
      ),
      // Both bounds round to a pound value outside the range.
      {
        seed: 1,
        examples: [
          [25, ['lb']],
          [300, ['lb']],
        ],
      },
    );
  });

  it.each([null, { ...SAMPLE_PROFILE, weightKg: 165 }])(
    'keeps a typed number and reports its new meaning (%#)',
    (stored) => {
      const form = setWeightUnit(
        fillForm({ weight: '165', birthYear: '1960' }, stored),
        'lb',
        stored,
      );
      const { weightKg } = validateProfileForm(form, stored, CURRENT_YEAR).value;
      expect(weightKg).toBe(74.84274105);
      expect(formatWeightConversion(weightKg, 'lb')).toBe('165\u00A0lb is 74.8\u00A0kg');
      expect(isWeightReinterpreted(form)).toBe(true);
      expect(isWeightReinterpreted(setWeightUnit(form, 'kg', stored))).toBe(false);
    },
  );

  it('does not reinterpret a number typed with its unit', () => {
    const form = setWeightUnit(fillForm({ weight: '70 kg', birthYear: '1960' }), 'lb', null);
    expect(validateProfileForm(form, null, CURRENT_YEAR).value.weightKg).toBe(70);
    expect(isWeightReinterpreted(form)).toBe(false);
  });
});

describe('hasUnsavedChanges', () => {
  it.each([
    [{}, false],
    [{ weight: '70,0' }, false],
    [{ weight: '70.04' }, true],
    [{ weight: '' }, true],
    [{ restingHr: '' }, true],
  ])('for %j returns %s', (texts, expected) => {
    expect(hasUnsavedChanges(fillForm(texts, SAMPLE_PROFILE), SAMPLE_PROFILE, CURRENT_YEAR)).toBe(
      expected,
    );
  });
});
