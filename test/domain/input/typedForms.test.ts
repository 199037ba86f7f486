import { expect, it } from 'vitest';

import { getWeightMessage } from '@/domain/input/inputMessages';
import {
  parseBirthYear,
  parseDuration,
  parseEnergy,
  parseHeartRate,
  parseWeight,
} from '@/domain/input/inputParsers';

const getOutcome = (result) => (result.ok ? result.value : result.error);

it.each([
  ['45 Minutes', 45],
  ['45mins.', 45],
  ['\u00A045\u202F', 45],
  ['۴۵', 45],
  ['0:45', 45],
  ['１：１５', 75],
  ['1H15', 75],
  ['1 hour and 5 minutes', 65],
  ['2 hrs', 120],
  ['1,25 h', 75],
  ['1.5 min', 1.5],
  ['5', 5],
  ['1,5', 'ambiguous'],
  ['1.30h', 'ambiguous'],
  ['1:15 min', 'malformed'],
  ['1h 75', 'malformed'],
  ['3 0', 'malformed'],
  ['3²', 'malformed'],
  ['30 km', 'malformed'],
  ['min', 'malformed'],
  ['30:00', 'out-of-range'],
  ['1,200 min', 'out-of-range'],
  ['  ', 'empty'],
])('parses the duration %j as %s', (text, expected) => {
  expect(getOutcome(parseDuration(text))).toBe(expected);
});

it.each([
  ['1,200.5', 1200.5],
  ['1.200,5 KCAL', 1200.5],
  ['١٬٢٠٠', 1200],
  ['245 Calories', 245],
  ['12,000', 'out-of-range'],
  ['1,200,5', 'malformed'],
])('parses the energy %j as %s', (text, expected) => {
  expect(getOutcome(parseEnergy(text))).toBe(expected);
});

it.each([
  ['100', 'lb', 45.359237],
  ['70 KG', 'lb', 70],
  ['100 Lbs', 'kg', 45.359237],
  ['70,500', 'kg', 70.5],
  ['70 kg lb', 'kg', 'malformed'],
  ['11 st 4', 'lb', 'malformed'],
])('parses the weight %j in %s as %s', (text, unit, expected) => {
  expect(getOutcome(parseWeight(text, unit))).toBe(expected);
});

it('states a range in pounds whose bounds are accepted', () => {
  expect(getWeightMessage('lb')).toBe('Enter a weight between 56 and 661 lb.');
  expect(['55', '56', '661', '662'].map((text) => parseWeight(text, 'lb').ok)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it.each([
  ['30', 30],
  ['230BPM', 230],
  ['231', 'out-of-range'],
])('parses the heart rate %j as %s', (text, expected) => {
  expect(getOutcome(parseHeartRate(text))).toBe(expected);
});

it.each([
  ['1907', 1907],
  [' 2009 ', 2009],
  ['1906', 'out-of-range'],
  ['2010', 'out-of-range'],
  ['58', 'out-of-range'],
])('parses the birth year %j as %s', (text, expected) => {
  expect(getOutcome(parseBirthYear(text, 2027))).toBe(expected);
});
