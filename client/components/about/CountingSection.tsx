import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { FactList } from '@/components/ui/FactList';
import { SectionCard } from '@/components/ui/SectionCard';
import { MET_RANGE } from '@/domain/input/limits';
import { VIGOROUS_RESERVE_FRACTION } from '@/domain/scoring/heartRate';
import { formatDecimal } from '@/domain/scoring/rounding';
import { NOT_COUNTED_LABEL } from '@/domain/workout/workoutLabels';

import {
  EXCLUSION_FACTS,
  TOTAL_ENERGY_FAULT_CONDITIONS,
  UNAVERAGED_WEEK_FACTS,
} from './countingRules';
import { TopicCard } from './TopicCard';

export function CountingSection(): ReactNode {
  return (
    <>
      <SectionCard gap="md">
        <AppText>
          A workout that you add by hand always counts. A watch can make mistakes, so the app checks
          what it sends.
        </AppText>
        <AppText>
          You have the last word. A workout that is left out stays in your list, marked “
          {NOT_COUNTED_LABEL}”. Open it to see why. One tap counts it.
        </AppText>
      </SectionCard>
      <TopicCard title="Calories that are ignored">
        <AppText>
          If the calories from a watch give over {MET_RANGE.max}&nbsp;MET, the app uses the table
          instead. It does the same when a watch sends total calories that give:
        </AppText>
        <BulletList items={TOTAL_ENERGY_FAULT_CONDITIONS} />
        <AppText>
          “High” means an average at least {formatDecimal(VIGOROUS_RESERVE_FRACTION * 10, 1)} tenths
          of the way from your resting rate to your maximum. To use the calories anyway, open the
          workout.
        </AppText>
      </TopicCard>
      <TopicCard title="Workouts that are left out">
        <FactList facts={EXCLUSION_FACTS} />
      </TopicCard>
      <TopicCard title="Weeks in an average">
        <AppText>
          History and reports say how many weeks an average covers. A week with no workouts counts
          as zero. Only these weeks are left out:
        </AppText>
        <FactList facts={UNAVERAGED_WEEK_FACTS} />
      </TopicCard>
    </>
  );
}
