import { useEffect, useState, type ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  SnackbarMessageContext,
  SnackbarSetterContext,
  type SnackbarMessage,
} from '@/hooks/useSnackbar';

import { SnackbarTimeoutContext } from './Snackbar';

const SNACKBAR_TIMEOUT_MS = 15_000;
/** A tap in this period after the timeout was aimed at the message. */
const TIMEOUT_GRACE_PERIOD_MS = 1500;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [isInGracePeriod, setIsInGracePeriod] = useState(false);
  useAnnouncement(message?.text);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => {
      setMessage(null);
      setIsInGracePeriod(true);
    }, SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message]);

  useEffect(() => {
    if (!isInGracePeriod) return;
    const timer = setTimeout(() => setIsInGracePeriod(false), TIMEOUT_GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, [isInGracePeriod]);

  return (
    <SnackbarSetterContext value={setMessage}>
      <SnackbarMessageContext value={message}>
        <SnackbarTimeoutContext value={isInGracePeriod}>{children}</SnackbarTimeoutContext>
      </SnackbarMessageContext>
    </SnackbarSetterContext>
  );
}
