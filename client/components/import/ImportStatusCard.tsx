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

const SUCCESS_MESSAGE = 'Check finished';
const FAILURE_MESSAGES: Record<ImportFailure, string> = {
  denied: 'Checks will start again when you allow access.',
  'query-error': 'The latest check did not finish. Nothing is lost, and Briskweek will try again.',
  'storage-error':
    'The latest check could not be saved. Your phone may be short of space. Briskweek will try again.',
};

function formatLastCheck(lastImportAt: string | null, today: string): string {
  if (lastImportAt === null) return 'Not checked yet';
  const time = formatDeviceStart(new Date(lastImportAt));
  const day = getLocalDate(time) === today ? 'today' : formatDayAndMonth(time);
  return `Last checked ${day} at ${formatTime(time)}`;
}

export function ImportStatusCard(): ReactNode {
  const context = useAppContext();
  const lastCheckText = formatLastCheck(useSettings().lastImportAt, useToday());
  const isRunning = useImportStatus((status) => status.isRunning);
  const failure = useImportStatus((status) => status.failure);
  // A requested check that finds nothing would otherwise have no visible or spoken result.
  const [resultText, setResultText] = useState<string | null>(null);
  useAnnouncement(resultText);

  async function runCheck(): Promise<void> {
    setResultText(null);
    const result = await importWorkouts(context);
    setResultText(result ? FAILURE_MESSAGES[result] : SUCCESS_MESSAGE);
  }

  return (
    <SectionCard>
      {failure && <InlineNotice message={FAILURE_MESSAGES[failure]} />}
      <ListRow
        title={context.services.healthSource.displayName}
        subtitle={isRunning ? 'Checking for workouts…' : lastCheckText}
        value={<TextButton label="Check now" onPress={runCheck} />}
      >
        {resultText === SUCCESS_MESSAGE && !failure && !isRunning && (
          <AppText aria-live="polite" variant="captionStrong">
            {resultText}
          </AppText>
        )}
      </ListRow>
    </SectionCard>
  );
}
