import { isAbove } from '@/domain/scoring/rounding';
import { formatWeeklyTotal } from '@/domain/scoring/zones';

import type { TotalsChart } from './totalsChart';
import { NOT_AVERAGED_LABEL, WEEK_LABELS } from './weekLabels';

export const BREAK_LEGEND_LABEL = 'Break';
export const TARGET_LABEL = 'Target';
export const STARTING_LEVEL_LABEL = 'Starting level';

/** Returns the meaning of an outlined bar, or null when the chart has none. */
export function getOutlineLabel({ bars }: TotalsChart): string | null {
  const outlinedBars = bars.filter(({ isOutlined, totalMetH }) => isOutlined && totalMetH !== null);
  if (outlinedBars.length === 0) return null;
  // The bar of the current day or week is always outlined.
  return outlinedBars.length === 1 ? WEEK_LABELS['in-progress'] : NOT_AVERAGED_LABEL;
}

/** Returns null when every bar has its full height. */
export function getClippingNote({ bars, scaleMetH }: TotalsChart): string | null {
  return bars.some(({ totalMetH }) => isAbove(totalMetH ?? 0, scaleMetH))
    ? `Bars stop at ${scaleMetH}.`
    : null;
}

/** Returns the spoken summary. The rows that accompany a chart give each value. */
export function describeChart({ title, interval, bars }: TotalsChart): string {
  const knownBars = bars.flatMap(({ totalMetH, ...bar }) =>
    totalMetH === null ? [] : { ...bar, totalMetH },
  );
  const filledBars = knownBars.filter(({ isOutlined }) => !isOutlined);
  const spokenBars = interval === 'week' && filledBars.length > 0 ? filledBars : knownBars;
  const highestMetH = Math.max(...spokenBars.map(({ totalMetH }) => totalMetH));
  const valueSentences = Object.entries({
    ...(spokenBars.length > 1 && {
      First: spokenBars[0],
      Highest: spokenBars.findLast(({ totalMetH }) => totalMetH === highestMetH),
    }),
    Latest: spokenBars.at(-1),
  }).map(
    ([name, bar]) =>
      bar && `${name}: ${formatWeeklyTotal(bar.totalMetH, bar.targetMetH)}, ${bar.label}.`,
  );
  const targetMetH = bars.at(-1)?.targetMetH;
  const breakLabels = bars.flatMap(({ hasBreak, label }) => (hasBreak ? label : []));
  return [
    `${title}, ${bars[0]?.label} to ${bars.at(-1)?.label}.`,
    ...valueSentences,
    targetMetH && `Target: ${targetMetH}.`,
    breakLabels.length > 0 && `Breaks: ${breakLabels.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
