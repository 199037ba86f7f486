import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';

import { useActivityPicker } from '@/components/activity/useActivityPicker';
import { BRISK_WALK_KEY, getActivity, type Activity } from '@/domain/activity/activities';
import { requireValue } from '@/domain/requireValue';

interface CalculatorActivity {
  activity: Activity;
  openPicker: () => void;
}

const CalculatorActivityContext = createContext<CalculatorActivity | null>(null);

/** Holds the activity that the calculator and the zones section share. */
export function CalculatorActivityProvider({ children }: { children: ReactNode }): ReactNode {
  const [activityKey, setActivityKey] = useState(BRISK_WALK_KEY);
  const openActivityPicker = useActivityPicker(setActivityKey);
  const value = useMemo(
    () => ({
      activity: getActivity(activityKey),
      openPicker: () => openActivityPicker(activityKey),
    }),
    [activityKey, openActivityPicker],
  );
  return <CalculatorActivityContext value={value}>{children}</CalculatorActivityContext>;
}

export function useCalculatorActivity(): CalculatorActivity {
  return requireValue(useContext(CalculatorActivityContext), 'CalculatorActivityContext');
}
