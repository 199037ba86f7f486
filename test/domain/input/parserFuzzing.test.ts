import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  parseBirthYear,
  parseDuration,
  parseEnergy,
  parseHeartRate,
  parseMet,
  parseWeight,
} from '@/domain/input/inputParsers';

const FRAGMENTS = fc.oneof(
  fc.nat({ max: 20 }).map(String),
  fc.nat({ max: 2100 }).map(String),
  fc.constantFrom(
    ...'.,: -+/½eh٣５',
    'min',
    'kcal',
    'kJ',
    'st',
    'bpm',
    'kg',
    'lb',
    '0x',
    'Infinity',
    'NaN',
  ),
);
const TEXTS = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: FRAGMENTS, maxLength: 4 }));

it.each([
  ['duration', parseDuration, 1, 600],
  ['energy', parseEnergy, 0, 5000],
  ['heart rate', parseHeartRate, 30, 230],
  ['MET', parseMet, 1.5, 18],
  ['weight in kg', (text) => parseWeight(text, 'kg'), 25, 300],
  ['weight in lb', (text) => parseWeight(text, 'lb'), 25, 300],
  ['weight in st', (text) => parseWeight(text, 'st'), 25, 300],
  ['birth year', (text) => parseBirthYear(text, 2027), 1907, 2009],
])('the %s parser never throws and accepts only values in its range', (_, parseText, min, max) => {
  let acceptedCount = 0;
  fc.assert(
    fc.property(TEXTS, (text) => {
      const result = parseText(text);
      if (result.ok) acceptedCount++;
      return !result.ok || (result.value >= min && result.value <= max);
    }),
    { numRuns: 5000 },
  );
  expect(acceptedCount).toBeGreaterThan(0);
});
