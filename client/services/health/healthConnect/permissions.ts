import { withStoreTimeout } from '../storeTimeout';
import { PermissionDenied, type HealthAccess } from '../types';
import type { HealthConnectLibrary } from './library';

type PermissionRequest = Parameters<HealthConnectLibrary['requestPermission']>[0];
export type ReadableTypes = ReadonlySet<PermissionRequest[number]['recordType']>;

/** Each entry needs its `android.permission.health` permission in app.json. */
const READ_REQUEST: PermissionRequest = [
  { accessType: 'read', recordType: 'ExerciseSession' },
  { accessType: 'read', recordType: 'HeartRate' },
  { accessType: 'read', recordType: 'TotalCaloriesBurned' },
  { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
  { accessType: 'read', recordType: 'BackgroundAccessPermission' },
  { accessType: 'read', recordType: 'ReadHealthDataHistory' },
];

export async function getReadableTypes(library: HealthConnectLibrary): Promise<ReadableTypes> {
  const permissions = await withStoreTimeout(library.getGrantedPermissions());
  return new Set(
    permissions
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType),
  );
}

/** Every permission but the one for sessions is optional. */
function canImport(readableTypes: ReadableTypes): boolean {
  return readableTypes.has('ExerciseSession');
}

export async function requestReadAccess(library: HealthConnectLibrary): Promise<HealthAccess> {
  await library.requestPermission(READ_REQUEST);
  return canImport(await getReadableTypes(library)) ? 'granted' : 'denied';
}

/** Shows no prompt. Rejects with `PermissionDenied` when sessions cannot be read. */
export async function requireReadAccess(library: HealthConnectLibrary): Promise<ReadableTypes> {
  const readableTypes = await getReadableTypes(library);
  if (!canImport(readableTypes)) {
    throw new PermissionDenied('Health Connect read permission for ExerciseSession is not granted');
  }
  return readableTypes;
}
