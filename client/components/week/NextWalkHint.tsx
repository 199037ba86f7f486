import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ZoneName } from '@/components/zone/ZoneName';
import { formatWeeklyTotal, getWeeklyZone, ZONE_LABELS } from '@/domain/scoring/zones';
import {
  addNextWalk,
  getNextZoneGap,
  NEXT_WALK_MINUTES,
  type NextZoneGap,
} from '@/domain/week/weekProgress';

import { GaugeNote } from './GaugeNote';
import { formatThresholdGap } from './weekText';

function formatZoneGap(gap: NextZoneGap): string {
  const text = `${ZONE_LABELS[gap.zone]} is ${formatThresholdGap(gap)}.`;
  // The highest zone lies beyond the trial's range and must never read as a goal.
  return gap.zone === 'Peak' ? `${text} There is no need to reach it.` : text;
}

interface NextWalkHintProps {
  totalMetH: number;
  /** With a target, `TargetStatus` replaces the distance to the next zone. */
  targetMetH: number | null;
  testID: string;
}

export function NextWalkHint({ totalMetH, targetMetH, testID }: NextWalkHintProps): ReactNode {
  const nextTotalMetH = addNextWalk(totalMetH);
  const nextZone = getWeeklyZone(nextTotalMetH);
  const gap = targetMetH === null && getNextZoneGap(totalMetH);
  return (
    <GaugeNote icon="walk" iconColor="accentText">
      <AppText testID={testID}>
        One more {NEXT_WALK_MINUTES}-minute walk makes{' '}
        <AppText variant="bodyStrong">{formatWeeklyTotal(nextTotalMetH, targetMetH)}</AppText> and{' '}
        {nextZone === getWeeklyZone(totalMetH) ? 'stays in' : 'reaches'}{' '}
        <ZoneName zone={nextZone} />.
      </AppText>
      {gap && (
        <AppText variant="caption" color="textMuted">
          {formatZoneGap(gap)}
        </AppText>
      )}
    </GaugeNote>
  );
}
