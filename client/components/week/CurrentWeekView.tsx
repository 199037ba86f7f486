import { useDeferredValue, useMemo, type ReactNode } from 'react';

import { HomeNotices } from '@/components/home/HomeNotices';
import { useCurrentWeek } from '@/store/selectors';

import { WeekView } from './WeekView';

/** Renders a changed week in slices, so that an import never blocks input. */
export function CurrentWeekView({ emptyAction }: { emptyAction: ReactNode }): ReactNode {
  const week = useDeferredValue(useCurrentWeek());
  return useMemo(
    () => (
      <WeekView
        week={week}
        testIdPrefix="home"
        notices={<HomeNotices />}
        emptyAction={emptyAction}
      />
    ),
    [week, emptyAction],
  );
}
