import type { ReactNode } from 'react';

import { ToggleRow } from '@/components/ui/ToggleRow';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext, useSettings } from '@/store/selectors';
import { updateSettings } from '@/usecases/profile/updateSettings';

export function ProtocolToggle(): ReactNode {
  const context = useAppContext();
  const { protocolOn } = useSettings();
  const setProtocolOn = useReportedAction('updateSettings', (isOn: boolean) =>
    updateSettings(context, { protocolOn: isOn }),
  );
  return (
    <ToggleRow
      icon="heart-pulse"
      title="Visceral fat protocol"
      subtitle="Adds a tab that tracks hard exercise. Not part of the trial."
      isOn={protocolOn}
      onChange={setProtocolOn}
    />
  );
}
