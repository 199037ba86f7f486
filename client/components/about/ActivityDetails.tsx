import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { Activity } from '@/domain/activities';
import { formatActivitySource } from '@/domain/activitySource';
import { calculateMetHours } from '@/domain/met';
import { formatMet, formatMetHours } from '@/domain/rounding';
import { EXAMPLE_DURATION_MIN } from '@/domain/workedExamples';

export function ActivityDetails({ activity }: { activity: Activity }): ReactNode {
  const metHours = formatMetHours(calculateMetHours(activity.met, EXAMPLE_DURATION_MIN));
  return (
    <>
      <AppText variant="caption">
        {`${formatMet(activity.met)} MET · ${metHours} MET-hours in ${EXAMPLE_DURATION_MIN} min`}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatActivitySource(activity)}
      </AppText>
    </>
  );
}
