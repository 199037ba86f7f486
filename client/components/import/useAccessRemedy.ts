import type { NoticeAction } from '@/components/ui/InlineNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext } from '@/store/selectors';

import { getAccessMessage, type AccessCondition } from './importText';

const ACTION_LABELS: Record<AccessCondition, string | null> = {
  denied: 'Open settings',
  unconfirmed: 'Open settings',
  silent: 'Open settings',
  'foreground-only': 'Open settings',
  'update-required': 'Open Play Store',
  // No installation helps: Health Connect does not run before Android 9 or in a work profile.
  unavailable: null,
  error: null,
};

/** Returns the notice for `condition`, with the link to the system screen that resolves it. */
export function useAccessRemedy(condition: AccessCondition): {
  message: string;
  actions: NoticeAction[];
} {
  const { healthSource, systemSettings } = useAppContext().services;
  const storeName = healthSource.displayName;
  const { runAction, hasFailed } = useAsyncAction('openHealthSettings', () =>
    systemSettings.openHealthSettings(),
  );
  const label = ACTION_LABELS[condition];
  const message = getAccessMessage(condition, storeName);
  if (label === null) return { message, actions: [] };
  const destination = condition === 'update-required' ? 'the Play Store' : 'your phone’s settings';
  return {
    message: hasFailed
      ? `${message} That link did not open, so look for ${storeName} in ${destination}.`
      : message,
    actions: [{ label, onPress: runAction }],
  };
}
