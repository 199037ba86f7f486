import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useAppearance, type Appearance } from '@/hooks/useAppearance';
import { AboutScreen } from '@/screens/AboutScreen';
import { ActivityPickerScreen } from '@/screens/ActivityPickerScreen';
import { ActivityTableScreen } from '@/screens/ActivityTableScreen';
import { CalculationScreen } from '@/screens/CalculationScreen';
import { ProfileEditorScreen } from '@/screens/ProfileEditorScreen';
import { RestoreBackupScreen } from '@/screens/RestoreBackupScreen';
import { SaveBackupScreen } from '@/screens/SaveBackupScreen';
import { StorageRecoveryScreen } from '@/screens/StorageRecoveryScreen';
import { TechnicalDetailsScreen } from '@/screens/TechnicalDetailsScreen';
import { WeeklyTargetScreen } from '@/screens/WeeklyTargetScreen';
import { WeekScreen } from '@/screens/WeekScreen';
import { WorkoutDetailScreen } from '@/screens/WorkoutDetailScreen';
import { WorkoutEditorScreen } from '@/screens/WorkoutEditorScreen';
import { WorkoutQuestionsScreen } from '@/screens/WorkoutQuestionsScreen';
import { useAppState } from '@/store/selectors';

import { AppTabs } from './AppTabs';
import { OnboardingNavigator } from './OnboardingNavigator';
import type { RootParams } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

function createNavigationTheme({ isDark, colors }: Appearance): Theme {
  const { primary, backgroundStart, surface, text, border, accent } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary,
      background: backgroundStart,
      card: surface,
      text,
      border,
      notification: accent,
    },
  };
}

/** With Metro's inline requires, `getComponent` defers a screen's module until its first visit. */
export function AppNavigator(): ReactNode {
  const phase = useAppState(({ snapshot }) => {
    if (!snapshot) return 'recovery';
    return snapshot.profile?.onboarded ? 'main' : 'onboarding';
  });
  return (
    <NavigationContainer
      theme={createNavigationTheme(useAppearance())}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {phase === 'main' && (
          <>
            <Stack.Screen name="Tabs" component={AppTabs} />
            <Stack.Screen name="Week" getComponent={() => WeekScreen} />
            <Stack.Screen name="WeeklyTarget" getComponent={() => WeeklyTargetScreen} />
            <Stack.Screen name="WorkoutDetail" getComponent={() => WorkoutDetailScreen} />
            <Stack.Screen name="WorkoutQuestions" getComponent={() => WorkoutQuestionsScreen} />
            <Stack.Screen name="Calculation" getComponent={() => CalculationScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="ActivityTable" getComponent={() => ActivityTableScreen} />
            <Stack.Screen name="ProfileEditor" getComponent={() => ProfileEditorScreen} />
            <Stack.Screen name="SaveBackup" getComponent={() => SaveBackupScreen} />
            <Stack.Screen name="OnboardingReplay" getComponent={() => OnboardingNavigator} />
            <Stack.Group screenOptions={{ presentation: 'modal' }}>
              <Stack.Screen name="WorkoutEditor" getComponent={() => WorkoutEditorScreen} />
              <Stack.Screen name="ActivityPicker" getComponent={() => ActivityPickerScreen} />
            </Stack.Group>
          </>
        )}
        {phase === 'onboarding' && (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingNavigator} />
        )}
        {phase === 'recovery' && (
          <Stack.Screen name="StorageRecovery" getComponent={() => StorageRecoveryScreen} />
        )}
        <Stack.Group navigationKey={phase}>
          <Stack.Screen name="RestoreBackup" getComponent={() => RestoreBackupScreen} />
          <Stack.Screen name="TechnicalDetails" getComponent={() => TechnicalDetailsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
