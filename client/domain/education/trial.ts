import { roundHalfUp } from '@/domain/scoring/rounding';

/** The percentage of each group that had an outcome. */
export interface GroupPercentages {
  exercise: number;
  control: number;
}

/**
 * The figures come from the trial's abstract, its registry entry and published summaries.
 * docs/calculations.md gives the origin of each.
 */
export const TRIAL = {
  name: 'CHALLENGE',
  publicationYear: 2025,
  citation:
    'Courneya KS et al. Structured Exercise after Adjuvant Chemotherapy for Colon Cancer. N Engl J Med 2025 (Canadian Cancer Trials Group CO.21).',
  doi: '10.1056/NEJMoa2502760',
  exerciseGroupSize: 445,
  controlGroupSize: 444,
  stage3Percent: 90,
  monthsAfterChemotherapy: { min: 2, max: 6 },
  /** Participants exercised for fewer minutes a week than this when they joined. */
  entryLimitMinutes: 150,
  programmeYears: 3,
  medianFollowUpYears: 7.9,
  /** An event is recurrence, a new primary cancer or death. */
  diseaseFreeSurvival: {
    hazardRatio: 0.72,
    confidenceInterval: { min: 0.55, max: 0.94 },
    years: 5,
    percentages: { exercise: 80.3, control: 73.9 },
  },
  overallSurvival: {
    hazardRatio: 0.63,
    confidenceInterval: { min: 0.43, max: 0.94 },
    years: 8,
    percentages: { exercise: 90.3, control: 83.2 },
  },
  musculoskeletalEvents: { percentages: { exercise: 18.5, control: 11.5 } },
  /** Adverse events of grade 3 or higher. */
  severeEvents: { percentages: { exercise: 15.4, control: 9.1 } },
  /** The goal, added to each participant's own starting level. */
  addedWeeklyMetH: 10,
  /** The time allowed for reaching the goal. */
  adoptionMonths: 6,
  /** The mean weekly difference between the groups. */
  sustainedDifferenceMetH: { min: 5.2, max: 7.4 },
  /** The MET that the trial assigned to brisk walking. */
  briskWalkMet: 4,
  /** Individual upper limits of the weekly total in the later phases. They were not goals. */
  laterWeeklyMetH: { min: 20, max: 27 },
} as const;

export const TRIAL_PARTICIPANT_COUNT = TRIAL.exerciseGroupSize + TRIAL.controlGroupSize;

/** The denominator of every "N in 100" figure. */
export const POPULATION_SIZE = 100;

/** Returns the relative risk reduction as a whole percentage: 0.72 gives 28. */
export function getRiskReductionPercent(hazardRatio: number): number {
  return roundHalfUp((1 - hazardRatio) * 100, 0);
}

/** Returns whole people out of `POPULATION_SIZE`. */
export function getPersonCounts({ exercise, control }: GroupPercentages): GroupPercentages {
  return { exercise: roundHalfUp(exercise, 0), control: roundHalfUp(control, 0) };
}
