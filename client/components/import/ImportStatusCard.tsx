import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { formatDayAndMonth, formatTime } from '@/domain/calendar/dateFormats';
import { formatDeviceStart, getLocalDate } from '@/domain/calendar/dates';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext, useSettings, useToday } from '@/store/selectors';
import { useImportStatus } from '@/store/useImportStatus';
import type { ImportFailure } from '@/usecases/import/importQueue';
import { importWorkouts } from '@/usecases/import/importWorkouts';

import { getCheckResultMessage } from './importText';

function formatLastCheck(lastImportAt: string | null, today: string): string {
  if (lastImportAt === null) return 'Not checked yet';
  const time = formatDeviceStart(new Date(lastImportAt));
  const day = getLocalDate(time) === today ? 'today' : formatDayAndMonth(time);
  return `Last checked ${day} at ${formatTime(time)}`;
}

export function ImportStatusCard(): ReactNode {
  const context = useAppContext();
  const storeName = context.services.healthSource.displayName;
  const lastCheckText = formatLastCheck(useSettings().lastImportAt, useToday());
  const isRunning = useImportStatus((status) => status.isRunning);
  const failure = useImportStatus((status) => status.failure);
  // A requested check that finds nothing would otherwise have no visible or spoken result.
  const [lastCheck, setLastCheck] = useState<{ failure: ImportFailure | null } | null>(null);
  const resultText = lastCheck && getCheckResultMessage(lastCheck.failure, storeName);
  useAnnouncement(resultText);

  async function runCheck(): Promise<void> {
    setLastCheck(null);
    setLastCheck({ failure: await importWorkouts(context, 'user') });
  }

  return (
    <SectionCard>
      {failure && <InlineNotice message={getCheckResultMessage(failure, storeName)} />}
      <ListRow
        title={storeName}
        subtitle={isRunning ? 'Checking for workouts…' : lastCheckText}
        value={<TextButton label="Check now" onPress={runCheck} />}
      >
        {lastCheck?.failure === null && !failure && !isRunning && (
          <AppText aria-live="polite" variant="captionStrong">
            {resultText}
          </AppText>
        )}
      </ListRow>
    </SectionCard>
  );
}
