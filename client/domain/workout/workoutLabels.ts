import type { Workout } from './workout';

export const SOURCE_LABELS: Record<Workout['source'], string> = {
  manual: 'By hand',
  health: 'Watch',
};
export const OVERLAP_LABEL = 'Overlap';
export const HIGH_INTENSITY_LABEL = 'High intensity';
export const NOT_COUNTED_LABEL = 'Not counted';
