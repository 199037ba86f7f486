import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';

import { RemedyNotice } from './RemedyNotice';
import { useHealthConnection } from './useHealthConnection';

export function ConnectButton({ onImportEnabled }: { onImportEnabled: () => void }): ReactNode {
  const { startConnection, isPending, failure } = useHealthConnection(onImportEnabled);
  return (
    <>
      {failure && <RemedyNotice tone="error" condition={failure} />}
      <ActionButton
        variant="secondary"
        icon="watch"
        label="Connect your watch"
        disabled={isPending}
        onPress={startConnection}
      />
    </>
  );
}
