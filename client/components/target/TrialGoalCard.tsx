import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { TRIAL } from '@/domain/education/trial';
import { formatMetHours } from '@/domain/scoring/rounding';
import { getTrialGoal, type TrialGoal } from '@/domain/week/startingLevel';
import { calculateWalkingMinutes } from '@/domain/week/weekProgress';

function formatTrialGoal({ metHours, isCapped }: TrialGoal): string {
  const subject = `For you, ${TRIAL.addedWeeklyMetH} more would`;
  return isCapped
    ? `${subject} stop at ${metHours}, the top of the trial’s range. There is no need to reach it.`
    : `${subject} be ${formatMetHours(metHours)}, or ${calculateWalkingMinutes(metHours)} minutes of walking a week.`;
}

export function TrialGoalCard({ levelMetH }: { levelMetH: number | null }): ReactNode {
  const goal = levelMetH !== null && getTrialGoal(levelMetH);
  return (
    <SectionCard title="In the trial">
      <AppText>
        People aimed to add at least {TRIAL.addedWeeklyMetH} MET-hours of aerobic exercise a week to
        their own starting level. They had a coach, and six months to get there.
      </AppText>
      {goal && <AppText>{formatTrialGoal(goal)}</AppText>}
    </SectionCard>
  );
}
