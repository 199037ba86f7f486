import { expect, it } from 'vitest';

import { stepDayCountText, stepDurationText } from '@/domain/input/durationStep';
import {
  getBirthYearMessage,
  getDayCountMessage,
  getDurationMessage,
  getEnergyMessage,
  getHeartRateMessage,
  getMetMessage,
  getWeightMessage,
} from '@/domain/input/inputMessages';
import {
  listDurationReadings,
  listWeightReadings,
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
  ['32:15', 32.25],
  ['0:32:15', 32.25],
  ['01:05:30', 65.5],
  ['32:15.60', 32.26],
  ['45:00', 45],
  ['4:59', 299],
  ['11:00', 11],
  ['5:30 min', 5.5],
  ['5:30 hrs', 330],
  ['32 min 15 sec', 32.25],
  ['32’15”', 32.25],
  ['1h 5m 30s', 65.5],
  ['1 1/2 hours', 90],
  ['1½ hrs', 90],
  ['3/4 hour', 45],
  ['22 1/2', 22.5],
  ['Half an hour', 30],
  ['5:00', 'ambiguous'],
  ['10:59', 'ambiguous'],
  ['1:15 min', 'ambiguous'],
  ['1/0 hours', 'malformed'],
  ['11/2 hours', 'malformed'],
  ['0:32:75', 'malformed'],
  ['30-40', 'malformed'],
  ['30'.padEnd(40), 30],
  ['30'.padEnd(41), 'malformed'],
  ['1h 75', 'malformed'],
  ['3 0', 'malformed'],
  ['3²', 'malformed'],
  ['30 km', 'malformed'],
  ['min', 'malformed'],
  ['30:00:00', 'out-of-range'],
  ['0.0', 'out-of-range'],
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
  ['11 st 4', 'kg', 71.66759446],
  ['11st4lb', 'lb', 71.66759446],
  ['11 stone and 4 pounds', 'st', 71.66759446],
  ['11 4', 'st', 71.66759446],
  ['11:04', 'st', 71.66759446],
  ['11 st 4½', 'st', 71.894390645],
  ['11', 'st', 69.85322498],
  ['11½', 'st', 73.02837157],
  ['11.5 stone', 'kg', 73.02837157],
  ['70 kg', 'st', 70],
  ['11.4', 'st', 'ambiguous'],
  ['11.10 st', 'kg', 'ambiguous'],
  ['11 4', 'kg', 'malformed'],
  ['11 st 14', 'st', 'malformed'],
  ['70', 'st', 'out-of-range'],
])('parses the weight %j in %s as %s', (text, unit, expected) => {
  expect(getOutcome(parseWeight(text, unit))).toBe(expected);
});

it('states a range in pounds whose bounds are accepted', () => {
  expect(getWeightMessage('out-of-range', 'lb')).toBe('Enter a weight between 56 and 661 lb.');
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

it.each([
  ['10:00', { '10 minutes': 10, '10 hours': 600 }],
  ['5:30', { '5 minutes 30 seconds': 5.5, '5 hours 30 minutes': 330 }],
  ['10:30', { '10 minutes 30 seconds': 10.5 }],
  ['1.30', { '1 hour 30 minutes': 90, '1 hour 18 minutes': 78, '1 minute 30 seconds': 1.5 }],
  ['1.30h', { '1 hour 30 minutes': 90, '1 hour 18 minutes': 78 }],
  ['1 1/2', { '1 hour 30 minutes': 90, '1 minute 30 seconds': 1.5 }],
  ['2.00', { '2 hours': 120, '2 minutes': 2 }],
  ['0,5', { '30 minutes': 30 }],
  ['45', {}],
])('offers each valid reading of the duration %j', (text, expected) => {
  expect(
    listDurationReadings(text).map((reading) => [
      reading.label,
      getOutcome(parseDuration(reading.text)),
    ]),
  ).toEqual(Object.entries(expected));
});

it('offers pounds and a fraction of a stone for a decimal in stones', () => {
  expect(
    listWeightReadings('11.4', 'st').map(({ label, text }) => [
      label,
      getOutcome(parseWeight(text, 'st')),
    ]),
  ).toEqual([
    ['11 st 4 lb', 71.66759446],
    ['11 st 5.6 lb', 72.393342252],
  ]);
});

it.each([
  ['520 kJ', 'kcal', 124.283],
  ['520', 'kJ', 124.283],
  ['520 kcal', 'kJ', 520],
  ['20,920 kilojoules', 'kcal', 5000],
])('parses the energy %j in %s as %d kcal', (text, unit, expected) => {
  expect(getOutcome(parseEnergy(text, unit))).toBeCloseTo(expected, 3);
});

it('states the range of energy in the selected unit', () => {
  expect(getEnergyMessage('out-of-range', 'kJ')).toBe('Enter kilojoules between 0 and 20920 kJ.');
});

it.each([
  ['duration', getDurationMessage],
  ['energy', getEnergyMessage],
  ['weight', (error) => getWeightMessage(error, 'st')],
  ['heart rate', getHeartRateMessage],
  ['MET', getMetMessage],
  ['day count', getDayCountMessage],
  ['birth year', (error) => getBirthYearMessage(error, 2027)],
])('gives an example for a malformed %s and the range for one out of range', (_, getMessage) => {
  expect(getMessage('malformed')).toContain('such as');
  expect(getMessage('malformed')).not.toContain('between');
  expect(getMessage('out-of-range')).toContain('between');
});

it.each([
  ['32:15', 1, '37.25'],
  ['12.5', -1, '7.5 min'],
  ['', 1, '5'],
  ['0', 1, '5'],
  ['600', 1, '600'],
  ['5:30', 1, '5:30'],
  ['3215', -1, '3215'],
  ['forty', 1, 'forty'],
])('steps the duration %j by %d to %j', (text, direction, expected) => {
  expect(stepDurationText(text, direction)).toBe(expected);
});

it.each([
  ['5 days', 1, '6'],
  ['7', 1, '7'],
  ['2.5', -1, '2.5'],
])('steps the day count %j by %d to %j', (text, direction, expected) => {
  expect(stepDayCountText(text, direction)).toBe(expected);
});
