import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext, useAppState } from '@/store/selectors';
import { recoverData } from '@/usecases/lifecycle/recoverData';

import { formatStorageError } from './failureContent';

interface Recovery extends AsyncAction<[]> {
  label: string;
  errorMessage: string | null;
}

/** The result goes to the store, because a recovery unmounts the control that started it. */
export function useRecovery(): Recovery {
  const context = useAppContext();
  const setRecoveryResult = useAppState((state) => state.setRecoveryResult);
  const action = useAsyncAction('recoverData', async () =>
    setRecoveryResult(await recoverData(context)),
  );
  return {
    ...action,
    label: action.isPending ? 'Recovering…' : 'Recover what can be read',
    errorMessage: action.hasFailed ? formatStorageError('The recovery did not finish.') : null,
  };
}
