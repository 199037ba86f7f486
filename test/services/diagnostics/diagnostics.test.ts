import * as fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { createDiagnostics } from '@/services/diagnostics/createDiagnostics';
import { getErrorCode } from '@/services/diagnostics/getErrorCode';
import { PermissionDenied } from '@/services/health/types';

import { createMemoryDiagnosticsPlatform } from '../../support/memoryDiagnosticsPlatform';

const clock = { getCurrentTime: () => new Date('2027-01-07T12:00:00Z') };
const createError = (message, fields = {}) => Object.assign(new Error(message), fields);
const listStoredOperations = (platform) =>
  createDiagnostics(clock, platform)
    .listEvents()
    .map(({ operation }) => operation);

it.each([
  [createError('Error Domain=com.apple.healthkit Code=6 "Protected health data"'), 'HKError_6'],
  [
    createError('API call quota exceeded, availableQuota: 0.4', { code: 'UNDERLYING_ERROR' }),
    'UNDERLYING_ERROR QUOTA_EXCEEDED',
  ],
  [
    new PermissionDenied('', { cause: createError('', { code: 'PERMISSION_ERROR' }) }),
    'PermissionDenied > PERMISSION_ERROR',
  ],
  [new RangeError('weightKg is 83.7, Code=83'), 'RangeError'],
  [createError('', { name: 'Walking at 07:40', code: 837 }), 'Error'],
  ['swimming', 'Error'],
  [null, 'Error'],
])('reduces %s to %s', (error, expectedCode) => {
  expect(getErrorCode(error)).toBe(expectedCode);
});

it('copies nothing from a message, a stack or a cause that is text', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (text) => {
      expect(getErrorCode(createError(text, { stack: text, cause: text }))).toBe('Error > Error');
    }),
  );
});

it('ends a cyclic chain of causes', () => {
  const error = new TypeError();
  error.cause = error;
  expect(getErrorCode(error).split(' > ')).toHaveLength(4);
});

it('keeps the last 200 events, with only the declared fields, across a restart', () => {
  const platform = createMemoryDiagnosticsPlatform();
  const diagnostics = createDiagnostics(clock, platform);
  const fields = { operation: 'importWorkouts', trigger: 'user' };
  for (let index = 0; index < 205; index++) {
    diagnostics.recordEvent({ ...fields, skippedRecordCount: index, weightKg: 83.7 });
  }

  const events = createDiagnostics(clock, platform).listEvents();
  expect(events).toHaveLength(200);
  expect(events[0]).toEqual({
    ...fields,
    time: '2027-01-07T12:00:00.000Z',
    errorCode: null,
    skippedRecordCount: 5,
  });

  diagnostics.deleteEvents();
  expect([diagnostics.listEvents(), platform.log]).toEqual([[], '']);
});

it('keeps the complete lines of a truncated log, and reports a damaged one', () => {
  const platform = createMemoryDiagnosticsPlatform();
  const diagnostics = createDiagnostics(clock, platform);
  diagnostics.recordEvent({ operation: 'saveWorkout' });
  diagnostics.recordEvent({ operation: 'saveProfile' });

  platform.log = platform.log.slice(0, -10);
  expect(listStoredOperations(platform)).toEqual(['saveWorkout']);
  platform.log = '\0\0\n';
  expect(listStoredOperations(platform)).toEqual(['readDiagnosticsLog']);
});

it('stores an event that the disk rejected with the next one', () => {
  const platform = createMemoryDiagnosticsPlatform();
  const diagnostics = createDiagnostics(clock, platform);
  vi.spyOn(platform, 'writeLog').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  diagnostics.recordEvent({ operation: 'saveWorkout' });
  diagnostics.recordEvent({ operation: 'saveProfile' });

  expect(listStoredOperations(platform)).toEqual(['saveWorkout', 'saveProfile']);
});
