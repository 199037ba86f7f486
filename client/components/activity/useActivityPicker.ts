import { CommonActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

import type { ActivityPickerResult } from '@/navigation/routes';

type CallerRoute = RouteProp<Record<string, ActivityPickerResult | undefined>>;

/** Returns a stable function that opens the picker. The choice returns in the caller's params. */
export function useActivityPicker(onSelect: (key: string) => void): (selectedKey: string) => void {
  const navigation = useNavigation();
  const route = useRoute<CallerRoute>();
  const pickedKey = route.params?.pickedActivityKey;
  const reportSelection = useEffectEvent(onSelect);

  useEffect(() => {
    if (pickedKey === undefined) return;
    reportSelection(pickedKey);
    navigation.dispatch(CommonActions.setParams({ pickedActivityKey: undefined }));
  }, [navigation, pickedKey]);

  return useCallback(
    (selectedKey) =>
      navigation.navigate('ActivityPicker', {
        selectedKey,
        callerRouteKey: route.key,
        callerNavigatorKey: navigation.getState()?.key,
      }),
    [navigation, route.key],
  );
}
