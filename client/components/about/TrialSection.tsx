import type { ReactNode } from 'react';

import { TrialResults } from '@/components/trial/TrialResults';
import { AppText } from '@/components/ui/AppText';
import { FactList, type Fact } from '@/components/ui/FactList';
import { BRISK_WALK_KEY, getActivity } from '@/domain/activity/activities';
import { TRIAL_DISCLAIMER } from '@/domain/education/disclaimers';
import {
  getPersonCounts,
  getRiskReductionPercent,
  POPULATION_SIZE,
  TRIAL,
  TRIAL_PARTICIPANT_COUNT,
} from '@/domain/education/trial';
import type { NumberRange } from '@/domain/input/limits';
import { calculateRequiredMinutes } from '@/domain/scoring/met';

import { TopicCard } from './TopicCard';

function formatRiskReductionRange(hazardRatios: NumberRange): string {
  return `${getRiskReductionPercent(hazardRatios.max)}% to ${getRiskReductionPercent(hazardRatios.min)}%`;
}

const TRIAL_LIMITATIONS: Fact[] = [
  {
    icon: 'account-outline',
    title: 'What happens to one person',
    text: `${TRIAL_DISCLAIMER} Cancer can come back in people who exercise, and that is no one’s fault.`,
  },
  {
    icon: 'gauge',
    title: 'What a zone or a week does',
    text: 'The trial compared two groups over many years. It did not test this app or its zones.',
  },
  {
    icon: 'approximately-equal',
    title: 'The exact size of the effect',
    text: `Every trial has a margin of error. For the cancer returning, a new cancer or death, the true drop in risk is likely to be from ${formatRiskReductionRange(TRIAL.diseaseFreeSurvival.confidenceInterval)}. For death alone, the range is ${formatRiskReductionRange(TRIAL.overallSurvival.confidenceInterval)}.`,
  },
  {
    icon: 'dumbbell',
    title: 'What other exercise does',
    text: 'This app counts more kinds of activity than the trial did. It adds light activity, gardening, strength work and yoga. So your total here can be higher than it would have been in the trial.',
  },
  {
    icon: 'account-group-outline',
    title: 'What happens with other cancers',
    text: 'It studied colon cancer. This app is also for people with rectal cancer, who were not in the trial.',
  },
];

export function TrialSection(): ReactNode {
  const {
    addedWeeklyMetH,
    briskWalkMet,
    laterWeeklyMetH,
    monthsAfterChemotherapy,
    sustainedDifferenceMetH,
  } = TRIAL;
  const severeEventCounts = getPersonCounts(TRIAL.severeEvents.percentages);
  const injuryCounts = getPersonCounts(TRIAL.musculoskeletalEvents.percentages);
  return (
    <>
      <TopicCard title="Who took part">
        <AppText>
          The {TRIAL.name} trial came out in {TRIAL.publicationYear}. It followed{' '}
          {TRIAL_PARTICIPANT_COUNT} people for about {Math.round(TRIAL.medianFollowUpYears)} years.
          All had finished surgery and chemotherapy for colon cancer.
        </AppText>
        <AppText>
          About {TRIAL.stage3Percent} in {POPULATION_SIZE} had stage 3 cancer. The rest had
          high-risk stage 2.
        </AppText>
        <AppText>
          They joined {monthsAfterChemotherapy.min} to {monthsAfterChemotherapy.max} months after
          their chemotherapy ended. They were fairly fit, but did less than{' '}
          {TRIAL.entryLimitMinutes} minutes of exercise a week.
        </AppText>
      </TopicCard>
      <TopicCard title="What they were asked to do">
        <AppText>
          One group of {TRIAL.controlGroupSize} got health advice to read. The other{' '}
          {TRIAL.exerciseGroupSize} were offered {TRIAL.programmeYears} years of exercise with a
          coach. It was aerobic exercise in their free time, such as brisk walking. The effort was
          at least moderate.
        </AppText>
        <AppText>
          The goal was to add at least {addedWeeklyMetH} MET-hours a week to what they did before.
          That is about {calculateRequiredMinutes(addedWeeklyMetH, briskWalkMet)} minutes of brisk
          walking. They had {TRIAL.adoptionMonths} months to get there.
        </AppText>
        <AppText>
          After that, the aim was to keep it up or add more. Weekly totals of {laterWeeklyMetH.min}{' '}
          and {laterWeeklyMetH.max} were upper limits, not goals for everyone. On average, they did{' '}
          {sustainedDifferenceMetH.min} to {sustainedDifferenceMetH.max} MET-hours a week more than
          the advice group.
        </AppText>
        <AppText variant="caption" color="textMuted">
          The trial counted a brisk walk as about {briskWalkMet} MET. This app’s table has{' '}
          {getActivity(BRISK_WALK_KEY).met}.
        </AppText>
      </TopicCard>
      <TrialResults />
      <TopicCard title="Side effects">
        <AppText>
          Muscle and joint problems were more common with exercise. About {injuryCounts.exercise} in{' '}
          {POPULATION_SIZE} people had them, against {injuryCounts.control} in {POPULATION_SIZE}{' '}
          with advice only.
        </AppText>
        <AppText>
          Severe health problems of any kind were more common too. About{' '}
          {severeEventCounts.exercise} in {POPULATION_SIZE} people had one, against{' '}
          {severeEventCounts.control} in {POPULATION_SIZE}.
        </AppText>
      </TopicCard>
      <TopicCard title="What it does not show">
        <FactList facts={TRIAL_LIMITATIONS} />
      </TopicCard>
    </>
  );
}
