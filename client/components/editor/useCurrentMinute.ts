import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/calendar/dates';
import { useAppContext } from '@/store/selectors';

/** Returns the clock's time, read again at each new minute and on returning to the foreground. */
export function useCurrentMinute(): Date {
  const { clock } = useAppContext().services;
  const [now, setNow] = useState(() => clock.getCurrentTime());
  useEffect(() => {
    const readClock = (): void => setNow(clock.getCurrentTime());
    const timer = setTimeout(readClock, MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE));
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, now]);
  return now;
}
