import type { ReactNode } from 'react';

import { ActivityDetails } from '@/components/about/ActivityDetails';
import { ActivityList } from '@/components/activity/ActivityList';
import { AppText } from '@/components/ui/AppText';
import { FormLayout } from '@/components/ui/FormLayout';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';

export function ActivityTableScreen({ navigation }: RootScreenProps<'ActivityTable'>): ReactNode {
  function openCalculator(pickedActivityKey: string): void {
    navigation.popTo('About', { section: 'calculator', pickedActivityKey });
  }

  return (
    <FormLayout
      hasOwnScrollView
      header={<ScreenHeader title="Activity table" onBack={navigation.goBack} />}
    >
      <ActivityList
        Details={ActivityDetails}
        onSelect={openCalculator}
        introduction={
          <AppText variant="caption" color="textMuted">
            Tap an activity to try it in the calculator.
          </AppText>
        }
      />
    </FormLayout>
  );
}
