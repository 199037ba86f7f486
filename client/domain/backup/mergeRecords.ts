import { HIDDEN_START_TOLERANCE_SECONDS } from '@/domain/import/recordIdentity';
import type { Workout } from '@/domain/workout/workout';

/** A workout or an import notice. */
type RecordRow = Pick<Workout, 'externalId' | 'sourceId' | 'start'> &
  Partial<Pick<Workout, 'id' | 'hidden'>>;

function getStartSeconds({ start }: RecordRow): number {
  return Date.parse(start) / 1000;
}

/** Starts within the tolerance of each other are in the same bucket or in adjacent ones. */
function getBucketKey(row: RecordRow, bucketOffset = 0): string {
  const bucketIndex = Math.floor(getStartSeconds(row) / HIDDEN_START_TOLERANCE_SECONDS);
  return `${bucketIndex + bucketOffset} ${row.sourceId}`;
}

/** Returns a constant-time search of `rows` by `externalId`, by `id`, then by source and start. */
export function createRecordFinder<Row extends RecordRow>(
  rows: readonly Row[],
): (target: RecordRow) => Row | undefined {
  const rowsByExternalId = new Map(rows.map((row) => [row.externalId, row]));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  rowsByExternalId.delete(null);
  rowsById.delete(undefined);
  const rowsByBucket = new Map<string, Row[]>();
  for (const row of rows.filter(({ sourceId }) => sourceId !== null)) {
    const key = getBucketKey(row);
    if (!rowsByBucket.get(key)?.push(row)) rowsByBucket.set(key, [row]);
  }

  function findByStart(target: RecordRow): Row | undefined {
    const getDistance = (row: Row): number =>
      Math.abs(getStartSeconds(row) - getStartSeconds(target));
    const candidates = [-1, 0, 1].flatMap(
      (offset) => rowsByBucket.get(getBucketKey(target, offset)) ?? [],
    );
    return (
      candidates.find((row) => getDistance(row) === 0) ??
      candidates.find(
        (row) =>
          (row.hidden || target.hidden) && getDistance(row) <= HIDDEN_START_TOLERANCE_SECONDS,
      )
    );
  }

  return (target) =>
    rowsByExternalId.get(target.externalId) ?? rowsById.get(target.id) ?? findByStart(target);
}

/** Returns every stored row, merged with its match, and the backup rows that match none. */
export function mergeRecords<Row extends RecordRow>(
  storedRows: readonly Row[],
  backupRows: readonly Row[],
  mergeRow: (storedRow: Row, backupRow: Row) => Row,
): Row[] {
  const findStoredRow = createRecordFinder(storedRows);
  const findBackupRow = createRecordFinder(backupRows);
  const mergedRows = storedRows.map((row) => {
    const match = findBackupRow(row);
    return match && findStoredRow(match) === row ? mergeRow(row, match) : row;
  });
  return [...mergedRows, ...backupRows.filter((row) => !findStoredRow(row))];
}
