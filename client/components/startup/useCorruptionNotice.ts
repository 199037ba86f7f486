import type { HomeNotice } from '@/components/home/types';
import { useAppState } from '@/store/selectors';

import { FAILURE_CONTENT } from './failureContent';
import { useRecovery } from './useRecovery';

/** For a corrupt page that Home itself does not read. */
export function useCorruptionNotice(): HomeNotice | null {
  const { label, runAction, errorMessage } = useRecovery();
  if (!useAppState((state) => state.isStorageCorrupt)) return null;
  const { icon, title, advice } = FAILURE_CONTENT.corrupt;
  return { icon, title, message: errorMessage ?? advice, actions: [{ label, onPress: runAction }] };
}
