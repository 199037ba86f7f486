import { CommonActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { StartingLevelCard } from '@/components/target/StartingLevelCard';
import { TargetCard } from '@/components/target/TargetCard';
import { TrialGoalCard } from '@/components/target/TrialGoalCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { clampToRange } from '@/domain/input/limits';
import { formatCount } from '@/domain/plurals';
import { getInitialTarget } from '@/domain/week/startingLevel';
import { TARGET_RANGE_MET_H } from '@/domain/week/weeklyTarget';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useIsEarlierMessage, useSetSnackbar } from '@/hooks/useSnackbar';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppContext, useCurrentWeek, useSettings } from '@/store/selectors';
import { useStorageQuery } from '@/store/useStorageQuery';
import { loadInitialAverage } from '@/usecases/week/loadInitialAverage';
import { setWeeklyTarget } from '@/usecases/week/setWeeklyTarget';

export function WeeklyTargetScreen({ navigation }: RootScreenProps<'WeeklyTarget'>): ReactNode {
  const context = useAppContext();
  const setSnackbar = useSetSnackbar();
  const isEarlierMessage = useIsEarlierMessage();
  const storedMetH = useCurrentWeek().nextTargetMetH;
  const averageState = useStorageQuery(loadInitialAverage);
  const average = averageState.status === 'ready' ? averageState.data : null;
  const levelMetH = useSettings().startingLevelMetH ?? average?.meanMetH ?? null;
  const [enteredMetH, setEnteredMetH] = useState<number | null>(null);
  const initialMetH = storedMetH ?? getInitialTarget(levelMetH);
  const targetMetH = enteredMetH ?? initialMetH;
  const { discardDialog, exitScreen } = useDiscardGuard(targetMetH !== initialMetH, () =>
    setEnteredMetH(null),
  );

  const restoreTarget = useReportedAction('setWeeklyTarget', () =>
    setWeeklyTarget(context, storedMetH),
  );
  const saveTarget = useReportedAction('setWeeklyTarget', async (metHours: number | null) => {
    await setWeeklyTarget(context, metHours);
    setSnackbar(
      metHours === null
        ? { text: 'Weekly target removed.', action: { label: 'Undo', onPress: restoreTarget } }
        : { text: `Your weekly target is ${formatCount(metHours, 'MET-hour')}.` },
    );
    exitScreen(CommonActions.goBack());
  });

  function stepTarget(direction: -1 | 1): void {
    setEnteredMetH((metHours) =>
      clampToRange((metHours ?? initialMetH) + direction, TARGET_RANGE_MET_H),
    );
  }

  const isLoading = averageState.status === 'loading';
  return (
    <ScreenLayout
      isFooterRaised
      hidesSnackbar={isEarlierMessage}
      header={<ScreenHeader title="Weekly target" onBack={navigation.goBack} />}
      footer={
        <ActionButton
          icon="check"
          label="Save target"
          disabled={isLoading}
          onPress={() => saveTarget(targetMetH)}
        />
      }
    >
      {averageState.status !== 'ready' && <PendingContent state={averageState} />}
      {!isLoading && (
        <>
          <TargetCard targetMetH={targetMetH} isEdited={enteredMetH !== null} onStep={stepTarget} />
          <StartingLevelCard average={average} />
          <TrialGoalCard levelMetH={levelMetH} />
          {storedMetH !== null && (
            <ActionButton
              variant="secondary"
              label="Remove target"
              onPress={() => saveTarget(null)}
            />
          )}
        </>
      )}
      {discardDialog}
    </ScreenLayout>
  );
}
