import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { TagChip } from '@/components/ui/TagChip';
import { getTargetProgress } from '@/domain/week/protocol';

interface TargetMeterProps {
  label: string;
  value: number;
  target: number;
}

export function TargetMeter({ label, value, target }: TargetMeterProps): ReactNode {
  const { valueText, status } = getTargetProgress(value, target);
  return (
    <Column accessible gap="xs">
      <AppText variant="bodyStrong">{label}</AppText>
      <Row wrap spaceBetween gap="xs">
        <AppText variant="figure">
          {valueText}
          <AppText variant="figure" color="textMuted">
            {` of ${target}`}
          </AppText>
        </AppText>
        {status === 'reached' && <TagChip icon="check" color="text" label="Target reached" />}
        {status === 'rounded-up' && <TagChip label="Just under" />}
      </Row>
      <ProgressMeter fraction={value / target} color="accent" />
    </Column>
  );
}
