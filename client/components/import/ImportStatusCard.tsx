import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { formatDayAndMonth, formatTime } from '@/domain/dateFormats';
import { formatDeviceStart, getLocalDate } from '@/domain/dates';
import { useAppContext, useSettings, useToday } from '@/store/selectors';
import { useImportStatus } from '@/store/useImportStatus';
import type { ImportFailure } from '@/usecases/importQueue';
import { importWorkouts } from '@/usecases/importWorkouts';

function formatLastCheck(lastImportAt: string | null, today: string): string {
  if (lastImportAt === null) return 'Not checked yet';
  const time = formatDeviceStart(new Date(lastImportAt));
  const day = getLocalDate(time) === today ? 'today' : formatDayAndMonth(time);
  return `Last checked ${day} at ${formatTime(time)}`;
}

/** `HealthAccessNotice` reports a denial. */
const FAILURE_MESSAGES: Record<ImportFailure, string | null> = {
  denied: null,
  'query-error': 'The latest check did not finish. Nothing is lost, and Briskweek will try again.',
  'storage-error':
    'The latest check could not be saved. Your phone may be short of space. Briskweek will try again.',
};

export function ImportStatusCard(): ReactNode {
  const context = useAppContext();
  const lastCheckText = formatLastCheck(useSettings().lastImportAt, useToday());
  const isRunning = useImportStatus((status) => status.isRunning);
  const failureMessage = useImportStatus(({ failure }) => failure && FAILURE_MESSAGES[failure]);
  return (
    <SectionCard>
      {failureMessage && <InlineNotice message={failureMessage} />}
      <ListRow
        title={context.services.healthSource.displayName}
        subtitle={isRunning ? 'Checking for workouts…' : lastCheckText}
        value={<TextButton label="Check now" onPress={() => importWorkouts(context)} />}
      />
    </SectionCard>
  );
}
