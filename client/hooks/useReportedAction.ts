import { useSetSnackbar } from '@/hooks/useSnackbar';
import { useAppContext } from '@/store/selectors';

export const SAVE_FAILURE_MESSAGE = 'That change could not be saved. Please try again.';

/** Wraps `action` so that a rejection is recorded as `operation` and displays `failureMessage`. */
export function useReportedAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<unknown>,
  failureMessage = SAVE_FAILURE_MESSAGE,
): (...args: Args) => void {
  const { diagnostics } = useAppContext().services;
  const setSnackbar = useSetSnackbar();
  return (...args) =>
    void action(...args).catch((error: unknown) => {
      diagnostics.recordEvent({ operation, trigger: 'user', error });
      setSnackbar({ text: failureMessage });
    });
}
