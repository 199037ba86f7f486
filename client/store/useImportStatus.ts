import { useStore } from 'zustand/react';

import type { ImportStatus } from '@/usecases/import/importQueue';

import { useAppContext } from './selectors';

export function useImportStatus<T>(selector: (status: ImportStatus) => T): T {
  return useStore(useAppContext().importQueue.statusStore, selector);
}
