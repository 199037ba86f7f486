import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { SectionCard } from '@/components/ui/SectionCard';
import { useImportStatus } from '@/store/useImportStatus';

/** A routine check reads fewer records, and must not shift the layout of Home. */
const MIN_RECORD_COUNT = 20;
const TITLE = 'Reading your workouts';

export function ImportProgress(): ReactNode {
  const progress = useImportStatus((status) => status.progress);
  if (!progress || progress.totalCount < MIN_RECORD_COUNT) return null;
  const { completedCount, totalCount } = progress;
  return (
    <SectionCard
      accessible
      role="progressbar"
      aria-label={TITLE}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      title={TITLE}
      accessory={
        <AppText variant="caption" color="textMuted">
          {completedCount} of {totalCount}
        </AppText>
      }
    >
      <ProgressMeter fraction={completedCount / totalCount} />
    </SectionCard>
  );
}
