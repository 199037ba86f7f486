import type { ReactNode } from 'react';

import { CalculationSteps } from '@/components/calculation/CalculationSteps';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { getActivity } from '@/domain/activity/activities';
import { formatCount } from '@/domain/plurals';
import { calculateEnergyResults, getDisplayedOperands } from '@/domain/scoring/calculationOperands';
import { formatMetOperand } from '@/domain/scoring/calculationSteps';
import { getEnergyFault } from '@/domain/scoring/energyFault';
import type { MetMethod } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { CalculationInput } from '@/domain/workout/workout';
import type { RootScreenProps } from '@/navigation/routes';

const LINK_TITLES: Record<MetMethod, string> = {
  override: 'More about your own MET',
  energy: 'More about calories',
  table: 'More about the table',
};

function getMethodReason(input: CalculationInput): string {
  const operands = getDisplayedOperands(input);
  if (operands.metMethod === 'override') return 'You set the MET for this workout yourself.';
  const energy = calculateEnergyResults(operands);
  if (!energy) return 'This workout has no calories, so its MET comes from the activity table.';
  if (operands.metMethod === 'table') {
    return `This workout’s ${operands.energyKcal} total calories would make it ${formatMetOperand(energy.displayedMet)}\u00A0MET. They are ignored, so its MET comes from the activity table.`;
  }
  return input.energyChoice === 'use'
    ? 'You chose to use this workout’s calories, so its MET comes from them and your weight.'
    : 'This workout has calories, so its MET comes from them and your weight.';
}

export function CalculationScreen({
  navigation,
  route,
}: RootScreenProps<'Calculation'>): ReactNode {
  const { input } = route.params;
  const { metHours, metMethod, durationMin } = getDisplayedOperands(input);
  return (
    <ScreenLayout header={<ScreenHeader title="Why this number?" onBack={navigation.goBack} />}>
      <SectionCard isTinted gap="xs">
        <AppText variant="bodyStrong">
          {getActivity(input.activityType).label} · {formatCount(durationMin, 'minute')}
        </AppText>
        <AppText variant="figure">
          {formatMetHours(metHours)} <AppText>MET-hours</AppText>
        </AppText>
        <AppText>
          A MET says how hard you worked, compared with sitting still. {getMethodReason(input)}
        </AppText>
      </SectionCard>
      <SectionCard title="Step by step" gap="md">
        <CalculationSteps input={input} />
      </SectionCard>
      <SectionCard gap="md">
        {getEnergyFault(input) && (
          <ListRow
            icon="watch"
            title="When calories are ignored"
            subtitle="The checks on a workout from a watch"
            onPress={() => navigation.navigate('About', { section: 'counting' })}
          />
        )}
        <ListRow
          icon="information-outline"
          title={LINK_TITLES[metMethod]}
          subtitle="How the app picks a MET"
          onPress={() => navigation.navigate('About', { section: metMethod })}
        />
      </SectionCard>
    </ScreenLayout>
  );
}
