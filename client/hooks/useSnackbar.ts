import { createContext, useContext } from 'react';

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
