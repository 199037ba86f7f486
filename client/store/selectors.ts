import { createContext, useContext } from 'react';
import { useStore } from 'zustand/react';
import { useShallow } from 'zustand/react/shallow';

import { getYear } from '@/domain/calendar/dates';
import type { Profile } from '@/domain/profile/profile';
import type { Settings } from '@/domain/profile/settings';
import { requireValue } from '@/domain/requireValue';
import type { PlannedWeek } from '@/domain/week/weekPlan';
import type { AppContext } from '@/usecases/appContext';

import type { AppState, AppStore } from './appStore';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(requireValue(useContext(AppStoreContext), 'AppStoreContext'), selector);
}

export function useAppContext(): AppContext {
  return useAppState((state) => state.context);
}

/** Returns null during the first onboarding. */
export function useOptionalProfile(): Profile | null {
  return useAppState(useShallow((state) => state.snapshot?.profile ?? null));
}

export function useProfile(): Profile {
  return requireValue(useOptionalProfile(), 'profile');
}

export function useSettings(): Settings {
  const settings = useAppState(useShallow((state) => state.snapshot?.settings));
  return requireValue(settings, 'settings');
}

/** Returns the device's calendar date. It changes at midnight. */
export function useToday(): string {
  const today = useAppState((state) => state.snapshot?.today);
  return requireValue(today, 'today');
}

export function useCurrentYear(): number {
  return getYear(useToday());
}

export function useCurrentWeek(): PlannedWeek {
  const currentWeek = useAppState((state) => state.snapshot?.currentWeek);
  return requireValue(currentWeek, 'currentWeek');
}
