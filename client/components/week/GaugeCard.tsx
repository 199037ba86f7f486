import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/spacing';
import { BREAK_LABELS } from '@/domain/week/weekBreak';
import type { PlannedWeek, WeekTense } from '@/domain/week/weekPlan';
import { useIsLargeText } from '@/hooks/useAppearance';

import { BreakDialog } from './BreakDialog';
import { GaugeNote } from './GaugeNote';
import { NextWalkHint } from './NextWalkHint';
import { TargetStatus } from './TargetStatus';
import { WeekGauge } from './WeekGauge';

/** In a shorter window, as with large text, the notes would push Add out of the viewport. */
const MIN_NOTES_FIRST_HEIGHT = 640;

interface GaugeCardProps {
  week: PlannedWeek;
  tense: WeekTense;
  testIdPrefix: string;
  /** Null for a week to which no workout can be added. */
  onAdd: (() => void) | null;
}

function PlanLinks({ week, tense }: Pick<GaugeCardProps, 'week' | 'tense'>): ReactNode {
  const navigation = useNavigation();
  // The dialog keeps its week when Home moves to the next one at midnight.
  const [editedWeek, setEditedWeek] = useState<PlannedWeek | null>(null);
  return (
    <>
      <Row wrap gap="none" style={styles.links}>
        {tense === 'current' && (
          <TextButton
            variant="caption"
            color="textMuted"
            label={week.nextTargetMetH === null ? 'Set a weekly target' : 'Change your target'}
            onPress={() => navigation.navigate('WeeklyTarget')}
          />
        )}
        <TextButton
          variant="caption"
          color="textMuted"
          label={week.breakReason ? 'Change the break' : 'Mark a break'}
          onPress={() => setEditedWeek(week)}
        />
      </Row>
      {editedWeek && <BreakDialog week={editedWeek} onClose={() => setEditedWeek(null)} />}
    </>
  );
}

export function GaugeCard({ week, tense, testIdPrefix, onAdd }: GaugeCardProps): ReactNode {
  const { height } = useWindowDimensions();
  const isAddFirst = useIsLargeText() || height < MIN_NOTES_FIRST_HEIGHT;
  const { targetMetH, breakReason } = week;
  const { totalMetH } = week.summary;
  const suggestsWalking = tense === 'current' && !breakReason;
  const notes = (
    <>
      {breakReason && (
        <GaugeNote icon="pause-circle-outline">
          <AppText testID={`${testIdPrefix}-break`}>
            <AppText variant="bodyStrong">{BREAK_LABELS[breakReason]}.</AppText> This break is left
            out of your averages.
          </AppText>
        </GaugeNote>
      )}
      {suggestsWalking && (
        <NextWalkHint
          totalMetH={totalMetH}
          targetMetH={targetMetH}
          testID={`${testIdPrefix}-hint`}
        />
      )}
      {targetMetH !== null && (
        <TargetStatus
          totalMetH={totalMetH}
          targetMetH={targetMetH}
          showsGap={suggestsWalking}
          testID={`${testIdPrefix}-target`}
        />
      )}
    </>
  );

  return (
    <SectionCard isTinted gap="md">
      <WeekGauge
        totalMetH={totalMetH}
        targetMetH={targetMetH}
        showsNextWalk={suggestsWalking}
        testIdPrefix={testIdPrefix}
      />
      {!isAddFirst && notes}
      {onAdd && (
        <ActionButton
          testID={`${testIdPrefix}-add`}
          variant="accent"
          icon="plus"
          label="Add workout"
          onPress={onAdd}
        />
      )}
      {isAddFirst && notes}
      {(tense !== 'future' || breakReason) && <PlanLinks week={week} tense={tense} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, so they take up the card's own spacing.
  links: {
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
});
