import type { ReactNode } from 'react';

import { TagChip } from '@/components/ui/TagChip';
import { OVERLAP_LABEL } from '@/domain/workout/workoutLabels';

export function OverlapChip(): ReactNode {
  return <TagChip label={OVERLAP_LABEL} icon="alert-outline" color="accentText" />;
}
