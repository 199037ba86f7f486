import { CommonActions } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { ActivityList } from '@/components/activity/ActivityList';
import { FormLayout } from '@/components/ui/FormLayout';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ActivityPickerResult, RootScreenProps } from '@/navigation/routes';

export function ActivityPickerScreen({
  navigation,
  route,
}: RootScreenProps<'ActivityPicker'>): ReactNode {
  const { selectedKey, callerRouteKey, callerNavigatorKey } = route.params;
  const selectActivity = useCallback(
    (pickedActivityKey: string) => {
      // A tap on another row during the closing transition must not close the caller as well.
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
    <FormLayout
      hasOwnScrollView
      hidesSnackbar
      header={<ScreenHeader title="Activities" onBack={navigation.goBack} />}
    >
      <ActivityList selectedKey={selectedKey} onSelect={selectActivity} />
    </FormLayout>
  );
}
