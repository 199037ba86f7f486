import { formatCount } from '@/domain/plurals';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { ThresholdGap } from '@/domain/week/weekProgress';

/** Gives "7.0 MET-hours away, or 120 minutes of walking". */
export function formatThresholdGap({ displayedMetH, walkingMinutes }: ThresholdGap): string {
  const metHours = displayedMetH === 0 ? 'less than 0.1' : formatMetHours(displayedMetH);
  return `${metHours} MET-hours away, or ${formatCount(walkingMinutes, 'minute')} of walking`;
}
