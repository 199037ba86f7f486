import type { ReactNode } from 'react';

import { FactList } from '@/components/ui/FactList';
import { BACKFILL_WEEK_COUNT } from '@/services/health/types';

export function HealthAccessFacts({ storeName }: { storeName: string }): ReactNode {
  return (
    <FactList
      facts={[
        {
          icon: 'watch',
          title: 'Workouts arrive by themselves',
          text: `They come from ${storeName}, starting with the last ${BACKFILL_WEEK_COUNT} weeks.`,
        },
        {
          icon: 'eye-outline',
          title: 'Briskweek only reads',
          text: 'It reads each workout’s type, time, calories and heart rate. It changes nothing.',
        },
        {
          icon: 'bell-outline',
          title: 'A note after each workout',
          text: 'Once you connect, your phone asks if Briskweek may send notifications. You can say no.',
        },
      ]}
    />
  );
}
