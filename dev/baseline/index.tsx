// The reference page of the launch budget: the app's two navigators and one SVG arc.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function ArcScreen(): ReactNode {
  return (
    <View>
      <Svg width={320} height={180}>
        <Path d="M 30 160 A 130 130 0 0 1 290 160" fill="none" stroke="grey" strokeWidth={20} />
      </Svg>
      <Text testID="home-total">0.0</Text>
    </View>
  );
}

function BaselineTabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      {['Home', 'History', 'Reports', 'Settings'].map((name) => (
        <Tab.Screen key={name} name={name} component={ArcScreen} />
      ))}
    </Tab.Navigator>
  );
}

function BaselineApp(): ReactNode {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={BaselineTabs} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

registerRootComponent(BaselineApp);
