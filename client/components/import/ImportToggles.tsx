import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext, useSettings } from '@/store/selectors';
import { usePermissionStates } from '@/store/usePermissionStates';
import { disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import {
  openNotificationSettings,
  setNotificationsEnabled,
} from '@/usecases/import/notificationChoice';
import type { PermissionStates } from '@/usecases/import/permissionStates';

import { HealthAccessNotice } from './HealthAccessNotice';
import { RemedyNotice } from './RemedyNotice';
import { useAccessProblem } from './useAccessProblem';
import { useHealthConnection } from './useHealthConnection';

function HealthImportToggle({ hasBackgroundAccess }: PermissionStates): ReactNode {
  const context = useAppContext();
  const storeName = context.services.healthSource.displayName;
  const { healthImport } = useSettings();
  const accessProblem = useAccessProblem();
  const { startConnection, failure } = useHealthConnection();
  const turnOffImport = useReportedAction('disconnectHealthSource', () =>
    disconnectHealthSource(context),
  );
  return (
    <>
      <ToggleRow
        icon="watch"
        title="Import workouts"
        subtitle={`From your watch, through ${storeName}`}
        isOn={healthImport}
        onChange={(isOn) => (isOn ? startConnection() : turnOffImport())}
      />
      {failure && !healthImport && <RemedyNotice tone="error" condition={failure} />}
      <HealthAccessNotice />
      {healthImport && !accessProblem && hasBackgroundAccess === false && (
        <RemedyNotice condition="foreground-only" />
      )}
    </>
  );
}

function NotificationToggle({ notificationAccess }: PermissionStates): ReactNode {
  const context = useAppContext();
  const { notify } = useSettings();
  const isBlocked =
    notificationAccess === 'denied' || (notify && notificationAccess === 'undetermined');
  const setEnabled = useReportedAction('setNotificationsEnabled', (isOn: boolean) =>
    setNotificationsEnabled(context, isOn),
  );
  const openSettings = useReportedAction(
    'openNotificationSettings',
    () => openNotificationSettings(context),
    'The settings could not be opened. Look for Briskweek in your phone’s settings.',
  );
  return (
    <>
      <ToggleRow
        icon="bell-outline"
        title="Notifications"
        subtitle="Your total and zone after each imported workout"
        isOn={notify && !isBlocked}
        onChange={setEnabled}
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
  const permissionStates = usePermissionStates();
  return (
    <>
      <HealthImportToggle {...permissionStates} />
      <NotificationToggle {...permissionStates} />
    </>
  );
}
