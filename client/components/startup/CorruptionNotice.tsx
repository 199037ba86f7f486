import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useAppState } from '@/store/selectors';

import { FAILURE_CONTENT } from './failureContent';
import { RecoverButton } from './RecoverButton';
import { StatusCard } from './StatusCard';

/** Offers recovery once the running app has found a corrupt page. */
export function CorruptionNotice(): ReactNode {
  if (!useAppState((state) => state.isStorageCorrupt)) return null;
  const { icon, title, advice } = FAILURE_CONTENT.corrupt;
  return (
    <StatusCard icon={icon} title={title}>
      <AppText>{advice}</AppText>
      <RecoverButton />
    </StatusCard>
  );
}
