import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext, useSettings } from '@/store/selectors';
import { useNotificationAccess } from '@/store/useNotificationAccess';
import { disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import { enableNotifications } from '@/usecases/import/enableNotifications';
import { updateSettings } from '@/usecases/profile/updateSettings';

import { HealthAccessNotice } from './HealthAccessNotice';
import { useHealthConnection } from './useHealthConnection';

function HealthImportToggle(): ReactNode {
  const context = useAppContext();
  const { healthImport } = useSettings();
  const { connect, errorMessage } = useHealthConnection();
  const disconnect = useReportedAction('disconnectHealthSource', () =>
    disconnectHealthSource(context),
  );
  return (
    <>
      <ToggleRow
        icon="watch"
        title="Import workouts"
        subtitle={`From your watch, through ${context.services.healthSource.displayName}`}
        isOn={healthImport}
        onChange={(isOn) => (isOn ? connect() : disconnect())}
      />
      {errorMessage && !healthImport && <InlineNotice tone="error" message={errorMessage} />}
      <HealthAccessNotice />
    </>
  );
}

function NotificationToggle(): ReactNode {
  const context = useAppContext();
  const { notify } = useSettings();
  const access = useNotificationAccess();
  const isBlocked = access === 'denied' || (notify && access === 'undetermined');
  const setNotify = useReportedAction('setNotifications', (isOn: boolean) =>
    isOn ? enableNotifications(context) : updateSettings(context, { notify: false }),
  );
  const openSettings = useReportedAction(
    'openNotificationSettings',
    () => context.services.systemSettings.openNotificationSettings(),
    'The settings could not be opened. Look for Briskweek in your phone’s settings.',
  );
  return (
    <>
      <ToggleRow
        icon="bell-outline"
        title="Notifications"
        subtitle="Your total and zone after each imported workout"
        isOn={notify && !isBlocked}
        onChange={setNotify}
      />
      {isBlocked && (
        <InlineNotice
          message="Notifications are off because your phone does not allow them for Briskweek."
          actions={[{ label: 'Open phone settings', onPress: openSettings }]}
        />
      )}
    </>
  );
}

/** The Settings rows for import and notifications. Render it in a `SectionCard`. */
export function ImportToggles(): ReactNode {
  return (
    <>
      <HealthImportToggle />
      <NotificationToggle />
    </>
  );
}
