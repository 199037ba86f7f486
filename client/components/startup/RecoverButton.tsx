import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { InlineNotice } from '@/components/ui/InlineNotice';

import { useRecovery } from './useRecovery';

export function RecoverButton(): ReactNode {
  const { label, isPending, runAction, errorMessage } = useRecovery();
  return (
    <>
      <ActionButton label={label} disabled={isPending} onPress={runAction} />
      {errorMessage && <InlineNotice tone="error" message={errorMessage} />}
    </>
  );
}
