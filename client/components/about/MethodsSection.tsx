import type { ReactNode } from 'react';

import { CalculationSteps } from '@/components/calculation/CalculationSteps';
import { AppText } from '@/components/ui/AppText';
import { FactList, type Fact } from '@/components/ui/FactList';
import { SectionCard } from '@/components/ui/SectionCard';
import { createWorkedExamples, EXAMPLE_DURATION_MINUTES } from '@/domain/education/workedExamples';
import { MET_RANGE } from '@/domain/input/limits';
import { getDisplayedOperands } from '@/domain/scoring/calculationOperands';
import type { MetMethod } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { CalculationInput } from '@/domain/workout/workout';
import { useProfile } from '@/store/selectors';

import { TopicCard } from './TopicCard';

function listMethodFacts(examples: Record<MetMethod, CalculationInput>): Fact[] {
  const formatResult = (method: MetMethod): string =>
    formatMetHours(getDisplayedOperands(examples[method]).metHours);
  return [
    {
      icon: 'fire',
      title: 'Active and total calories',
      text: 'Total calories are all that you burn in a workout. Active calories are only the extra from moving, and an Apple Watch sends these. The sum needs the total, so the app adds what you burn at rest. When you type calories in, say which kind they are.',
    },
    {
      icon: 'arrow-collapse-vertical',
      title: `A MET stays between ${MET_RANGE.min} and ${MET_RANGE.max}`,
      text: 'A typing slip can give a MET outside this range. The app then takes the nearest limit, multiplies it by the time, and tells you. You can choose to ignore the calories instead. If a watch sends calories that make no sense, the app ignores them for you.',
    },
    {
      icon: 'pause',
      title: 'Paused time is left out',
      text: 'If your watch records a pause, the app counts only the time you were active. When you log by hand, leave out long stops.',
    },
    {
      icon: 'watch',
      title: 'A watch and the table can differ',
      text: `The walk above earns ${formatResult('energy')} MET-hours from a watch and ${formatResult('table')} when logged by hand. A watch judges your effort on the day. The table gives an average. Both are estimates.`,
    },
    {
      icon: 'scale-bathroom',
      title: 'A new weight leaves past weeks alone',
      text: 'Each workout keeps the weight you had when it was saved. Gaining or losing weight does not change what you did then. If you typed a wrong weight, even long ago, you can correct it. Go to Settings and tap “Edit profile”.',
    },
  ];
}

export function MethodsSection(): ReactNode {
  const { weightKg } = useProfile();
  const examples = createWorkedExamples(weightKg);
  return (
    <>
      <SectionCard gap="md">
        <AppText>
          There are three ways to find a workout’s MET. The app uses the first one it can: your own
          value, then calories, then the table.
        </AppText>
        <AppText>
          Here is one {EXAMPLE_DURATION_MINUTES}-minute walk, worked out each way. To check a sum,
          type it into a calculator from left to right. For any workout of your own, open it and tap
          “Why this number?”
        </AppText>
      </SectionCard>
      <TopicCard title="First: your own MET" sectionId="override">
        <AppText>
          You can set the MET of any workout yourself. You might have one from a gym machine or your
          physio. Say you set this walk to {examples.override.metOverride}&nbsp;MET.
        </AppText>
        <CalculationSteps input={examples.override} />
      </TopicCard>
      <TopicCard title="Next: calories" sectionId="energy">
        <AppText>
          If a workout has calories, its MET-hours are simply its{' '}
          <AppText variant="bodyStrong">total calories ÷ your weight in kg</AppText>. You weigh{' '}
          {getDisplayedOperands(examples.energy).weightKg}&nbsp;kg. Say your watch gives this walk{' '}
          {examples.energy.activeEnergyKcal} active calories (kcal).
        </AppText>
        <CalculationSteps input={examples.energy} />
        <AppText>If you have total calories, start at step 2. Round only the final answer.</AppText>
      </TopicCard>
      <TopicCard title="Otherwise: the table" sectionId="table">
        <AppText>
          With no MET of your own and no calories, the app looks up the activity. Your weight plays
          no part.
        </AppText>
        <CalculationSteps input={examples.table} />
      </TopicCard>
      <TopicCard title="Good to know">
        <FactList facts={listMethodFacts(examples)} />
      </TopicCard>
    </>
  );
}
