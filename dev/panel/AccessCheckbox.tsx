import type { ReactNode } from 'react';

import { useDeviceState } from '../deviceState';

const ACCESS_LABELS = {
  healthAccess: 'Allow health access',
  notificationAccess: 'Allow notifications',
};

export function AccessCheckbox({ setting }: { setting: keyof typeof ACCESS_LABELS }): ReactNode {
  const isAllowed = useDeviceState((state) => state[setting] !== 'denied');
  return (
    <label>
      <input
        type="checkbox"
        checked={isAllowed}
        onChange={() => useDeviceState.setState({ [setting]: isAllowed ? 'denied' : 'granted' })}
      />
      {ACCESS_LABELS[setting]}
    </label>
  );
}
