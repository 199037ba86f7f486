import type { ImportNotice } from '@/domain/import/importEntry';

import type { Workout } from './workout';

/** Identifies a workout by its id, or an import notice by its external id. */
export interface RecordReference {
  kind: 'workout' | 'notice';
  id: string;
}

/** A health record that adds to no figure until the user decides about it. */
export type RecordQuestion = RecordReference &
  ({ kind: 'workout'; record: Workout } | { kind: 'notice'; record: ImportNotice });

export const QUESTION_WEEK_COUNT = 12;
