import { BRISK_WALK_KEY, getActivity, WALKING_KEY } from '@/domain/activity/activities';
import { formatWeekday } from '@/domain/calendar/dateFormats';
import { ACTIVITY_GUIDELINE } from '@/domain/education/exampleWeeks';
import { TRIAL } from '@/domain/education/trial';
import { EXAMPLE_DURATION_MINUTES } from '@/domain/education/workedExamples';
import { DURATION_RANGE_MINUTES } from '@/domain/input/limits';
import { formatCount } from '@/domain/plurals';
import { calculateMetHours } from '@/domain/scoring/met';
import { formatDecimal, formatMetHours, roundHalfUp } from '@/domain/scoring/rounding';
import {
  formatWeeklyTotal,
  getWeeklyZone,
  ZONE_LABELS,
  ZONE_THRESHOLDS,
} from '@/domain/scoring/zones';
import { OVERLAP_LABEL } from '@/domain/workout/workoutLabels';

export interface Question {
  title: string;
  paragraphs: string[];
}

const SHORT_WALK_MINUTES = 10;
/** The lowest total that displays as the Shield threshold. */
const NEAR_THRESHOLD_MET_H = ZONE_THRESHOLDS.Shield - 0.05;

function calculateTableMetHours(activityType: string, durationMin: number): number {
  return calculateMetHours(getActivity(activityType).met, durationMin);
}

export function listQuestions(weekStartDate: string): Question[] {
  const walkMetH = calculateTableMetHours(WALKING_KEY, EXAMPLE_DURATION_MINUTES);
  const shortWalkMetH = calculateTableMetHours(WALKING_KEY, SHORT_WALK_MINUTES);
  const gardeningMetH = calculateTableMetHours('gardening', EXAMPLE_DURATION_MINUTES);
  return [
    {
      title: 'Why do the rows not add up to the total?',
      paragraphs: [
        'Each row is rounded to make it easy to read. The total adds the exact figures, and is rounded last.',
        `A ${EXAMPLE_DURATION_MINUTES}-minute walk is ${formatDecimal(walkMetH, 2)} MET-hours, shown as ${formatMetHours(walkMetH)}. Two of them make ${formatMetHours(2 * walkMetH)}, not ${formatMetHours(2 * roundHalfUp(walkMetH, 1))}. The total is the one to trust.`,
      ],
    },
    {
      title: `Why does it say “${formatWeeklyTotal(NEAR_THRESHOLD_MET_H)}”?`,
      paragraphs: [
        `Your zone comes from the exact total. A week of ${formatDecimal(NEAR_THRESHOLD_MET_H, 2)} rounds to ${formatMetHours(NEAR_THRESHOLD_MET_H)}, but it has not quite reached ${ZONE_LABELS.Shield}. It is still ${ZONE_LABELS[getWeeklyZone(NEAR_THRESHOLD_MET_H)]}, and the words show why.`,
      ],
    },
    {
      title: 'When does my week start?',
      paragraphs: [
        `Your week starts at midnight, as ${formatWeekday(weekStartDate)} begins. A workout counts in the week in which it started, by the local time where you did it.`,
        'You can pick another day in Settings. Your past weeks are then grouped by the new day too.',
      ],
    },
    {
      title: 'Do short walks or gardening count?',
      paragraphs: [
        `Yes. You can log as little as ${formatCount(DURATION_RANGE_MINUTES.min, 'minute')}. A ${SHORT_WALK_MINUTES}-minute walk adds ${formatMetHours(shortWalkMetH)} MET-hours. Gardening for ${EXAMPLE_DURATION_MINUTES} minutes adds ${formatMetHours(gardeningMetH)}.`,
        'The app reads workouts from a watch, not steps. If a walk was not saved as a workout, add it by hand.',
      ],
    },
    {
      title: 'Was my walk brisk?',
      paragraphs: [
        'Try the talk test. If you can talk but not sing, your effort is moderate, as on a brisk walk. If you can say only a few words between breaths, it is hard.',
        `By speed, brisk means ${ACTIVITY_GUIDELINE.briskWalkMph} miles an hour or more. If you are not sure, pick “${getActivity(WALKING_KEY).label}” and not “${getActivity(BRISK_WALK_KEY).label}”.`,
      ],
    },
    {
      title: `What if ${ZONE_LABELS.Shield} is out of reach?`,
      paragraphs: [
        `That is all right. People in the trial began from their own level. Their goal was ${TRIAL.addedWeeklyMetH} MET-hours a week more than before. Progress within any zone counts.`,
        'Some weeks will be lower than others. Ask your care team what amount suits you now. You can set that as your own weekly target.',
      ],
    },
    {
      title: `Do I need to go past ${ZONE_THRESHOLDS.Peak}?`,
      paragraphs: [
        `No. The top of the trial’s range was ${TRIAL.laterWeeklyMetH.max} MET-hours a week. ${ZONE_LABELS.Peak} is just this app’s name for weeks at or above it. No one needs to reach it.`,
      ],
    },
    {
      title: 'Why was one walk counted twice?',
      paragraphs: [
        'You may have logged it by hand before your watch sent it. A workout that you add by hand always counts.',
        `If the two share more than half of their time, both are marked “${OVERLAP_LABEL}”. Open either one, and choose which to remove.`,
      ],
    },
  ];
}
