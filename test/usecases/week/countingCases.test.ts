import { expect, it } from 'vitest';

import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';

import fixture from '../../fixtures/counting-cases.json';
import { createTestContext } from '../../support/testContext';
import { importRecords } from '../import/importHelpers';

it.each(fixture.cases)('counts $title', async ({ records, expectedMetHours }) => {
  const context = await createTestContext();
  expect(await importRecords(context, records)).not.toEqual([]);
  const { summary } = await loadWeekOverview(context, '2026-12-07');
  expect(summary.totalMetH).toBeCloseTo(expectedMetHours, 3);
});
