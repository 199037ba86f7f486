import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext, useSettings } from '@/store/selectors';
import { useImportStatus } from '@/store/useImportStatus';
import { useStorageQuery } from '@/store/useStorageQuery';
import { disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import { isHealthAccessUnconfirmed } from '@/usecases/import/healthAccess';

import { getConnectFailureMessage } from './connectionText';

/** Offers the system settings when health access is denied, or may be. */
export function HealthAccessNotice(): ReactNode {
  const context = useAppContext();
  const { healthSource, systemSettings } = context.services;
  const storeName = healthSource.displayName;
  const { healthImport, lastImportAt } = useSettings();
  const isDenied = useImportStatus((status) => status.failure === 'denied');
  const query = useStorageQuery(isHealthAccessUnconfirmed);
  const isUnconfirmed = lastImportAt !== null && query.status === 'ready' && query.data;
  const turnOffImport = useReportedAction('disconnectHealthSource', () =>
    disconnectHealthSource(context),
  );
  const openSettings = useReportedAction(
    'openHealthSettings',
    () => systemSettings.openHealthSettings(),
    `The settings could not be opened. Look for ${storeName} in your phone’s settings.`,
  );

  if (!healthImport || !(isDenied || isUnconfirmed)) return null;
  return (
    <InlineNotice
      tone={isDenied ? 'warning' : 'info'}
      message={
        isDenied
          ? getConnectFailureMessage('denied', storeName)
          : `No workouts have arrived from ${storeName} yet. If you expected some, check that Briskweek is allowed to read them.`
      }
      actions={[
        { label: 'Open settings', onPress: openSettings },
        { label: 'Turn off import', onPress: turnOffImport },
      ]}
    />
  );
}
