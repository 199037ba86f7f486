import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import type { DiagnosticEvent } from '@/services/diagnostics/types';

import { formatOperation, formatOutcome, formatTimestamp } from './diagnosticsText';

const PAGE_SIZE = 25;

/** `events` is ordered newest first. */
export function EventListCard({ events }: { events: DiagnosticEvent[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <SectionCard title="Recent events" gap="md">
      {events.length === 0 && (
        <AppText color="textMuted">
          Nothing yet. Checks for workouts, and any errors, will be listed here.
        </AppText>
      )}
      {events.slice(0, visibleCount).map((event, index) => (
        <Column key={index} accessible gap="none" testID="diagnostic-event">
          <AppText variant="caption" color="textMuted">
            {formatTimestamp(event.time)}
          </AppText>
          <AppText variant="caption">{formatOperation(event)}</AppText>
          <AppText variant="captionStrong" color={event.errorCode ? 'danger' : 'text'}>
            {formatOutcome(event)}
          </AppText>
        </Column>
      ))}
      {events.length > visibleCount && (
        <TextButton
          label="Show earlier events"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </SectionCard>
  );
}
