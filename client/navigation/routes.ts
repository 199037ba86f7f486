import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MetMethod } from '@/domain/scoring/met';
import type { CalculationInput } from '@/domain/workout/workout';
import type { WorkoutPrefill } from '@/domain/workout/workoutForm';

/** A heading that About can scroll to. Each `MetMethod` is a subsection of 'methods'. */
export type AboutSectionId =
  | 'calculator'
  | 'contents'
  | 'zones'
  | 'methods'
  | MetMethod
  | 'activities'
  | 'counting'
  | 'trial'
  | 'heartRate'
  | 'questions'
  | 'safety'
  | 'privacy'
  | 'sources';

/** The params that the activity picker merges into its caller's route. */
export interface ActivityPickerResult {
  pickedActivityKey?: string;
}

export type TabParams = {
  Home: undefined;
  History: undefined;
  Protocol: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootParams = {
  Onboarding: undefined;
  OnboardingReplay: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Week: { weekStartDate: string };
  /** Edits `workoutId`, or adds a workout when it is absent. */
  WorkoutEditor: { workoutId?: string; prefill?: WorkoutPrefill; draftId?: number };
  WorkoutDetail: { workoutId: string };
  ActivityPicker: { selectedKey: string; callerRouteKey: string; callerNavigatorKey?: string };
  Calculation: { input: CalculationInput };
  About: { section?: AboutSectionId } & ActivityPickerResult;
  ActivityTable: undefined;
  ProfileEditor: undefined;
  WorkoutQuestions: undefined;
  WeeklyTarget: undefined;
  TechnicalDetails: undefined;
  SaveBackup: undefined;
  RestoreBackup: undefined;
  StorageRecovery: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootParams {}
  }
}
