import { formatDate } from '@/domain/calendar/dateFormats';
import { formatCount } from '@/domain/plurals';
import type { WeightUnit } from '@/domain/profile/profile';
import { formatWeight } from '@/domain/profile/weight';
import type { WeightUsage } from '@/domain/profile/weightEntry';

/** Gives "12 workouts from 4 Oct 2026 to 7 Jan 2027" or "1 workout on 7 Jan 2027". */
export function formatWeightUsage({ workoutCount, firstDate, lastDate }: WeightUsage): string {
  const dates =
    firstDate === lastDate
      ? `on ${formatDate(firstDate)}`
      : `from ${formatDate(firstDate)} to ${formatDate(lastDate)}`;
  return `${formatCount(workoutCount, 'workout')} ${dates}`;
}

export function formatWeightUsageSentence(usage: WeightUsage, unit: WeightUnit): string {
  return `The app used ${formatWeight(usage.weightKg, unit)} for ${formatWeightUsage(usage)}.`;
}
