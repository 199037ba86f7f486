import { expect, it } from 'vitest';

import { getTargetProgress } from '@/domain/week/protocol';

it.each([
  [0, '0', 'below'],
  [19.94, '19.9', 'below'],
  [19.95, '20', 'rounded-up'],
  [19.999999999999996, '20', 'reached'],
  [31.25, '31.3', 'reached'],
])('displays %d of a target of 20 as %s, %s', (value, valueText, status) => {
  expect(getTargetProgress(value, 20)).toEqual({ valueText, status });
});
