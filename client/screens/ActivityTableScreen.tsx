import type { ReactNode } from 'react';

import { ActivityDetails } from '@/components/about/ActivityDetails';
import { ActivityList } from '@/components/activity/ActivityList';
import { AppText } from '@/components/ui/AppText';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import type { RootScreenProps } from '@/navigation/routes';

export function ActivityTableScreen({ navigation }: RootScreenProps<'ActivityTable'>): ReactNode {
  function openCalculator(pickedActivityKey: string): void {
    navigation.popTo('About', { section: 'calculator', pickedActivityKey });
  }

  return (
    <ScreenLayout header={<ScreenHeader title="Activity table" onBack={navigation.goBack} />}>
      <SectionCard>
        <ActivityList Details={ActivityDetails} onSelect={openCalculator} />
      </SectionCard>
      <AppText variant="caption" color="textMuted">
        The source is the Compendium of Physical Activities. Its Older Adult edition uses a
        different scale, so those values are converted to standard METs.
      </AppText>
    </ScreenLayout>
  );
}
