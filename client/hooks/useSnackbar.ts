import { createContext, useContext, useState } from 'react';

export interface SnackbarMessage {
  text: string;
  /** The workouts that the message is about. The screens of other workouts do not display it. */
  workoutIds?: readonly string[];
  action?: { label: string; onPress: () => void };
}

type SnackbarSetter = (message: SnackbarMessage | null) => void;

export const SnackbarMessageContext = createContext<SnackbarMessage | null>(null);
export const SnackbarSetterContext = createContext<SnackbarSetter>(() => {
  throw new Error('useSetSnackbar requires a SnackbarProvider');
});

export function useSnackbarMessage(): SnackbarMessage | null {
  return useContext(SnackbarMessageContext);
}

/** Returns a function that replaces the current message. Null dismisses it. */
export function useSetSnackbar(): SnackbarSetter {
  return useContext(SnackbarSetterContext);
}

/** True for a message from before the caller mounted, whose Undo would be misread. */
export function useIsEarlierMessage(): boolean {
  const message = useSnackbarMessage();
  const [initialMessage] = useState(message);
  return message !== null && message === initialMessage;
}
