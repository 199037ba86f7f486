import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { formatCount } from '@/domain/plurals';
import { useAppState } from '@/store/selectors';
import type { RecoveryResult } from '@/usecases/lifecycle/recoverData';

export function RecoveryResultDialog({
  workoutCount,
  isComplete,
  hasProfile,
}: RecoveryResult): ReactNode {
  const setRecoveryResult = useAppState((state) => state.setRecoveryResult);
  const closeDialog = (): void => setRecoveryResult(null);
  return (
    <DialogFrame
      title={`${formatCount(workoutCount, 'workout')} recovered`}
      onDismiss={closeDialog}
    >
      <AppText>
        {isComplete
          ? 'Nothing was lost.'
          : 'Some of your data could not be read. If you have a backup, restore it to fill the gaps.'}
      </AppText>
      {!hasProfile && (
        <AppText>Without a backup, you will be asked for your weight and birth year again.</AppText>
      )}
      <ActionButton label="Continue" onPress={closeDialog} />
    </DialogFrame>
  );
}
