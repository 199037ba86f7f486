import { expect, it } from 'vitest';

import { getZoneStartRates } from '@/domain/scoring/heartRate';

it.each([
  [60, 170, 148, 159],
  [70, 153, 137, 145],
])('starts the zones of heart rates %i to %i at %i and %i', (restingHr, maxHr, z4Bpm, z5Bpm) => {
  expect(getZoneStartRates({ restingHr, maxHr })).toEqual({ z4Bpm, z5Bpm });
});
