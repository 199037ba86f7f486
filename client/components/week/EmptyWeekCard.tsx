import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/spacing';
import { formatCount } from '@/domain/plurals';
import { roundHalfUp } from '@/domain/scoring/rounding';
import { formatWeeklyTotal } from '@/domain/scoring/zones';
import type { PlannedWeek, WeekTense } from '@/domain/week/weekPlan';

const HEADINGS: Record<WeekTense, string> = {
  past: 'No workouts were logged that week',
  current: 'No workouts this week',
  future: 'No workouts in that week',
};

interface EmptyWeekCardProps {
  week: PlannedWeek;
  tense: WeekTense;
  onAdd: () => void;
  /** A further action. */
  children?: ReactNode;
}

function getCurrentWeekMessage(week: PlannedWeek): string | null {
  const { workoutCount, totalMinutes, totalMetH } = week.previousSummary;
  if (workoutCount === 0)
    return week.breakReason ? null : 'Any exercise counts, even a short walk.';
  const figures = [
    formatCount(workoutCount, 'workout'),
    formatCount(roundHalfUp(totalMinutes, 0), 'minute'),
    `${formatWeeklyTotal(totalMetH, week.previousTargetMetH)} MET-hours`,
  ];
  return `Last week: ${figures.join(', ')}`;
}

export function EmptyWeekCard({ week, tense, onAdd, children }: EmptyWeekCardProps): ReactNode {
  const message = tense === 'current' && getCurrentWeekMessage(week);
  return (
    <SectionCard>
      <AppText variant="heading" headingLevel={2}>
        {HEADINGS[tense]}
      </AppText>
      {message && <AppText color="textMuted">{message}</AppText>}
      {tense === 'current' && (
        <TextButton label="Add one by hand" style={styles.link} onPress={onAdd} />
      )}
      {children}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
