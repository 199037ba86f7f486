import { useSetSnackbar } from '@/hooks/useSnackbar';

export const SAVE_FAILURE_MESSAGE = 'That change could not be saved. Please try again.';

/** Wraps `action` so that a rejection displays `failureMessage` in the snackbar. */
export function useReportedAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage = SAVE_FAILURE_MESSAGE,
): (...args: Args) => void {
  const setSnackbar = useSetSnackbar();
  return (...args) => void action(...args).catch(() => setSnackbar({ text: failureMessage }));
}
