import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ZoneName } from '@/components/zone/ZoneName';
import { formatWeeklyTotal, getWeeklyZone } from '@/domain/scoring/zones';
import type { WeekChange } from '@/domain/week/weekChange';
import { useToday } from '@/store/selectors';

import { formatWeekSubject } from './editorText';

interface WeekChangeTextProps {
  change: WeekChange;
  isSmall: boolean;
}

export function WeekChangeText({ change, isSmall }: WeekChangeTextProps): ReactNode {
  const { weekStartDate, beforeMetH, afterMetH, targetMetH } = change;
  const variant = isSmall ? 'caption' : 'body';
  const strongVariant = `${variant}Strong` as const;
  const subject = formatWeekSubject(weekStartDate, useToday());
  const beforeText = formatWeeklyTotal(beforeMetH, targetMetH);
  const afterText = formatWeeklyTotal(afterMetH, targetMetH);
  const beforeZone = getWeeklyZone(beforeMetH);
  const afterZone = getWeeklyZone(afterMetH);
  const afterTotal = <AppText variant={strongVariant}>{afterText}</AppText>;
  const afterZoneName = <ZoneName zone={afterZone} variant={strongVariant} />;
  return beforeZone === afterZone ? (
    <AppText variant={variant}>
      {subject} {beforeText === afterText ? 'stays at' : `goes from ${beforeText} to`} {afterTotal}{' '}
      in {afterZoneName}
    </AppText>
  ) : (
    <AppText variant={variant}>
      {subject}: from {beforeText}, <ZoneName zone={beforeZone} variant={strongVariant} />, to{' '}
      {afterTotal}, {afterZoneName}
    </AppText>
  );
}
