import { useEffect, useState, type ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  SnackbarMessageContext,
  SnackbarSetterContext,
  type SnackbarMessage,
} from '@/hooks/useSnackbar';

const SNACKBAR_TIMEOUT_MS = 15_000;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <SnackbarSetterContext value={setMessage}>
      <SnackbarMessageContext value={message}>{children}</SnackbarMessageContext>
    </SnackbarSetterContext>
  );
}
