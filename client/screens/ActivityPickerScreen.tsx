import { CommonActions } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { ActivityList } from '@/components/activity/ActivityList';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import type { ActivityPickerResult, RootScreenProps } from '@/navigation/routes';

export function ActivityPickerScreen({
  navigation,
  route,
}: RootScreenProps<'ActivityPicker'>): ReactNode {
  const { selectedKey, callerRouteKey, callerNavigatorKey } = route.params;
  const selectActivity = useCallback(
    (pickedActivityKey: string) => {
      // The second tap of a double tap must not close the caller as well.
      if (!navigation.isFocused()) return;
      navigation.dispatch({
        ...CommonActions.setParams({ pickedActivityKey } satisfies ActivityPickerResult),
        source: callerRouteKey,
        target: callerNavigatorKey,
      });
      navigation.goBack();
    },
    [navigation, callerRouteKey, callerNavigatorKey],
  );

  return (
    <ScreenLayout
      hidesSnackbar
      header={<ScreenHeader title="Activities" onBack={navigation.goBack} />}
    >
      <SectionCard>
        <ActivityList selectedKey={selectedKey} onSelect={selectActivity} />
      </SectionCard>
    </ScreenLayout>
  );
}
