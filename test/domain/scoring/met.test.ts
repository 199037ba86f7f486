import { expect, it } from 'vitest';

import {
  calculateRequiredMinutes,
  getEnergyWarning,
  getHighIntensityReason,
} from '@/domain/scoring/met';

const WALK = {
  activityType: 'walking',
  durationMin: 60,
  energyKcal: null,
  weightKg: 100,
  metOverride: null,
};

it.each([
  [{}, null],
  [{ energyKcal: 149 }, 'clamped-low'],
  [{ energyKcal: 150 }, 'unlikely-low'],
  [{ energyKcal: 175 }, null],
  [{ energyKcal: 700 }, null],
  [{ energyKcal: 701 }, 'unlikely-high'],
  [{ energyKcal: 1801 }, 'clamped-high'],
  [{ energyKcal: 1801, metOverride: 4 }, null],
  [{ energyKcal: 1500, activityType: 'other' }, null],
  [{ energyKcal: 1801, activityType: 'other' }, 'clamped-high'],
])('gives %o the energy warning %s', (fields, expected) => {
  expect(getEnergyWarning({ ...WALK, ...fields })).toBe(expected);
});

it.each([
  [{ met: 6, z4Min: 0, z5Min: 0 }, 'met'],
  [{ met: 5.99, z4Min: 9.7, z5Min: 0.3 }, 'heart-rate'],
  [{ met: 5.99, z4Min: 9.99, z5Min: 0 }, null],
])('gives %o the high-intensity reason %s', (input, expected) => {
  expect(getHighIntensityReason(input)).toBe(expected);
});

it.each([
  [3.5, [155, 343, 463]],
  [4.3, [126, 280, 377]],
  [2.7, [200, 445, 600]],
])('rounds the required minutes up at %d MET', (met, expected) => {
  expect([9, 20, 27].map((metHours) => calculateRequiredMinutes(metHours, met))).toEqual(expected);
});
