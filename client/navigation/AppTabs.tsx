import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HistoryScreen } from '@/screens/HistoryScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { ProtocolScreen } from '@/screens/ProtocolScreen';
import { ReportsScreen } from '@/screens/ReportsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { useAppState } from '@/store/selectors';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator<TabParams>();

export function AppTabs(): ReactNode {
  const protocolOn = useAppState((state) => state.snapshot?.settings.protocolOn);
  useNotificationTaps();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      {protocolOn && <Tab.Screen name="Protocol" getComponent={() => ProtocolScreen} />}
      <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
