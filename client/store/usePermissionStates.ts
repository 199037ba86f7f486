import { useEffect, useState } from 'react';

import { loadPermissionStates, type PermissionStates } from '@/usecases/import/permissionStates';

import { useAppContext, useAppState } from './selectors';

/** Every state is undefined until the platform has reported it. */
export function usePermissionStates(): PermissionStates {
  const context = useAppContext();
  // The snapshot is replaced on return from the system settings and after a prompt is answered.
  const snapshot = useAppState((state) => state.snapshot);
  const [states, setStates] = useState<PermissionStates>({});
  useEffect(() => {
    let isCurrent = true;
    void loadPermissionStates(context).then((result) => isCurrent && setStates(result));
    return () => {
      isCurrent = false;
    };
  }, [context, snapshot]);
  return states;
}
