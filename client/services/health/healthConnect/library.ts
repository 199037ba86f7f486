import type { RecordResult } from 'react-native-health-connect';

export type HealthConnectLibrary = Pick<
  typeof import('react-native-health-connect'),
  | 'getSdkStatus'
  | 'initialize'
  | 'requestPermission'
  | 'getGrantedPermissions'
  | 'readRecords'
  | 'getChanges'
>;

export type ExerciseSession = RecordResult<'ExerciseSession'>;

/** The library derives `code` from the class of the native exception. */
export function hasErrorCode(
  error: unknown,
  code: 'PERMISSION_ERROR' | 'ARGUMENT_VALIDATION_ERROR',
): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
