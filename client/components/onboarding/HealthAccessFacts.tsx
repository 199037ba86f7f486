import type { ReactNode } from 'react';

import { FactList } from '@/components/ui/FactList';
import { BACKFILL_WEEK_COUNT } from '@/services/health/types';

const READ_ONLY_FACT = {
  icon: 'eye-outline',
  title: 'Briskweek only reads',
  text: 'It reads each workout’s type, time, calories and heart rate. It changes nothing.',
} as const;

interface HealthAccessFactsProps {
  storeName: string;
  /** Omits the facts that hold only when the store can be read. */
  isAccessBlocked: boolean;
}

export function HealthAccessFacts({
  storeName,
  isAccessBlocked,
}: HealthAccessFactsProps): ReactNode {
  if (isAccessBlocked) return <FactList facts={[READ_ONLY_FACT]} />;
  return (
    <FactList
      facts={[
        {
          icon: 'watch',
          title: 'Workouts arrive by themselves',
          text: `They come from ${storeName}, starting with the last ${BACKFILL_WEEK_COUNT} weeks.`,
        },
        READ_ONLY_FACT,
        {
          icon: 'bell-outline',
          title: 'A note after each workout',
          text: 'Once you connect, your phone asks if Briskweek may send notifications. You can say no.',
        },
      ]}
    />
  );
}
