import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { formatWeekSubject } from '@/components/workout/workoutText';
import { ZoneName } from '@/components/zone/ZoneName';
import { formatWeeklyTotal, getWeeklyZone } from '@/domain/scoring/zones';
import type { WeekChange } from '@/domain/week/weekChange';
import { useToday } from '@/store/selectors';

export function WeekChangeText({ weekStartDate, beforeMetH, afterMetH }: WeekChange): ReactNode {
  const subject = formatWeekSubject(weekStartDate, useToday());
  const beforeText = formatWeeklyTotal(beforeMetH);
  const afterText = formatWeeklyTotal(afterMetH);
  const beforeZone = getWeeklyZone(beforeMetH);
  const afterZone = getWeeklyZone(afterMetH);
  const afterTotal = <AppText variant="bodyStrong">{afterText}</AppText>;
  return beforeZone === afterZone ? (
    <AppText>
      {subject} {beforeText === afterText ? 'stays at' : `goes from ${beforeText} to`} {afterTotal}{' '}
      in <ZoneName zone={afterZone} />
    </AppText>
  ) : (
    <AppText>
      {subject}: from {beforeText}, <ZoneName zone={beforeZone} />, to {afterTotal},{' '}
      <ZoneName zone={afterZone} />
    </AppText>
  );
}
