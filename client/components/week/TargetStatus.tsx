import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { formatCount } from '@/domain/plurals';
import { isTargetReached, TARGET_REACHED_LABEL } from '@/domain/week/weeklyTarget';
import { getThresholdGap } from '@/domain/week/weekProgress';

import { GaugeNote } from './GaugeNote';
import { formatThresholdGap } from './weekText';

interface TargetStatusProps {
  totalMetH: number;
  targetMetH: number;
  /** False states the target without the walking that would reach it. */
  showsGap: boolean;
  testID: string;
}

export function TargetStatus({
  totalMetH,
  targetMetH,
  showsGap,
  testID,
}: TargetStatusProps): ReactNode {
  const isReached = isTargetReached(totalMetH, targetMetH);
  return (
    <GaugeNote icon="record-circle-outline">
      {isReached && (
        <AppText testID={testID} variant="bodyStrong">
          {TARGET_REACHED_LABEL}
        </AppText>
      )}
      {showsGap && !isReached && (
        <AppText testID={testID}>
          Your target is {formatThresholdGap(getThresholdGap(totalMetH, targetMetH))}
        </AppText>
      )}
      {!showsGap && (
        <AppText variant="caption" color="textMuted">
          Weekly target: {formatCount(targetMetH, 'MET-hour')}
        </AppText>
      )}
    </GaugeNote>
  );
}
