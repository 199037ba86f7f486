import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { NoticeAction } from './InlineNotice';

export interface SnackbarMessage {
  text: string;
  action?: NoticeAction;
}

type SnackbarSetter = (message: SnackbarMessage | null) => void;

const SNACKBAR_TIMEOUT_MS = 15_000;

const MessageContext = createContext<SnackbarMessage | null>(null);
const SetterContext = createContext<SnackbarSetter>(() => {
  throw new Error('useSetSnackbar requires a SnackbarProvider');
});

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <SetterContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </SetterContext>
  );
}

export function useSnackbarMessage(): SnackbarMessage | null {
  return useContext(MessageContext);
}

/** Returns a function that replaces the current message. Null dismisses it. */
export function useSetSnackbar(): SnackbarSetter {
  return useContext(SetterContext);
}
