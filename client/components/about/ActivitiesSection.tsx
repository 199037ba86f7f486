import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { ACTIVITIES } from '@/domain/activity/activities';
import { EXAMPLE_DURATION_MINUTES } from '@/domain/education/workedExamples';

export function ActivitiesSection(): ReactNode {
  const navigation = useNavigation();
  return (
    <SectionCard gap="md">
      <AppText>
        The table has {ACTIVITIES.length} activities, from a slow stroll to a run. Each one shows
        its MET, what {EXAMPLE_DURATION_MINUTES} minutes earns, and its source. Tap one to try it in
        the calculator.
      </AppText>
      <AppText>
        The values come from a research list called the Compendium of Physical Activities. They are
        averages for adults. Your own effort may be more or less.
      </AppText>
      <ActionButton
        variant="secondary"
        icon="magnify"
        label="Search the table"
        onPress={() => navigation.navigate('ActivityTable')}
      />
    </SectionCard>
  );
}
