import { WEEK_LABELS } from '@/domain/week/weekLabels';
import { TARGET_REACHED_LABEL } from '@/domain/week/weeklyTarget';
import {
  HIGH_INTENSITY_LABEL,
  NOT_COUNTED_LABEL,
  OVERLAP_LABEL,
} from '@/domain/workout/workoutLabels';

export const ANNOTATION_LABELS = {
  ...WEEK_LABELS,
  'target-reached': TARGET_REACHED_LABEL,
  overlap: OVERLAP_LABEL,
  'high-intensity': HIGH_INTENSITY_LABEL,
  'not-counted': NOT_COUNTED_LABEL,
};

/** A qualifier of a table row. */
export type AnnotationCode = keyof typeof ANNOTATION_LABELS;
