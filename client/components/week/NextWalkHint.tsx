import type { ReactNode } from 'react';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { ZoneName } from '@/components/zone/ZoneName';
import { formatCount } from '@/domain/plurals';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatWeeklyTotal, getWeeklyZone, ZONE_LABELS } from '@/domain/scoring/zones';
import {
  addNextWalk,
  getNextZoneGap,
  NEXT_WALK_MINUTES,
  type NextZoneGap,
} from '@/domain/week/weekProgress';
import { useIsLargeText } from '@/hooks/useAppearance';

function formatZoneGap({ zone, displayedMetH, walkingMin }: NextZoneGap): string {
  const metHours = displayedMetH === 0 ? 'less than 0.1' : formatMetHours(displayedMetH);
  const gap = `${ZONE_LABELS[zone]} is ${metHours} MET-hours away, or ${formatCount(walkingMin, 'minute')} of walking.`;
  // The highest zone lies beyond the trial's range and must never read as a goal.
  return zone === 'Peak' ? `${gap} There is no need to reach it.` : gap;
}

export function NextWalkHint({
  totalMetH,
  testID,
}: {
  totalMetH: number;
  testID: string;
}): ReactNode {
  const isLargeText = useIsLargeText();
  const nextTotalMetH = addNextWalk(totalMetH);
  const nextZone = getWeeklyZone(nextTotalMetH);
  const gap = getNextZoneGap(totalMetH);
  return (
    <Row>
      {!isLargeText && <AppIcon name="walk" size={28} color="accentText" />}
      <Column grow gap="xs">
        <AppText testID={testID}>
          One more {NEXT_WALK_MINUTES}-minute walk makes{' '}
          <AppText variant="bodyStrong">{formatWeeklyTotal(nextTotalMetH)}</AppText> and{' '}
          {nextZone === getWeeklyZone(totalMetH) ? 'stays in' : 'reaches'}{' '}
          <ZoneName zone={nextZone} />.
        </AppText>
        {gap && (
          <AppText variant="caption" color="textMuted">
            {formatZoneGap(gap)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
