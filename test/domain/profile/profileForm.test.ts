import { describe, expect, it } from 'vitest';

import {
  createEmptyProfileForm,
  createProfileForm,
  hasUnsavedChanges,
  validateProfileForm,
} from '@/domain/profile/profileForm';

import { SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';

const CURRENT_YEAR = 2027;

function fillForm(texts, stored = null) {
  return { ...(stored ? createProfileForm(stored) : createEmptyProfileForm('GB')), ...texts };
}

function validateTexts(texts) {
  return validateProfileForm(fillForm({ weight: '70', birthYear: '1960', ...texts }), CURRENT_YEAR);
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
    ['weight', 'heavy'],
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
    expect(validateProfileForm(createProfileForm(stored), 2030).value).toMatchObject({
      maxHr: 150,
      maxHrSource: 'age',
    });
  });
});

it.each([
  ['US', { weightUnit: 'lb', weightKg: 74.84274105, weekStart: 0 }],
  ['GB', { weightUnit: 'kg', weightKg: 165, weekStart: 1 }],
  ['EG', { weightUnit: 'kg', weightKg: 165, weekStart: 6 }],
])('takes the unit of "165" and the week start from region %s', (region, expected) => {
  const form = { ...createEmptyProfileForm(region), weight: '165', birthYear: '1960' };
  expect(validateProfileForm(form, CURRENT_YEAR).value).toMatchObject(expected);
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
