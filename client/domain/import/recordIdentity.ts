import type { Workout } from '@/domain/workout/workout';

import type { RecordHeader } from './healthRecord';

type RecordIdentity = Pick<Workout, 'externalId' | 'sourceId' | 'start'> &
  Partial<Pick<Workout, 'hidden'>>;

/** A source can shift a start when it rewrites a record, which must not undo the user's deletion. */
export const HIDDEN_START_TOLERANCE_SECONDS = 60;

/** Returns the elements of `rows` that represent `header`: by id, then by source and nearest start. */
export function findMatchingRows<T extends RecordIdentity>(
  rows: Iterable<T>,
  header: RecordHeader,
): T[] {
  const candidates = [...rows];
  const startMs = Date.parse(header.start);
  const getDistanceSeconds = ({ start }: T): number => Math.abs(Date.parse(start) - startMs) / 1000;
  return [
    ...candidates.filter(({ externalId }) => externalId === header.externalId),
    ...candidates
      .filter(({ sourceId }) => sourceId !== null && sourceId === header.sourceId)
      .filter((row) => getDistanceSeconds(row) <= (row.hidden ? HIDDEN_START_TOLERANCE_SECONDS : 0))
      .sort((left, right) => getDistanceSeconds(left) - getDistanceSeconds(right)),
  ];
}
