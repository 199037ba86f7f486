import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { InlineNotice } from '@/components/ui/InlineNotice';

import { useHealthConnection } from './useHealthConnection';

export function ConnectButton({ onImportEnabled }: { onImportEnabled: () => void }): ReactNode {
  const { connect, isPending, errorMessage } = useHealthConnection(onImportEnabled);
  return (
    <>
      {errorMessage && <InlineNotice tone="error" message={errorMessage} />}
      <ActionButton
        variant="secondary"
        icon="watch"
        label="Connect your watch"
        disabled={isPending}
        onPress={connect}
      />
    </>
  );
}
