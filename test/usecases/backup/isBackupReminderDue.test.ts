import { expect, it } from 'vitest';

import { DEFAULT_SETTINGS } from '@/domain/profile/settings';
import { isBackupReminderDue } from '@/usecases/backup/isBackupReminderDue';

import { createTestContext } from '../../support/testContext';
import { setSuiteTimeZone } from '../../support/timeZones';

const WORKOUTS = [
  { start: '2026-01-01T09:00:00+00:00', source: 'health', externalId: 'record' },
  { start: '2026-10-15T09:00:00+00:00' },
  { start: '2026-11-05T09:00:00+00:00' },
];

setSuiteTimeZone('UTC');

it.each([
  [{}, '2027-01-06', false],
  [{}, '2027-01-07', true],
  [{ backupReminderDismissedAt: '2027-01-07T12:00:00.000Z' }, '2027-03-31', false],
  [{ backupReminderDismissedAt: '2027-01-07T12:00:00.000Z' }, '2027-04-01', true],
  [{ lastBackupAt: '2026-10-20T12:00:00.000Z' }, '2027-01-27', false],
  [{ lastBackupAt: '2026-10-20T12:00:00.000Z' }, '2027-01-28', true],
  [{ lastBackupAt: '2026-11-06T12:00:00.000Z' }, '2030-01-01', false],
])('with %o on %s is %s', async (settings, today, isDue) => {
  const context = await createTestContext({ workouts: WORKOUTS });
  expect(await isBackupReminderDue(context, { ...DEFAULT_SETTINGS, ...settings }, today)).toBe(
    isDue,
  );
});
