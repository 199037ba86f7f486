import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { OnboardingFlowProvider } from '@/components/onboarding/OnboardingFlowProvider';
import { DataSafetyStepScreen } from '@/screens/onboarding/DataSafetyStepScreen';
import { DisclaimerStepScreen } from '@/screens/onboarding/DisclaimerStepScreen';
import { HealthAccessStepScreen } from '@/screens/onboarding/HealthAccessStepScreen';
import { ProfileStepScreen } from '@/screens/onboarding/ProfileStepScreen';
import { SampleWeekStepScreen } from '@/screens/onboarding/SampleWeekStepScreen';
import { TrialStepScreen } from '@/screens/onboarding/TrialStepScreen';

import type { OnboardingParams } from './onboardingRoutes';
import type { RootScreenProps } from './routes';

const Stack = createNativeStackNavigator<OnboardingParams>();

/** The progress indicator takes the step count and order from these screens. */
export function OnboardingNavigator({
  navigation,
  route,
}: RootScreenProps<'Onboarding' | 'OnboardingReplay'>): ReactNode {
  return (
    <OnboardingFlowProvider
      closeReplay={route.name === 'OnboardingReplay' ? navigation.goBack : null}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="TrialStep" component={TrialStepScreen} />
        <Stack.Screen name="SampleWeekStep" component={SampleWeekStepScreen} />
        <Stack.Screen name="DataSafetyStep" component={DataSafetyStepScreen} />
        <Stack.Screen name="DisclaimerStep" component={DisclaimerStepScreen} />
        <Stack.Screen name="ProfileStep" component={ProfileStepScreen} />
        <Stack.Screen name="HealthAccessStep" component={HealthAccessStepScreen} />
      </Stack.Navigator>
    </OnboardingFlowProvider>
  );
}
