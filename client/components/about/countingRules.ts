import type { Fact } from '@/components/ui/FactList';
import { getActivity, RUNNING_KEY, WALKING_KEY } from '@/domain/activity/activities';
import { FUTURE_END_TOLERANCE_MINUTES } from '@/domain/import/healthRecord';
import { SOURCE_DELETION_LIMITS } from '@/domain/import/sourceDeletions';
import { DURATION_RANGE_MINUTES, MET_RANGE } from '@/domain/input/limits';
import { formatCount } from '@/domain/plurals';
import { ENERGY_RANK_FACTOR } from '@/domain/scoring/counting';
import { ENERGY_FAULT_LIMITS } from '@/domain/scoring/energyFault';
import { MINUTES_PER_HOUR } from '@/domain/scoring/met';
import { LOW_ENERGY_RECORDING_LIMITS, TABLE_RECORDING_LIMITS } from '@/domain/scoring/recordFault';
import { WEEK_LABELS } from '@/domain/week/weekLabels';

function formatHours(minutes: number): string {
  return formatCount(minutes / MINUTES_PER_HOUR, 'hour');
}

const LOW_ENERGY_CONDITIONS = LOW_ENERGY_RECORDING_LIMITS.map(
  ({ minutes, met }) => `over ${formatHours(minutes)} at under ${met}\u00A0MET`,
).join(', or ');
const WALKING_LABEL = getActivity(WALKING_KEY).label;

export const EXCLUSION_FACTS: Fact[] = [
  {
    icon: 'content-copy',
    title: 'Saved twice',
    text: `Two apps may each save the same workout. If over half of the shorter one overlaps the other, only the longer one counts. For this choice, one with calories is taken as ${ENERGY_RANK_FACTOR} times as long.`,
  },
  {
    icon: 'timer-sand',
    title: 'Left running',
    text: `The app asks you about a long recording with low effort. That means ${LOW_ENERGY_CONDITIONS}. If calories are missing or ignored, it asks about one over ${formatHours(TABLE_RECORDING_LIMITS.minutes)}, or over ${TABLE_RECORDING_LIMITS.metHours} MET-hours. It does not ask if your heart rate was high, or if you set the MET.`,
  },
  {
    icon: 'calendar-clock',
    title: 'A time that cannot be right',
    text: `It asks about a workout that arrives over ${FUTURE_END_TOLERANCE_MINUTES} minutes before it could have ended. One over ${formatHours(DURATION_RANGE_MINUTES.max)}, or under ${formatCount(DURATION_RANGE_MINUTES.min, 'minute')}, is not added at all. You can add it by hand with the right time.`,
  },
  {
    icon: 'trash-can-outline',
    title: 'Deleted in the other app',
    text: `If you delete a workout there within ${SOURCE_DELETION_LIMITS.maxAgeDays} days, it stops counting here. Older ones still count. If more than ${SOURCE_DELETION_LIMITS.maxCount} go at once, the app takes it as a clear-out, and they still count.`,
  },
];

export const TOTAL_ENERGY_FAULT_CONDITIONS = [
  `Under ${ENERGY_FAULT_LIMITS.nearZeroMet} MET, for any activity.`,
  `Under ${MET_RANGE.min} MET, for “${WALKING_LABEL}” or “${getActivity(RUNNING_KEY).label}” of up to ${ENERGY_FAULT_LIMITS.restingOnlyMaxMinutes} minutes.`,
  `Over ${ENERGY_FAULT_LIMITS.walkingMaxMet} MET, for “${WALKING_LABEL}”, unless your heart rate was high.`,
];

export const UNAVERAGED_WEEK_FACTS: Fact[] = [
  {
    icon: 'progress-clock',
    title: WEEK_LABELS['in-progress'],
    text: 'This week, because it is not over yet.',
  },
  {
    icon: 'calendar-blank-outline',
    title: WEEK_LABELS['not-tracked'],
    text: 'An empty week from before your first workout, or before you began tracking. You began on the day you set up the app, or with your first watch workout if that is earlier.',
  },
  {
    icon: 'calendar-start',
    title: WEEK_LABELS['partly-tracked'],
    text: 'A week that starts before you began tracking, if your records start part of the way through it.',
  },
  {
    icon: 'watch',
    title: WEEK_LABELS['watch-data-missing'],
    text: 'A week when the app could not read your watch. It is averaged again once its workouts arrive.',
  },
  {
    icon: 'pause',
    title: 'A break',
    text: `A week that you marked “${WEEK_LABELS.unwell}”, “${WEEK_LABELS.hospital}” or “${WEEK_LABELS.away}”. Its total and zone still show. A report gives the average with breaks too.`,
  },
];
