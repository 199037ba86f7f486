import { expect, it } from 'vitest';

import { getZoneStartRates } from '@/domain/heartRate';
import { getTargetProgress } from '@/domain/protocol';

it.each([
  [0, '0', 'below'],
  [19.94, '19.9', 'below'],
  [19.95, '20', 'rounded-up'],
  [19.999999999999996, '20', 'reached'],
  [31.25, '31.3', 'reached'],
])('displays %d of a target of 20 as %s, %s', (value, valueText, status) => {
  expect(getTargetProgress(value, 20)).toEqual({ valueText, status });
});

it.each([
  [60, 170, 148, 159],
  [70, 153, 137, 145],
])('starts the zones of heart rates %i to %i at %i and %i', (restingHr, maxHr, z4Bpm, z5Bpm) => {
  expect(getZoneStartRates({ restingHr, maxHr })).toEqual({ z4Bpm, z5Bpm });
});
