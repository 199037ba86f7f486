import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { Activity } from '@/domain/activity/activities';
import { formatActivitySource } from '@/domain/activity/activitySource';
import { EXAMPLE_DURATION_MINUTES } from '@/domain/education/workedExamples';
import { calculateMetHours } from '@/domain/scoring/met';
import { formatMet, formatMetHours } from '@/domain/scoring/rounding';

export function ActivityDetails({ activity }: { activity: Activity }): ReactNode {
  const metHours = formatMetHours(calculateMetHours(activity.met, EXAMPLE_DURATION_MINUTES));
  return (
    <>
      <AppText variant="caption">
        {`${formatMet(activity.met)} MET · ${metHours} MET-hours in ${EXAMPLE_DURATION_MINUTES} min`}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatActivitySource(activity)}
      </AppText>
    </>
  );
}
