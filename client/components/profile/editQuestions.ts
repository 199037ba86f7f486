import { formatCount } from '@/domain/plurals';
import type { EditKind, EditKinds, HeartRateChange } from '@/domain/profile/profileEdit';
import { formatWeight } from '@/domain/profile/weight';
import { BACKFILL_WEEK_COUNT } from '@/services/health/types';
import type {
  HeartRateImpact,
  ProfileImpact,
  WeightImpact,
} from '@/usecases/profile/loadProfileImpact';

import { formatWeightUsageSentence } from './weightUsageText';

interface EditQuestion {
  subject: keyof EditKinds;
  /** Names each edited field with its old and new value. */
  changeText: string;
  /** Names the workouts that a correction affects. */
  effectText: string;
  options: { kind: EditKind; title: string; subtitle: string }[];
}

const FIELD_NAMES: Record<HeartRateChange['field'], string> = {
  restingHr: 'resting heart rate',
  maxHr: 'maximum heart rate',
  birthYear: 'birth year',
};

function formatChange(fieldName: string, previous: string | number, next: string | number): string {
  return `Your ${fieldName} goes from ${previous} to ${next}.`;
}

function createWeightQuestion({ previous, next, usage }: WeightImpact): EditQuestion {
  const nextText = formatWeight(next.weightKg, next.weightUnit);
  return {
    subject: 'weight',
    changeText: formatChange(
      'weight',
      formatWeight(previous.weightKg, previous.weightUnit),
      nextText,
    ),
    effectText: formatWeightUsageSentence(usage, previous.weightUnit),
    options: [
      {
        kind: 'change',
        title: 'My weight has changed',
        subtitle: 'Past workouts stay as they are.',
      },
      {
        kind: 'correction',
        title: 'The old weight was wrong',
        subtitle: `Its workouts are worked out again with ${nextText}.`,
      },
    ],
  };
}

function createHeartRateQuestion({ changes, workoutCount }: HeartRateImpact): EditQuestion {
  const onlyField = changes.length === 1 ? changes[0]?.field : undefined;
  return {
    subject: 'heartRate',
    changeText: changes
      .map(({ field, previous, next }) => formatChange(FIELD_NAMES[field], previous, next))
      .join(' '),
    effectText: `This moves your heart-rate zones. The app used the old zones for ${formatCount(workoutCount, 'workout')} in the last ${BACKFILL_WEEK_COUNT} weeks.`,
    options: [
      {
        kind: 'change',
        title:
          onlyField === 'birthYear' ? 'Leave past workouts alone' : 'My heart rate has changed',
        subtitle: 'Only later imports use the new zones.',
      },
      {
        kind: 'correction',
        title: onlyField
          ? `The old ${FIELD_NAMES[onlyField]} was wrong`
          : 'The old figures were wrong',
        subtitle: 'The next import corrects their zone minutes.',
      },
    ],
  };
}

export function listEditQuestions({ weight, heartRate }: ProfileImpact): EditQuestion[] {
  return [
    ...(weight ? [createWeightQuestion(weight)] : []),
    ...(heartRate ? [createHeartRateQuestion(heartRate)] : []),
  ];
}
