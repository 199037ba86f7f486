import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { useNotificationTaps } from '@/navigation/useNotificationTaps';
import { AppStoreContext } from '@/store/selectors';

const Stack = createNativeStackNavigator();
const DetailScreen = () => null;

function TabsScreen() {
  useNotificationTaps();
  return null;
}

it('opens the workout above the tabs when its notification launches the app', async () => {
  const unsubscribe = jest.fn();
  // The device notifier reports the launching tap during the subscription call.
  function subscribeToTaps(onTap) {
    onTap('workout-1');
    return unsubscribe;
  }
  const store = createStore(() => ({ context: { services: { notifier: { subscribeToTaps } } } }));
  const navigationRef = createNavigationContainerRef();

  const { unmount } = render(
    <AppStoreContext value={store}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabsScreen} />
          <Stack.Screen name="WorkoutDetail" component={DetailScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppStoreContext>,
  );

  await waitFor(() =>
    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'WorkoutDetail', params: { workoutId: 'workout-1' } },
    ]),
  );
  unmount();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
