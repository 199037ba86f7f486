import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OnboardingParams = {
  TrialStep: undefined;
  SampleWeekStep: undefined;
  DataSafetyStep: undefined;
  DisclaimerStep: undefined;
  /** The required parameter makes the step unreachable without an accepted disclaimer. */
  ProfileStep: { disclaimerAcceptedAt: string };
  HealthAccessStep: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingParams> = NativeStackScreenProps<
  OnboardingParams,
  Name
>;
