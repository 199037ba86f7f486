import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { SPACING } from '@/constants/spacing';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import { formatCount } from '@/domain/plurals';
import type { HistoryWeek } from '@/domain/week/history';
import { formatWeekSpan, WEEK_LABELS } from '@/domain/week/weekLabels';

export function UntrackedRun({ followingWeek }: { followingWeek: HistoryWeek }): ReactNode {
  const { weekStartDate, precedingUntrackedCount: weekCount } = followingWeek;
  return (
    <Column accessible gap="none" style={styles.run}>
      <AppText variant="captionStrong" color="textMuted" align="center">
        {WEEK_LABELS['not-tracked']}: {formatCount(weekCount, 'week')}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {formatWeekSpan(
          addCalendarWeeks(weekStartDate, -weekCount),
          addCalendarWeeks(weekStartDate, -1),
        )}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ run: { marginTop: SPACING.md, padding: SPACING.xs } });
