import type { ReactNode } from 'react';

import { CalculationSteps } from '@/components/calculation/CalculationSteps';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { getActivity } from '@/domain/activity/activities';
import { formatCount } from '@/domain/plurals';
import { getDisplayedOperands } from '@/domain/scoring/calculationOperands';
import type { MetMethod } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { RootScreenProps } from '@/navigation/routes';

const METHOD_TEXT: Record<MetMethod, { reason: string; linkTitle: string }> = {
  override: {
    reason: 'You set the MET for this workout yourself.',
    linkTitle: 'More about your own MET',
  },
  energy: {
    reason: 'This workout has calories, so its MET comes from them and your weight.',
    linkTitle: 'More about calories',
  },
  table: {
    reason: 'This workout has no calories, so its MET comes from the activity table.',
    linkTitle: 'More about the table',
  },
};

export function CalculationScreen({
  navigation,
  route,
}: RootScreenProps<'Calculation'>): ReactNode {
  const { input } = route.params;
  const { metHours, metMethod, durationMin } = getDisplayedOperands(input);
  const { reason, linkTitle } = METHOD_TEXT[metMethod];
  return (
    <ScreenLayout header={<ScreenHeader title="Why this number?" onBack={navigation.goBack} />}>
      <SectionCard isTinted gap="xs">
        <AppText variant="bodyStrong">
          {getActivity(input.activityType).label} · {formatCount(durationMin, 'minute')}
        </AppText>
        <AppText variant="figure">
          {formatMetHours(metHours)} <AppText>MET-hours</AppText>
        </AppText>
        <AppText>A MET says how hard you worked, compared with sitting still. {reason}</AppText>
      </SectionCard>
      <SectionCard title="Step by step" gap="md">
        <CalculationSteps input={input} />
      </SectionCard>
      <SectionCard>
        <ListRow
          icon="information-outline"
          title={linkTitle}
          subtitle="How the app picks a MET"
          onPress={() => navigation.navigate('About', { section: metMethod })}
        />
      </SectionCard>
    </ScreenLayout>
  );
}
