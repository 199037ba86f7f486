import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { TagChip } from '@/components/ui/TagChip';
import { getTargetProgress, NO_HEART_RATE_LABEL } from '@/domain/week/protocol';
import { TARGET_REACHED_LABEL } from '@/domain/week/weeklyTarget';

interface TargetMeterProps {
  label: string;
  /** Null for zone minutes of a week without heart-rate samples. */
  value: number | null;
  target: number;
}

export function TargetMeter({ label, value, target }: TargetMeterProps): ReactNode {
  const progress = value === null ? null : getTargetProgress(value, target);
  return (
    <Column accessible gap="xs">
      <AppText variant="bodyStrong">{label}</AppText>
      <Row wrap spaceBetween gap="xs">
        {progress ? (
          <AppText variant="figure">
            {progress.valueText}
            <AppText variant="figure" color="textMuted">
              {` of ${target}`}
            </AppText>
          </AppText>
        ) : (
          <>
            <AppText variant="heading" color="textMuted">
              {NO_HEART_RATE_LABEL}
            </AppText>
            <TagChip label={`Target ${target}`} />
          </>
        )}
        {progress?.status === 'reached' && (
          <TagChip icon="check" color="text" label={TARGET_REACHED_LABEL} />
        )}
        {progress?.status === 'rounded-up' && <TagChip label="Just under" />}
      </Row>
      {value !== null && <ProgressMeter fraction={value / target} color="accent" />}
    </Column>
  );
}
