import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatSharedText } from '@/components/diagnostics/diagnosticsText';
import { EventListCard } from '@/components/diagnostics/EventListCard';
import { useStatusEntries } from '@/components/diagnostics/useStatusEntries';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext } from '@/store/selectors';
import { useImportStatus } from '@/store/useImportStatus';

export function TechnicalDetailsScreen(): ReactNode {
  const navigation = useNavigation();
  const { diagnostics } = useAppContext().services;
  const statusEntries = useStatusEntries();
  // An import that finishes while this screen is open records an event.
  const events = [...useImportStatus(diagnostics.listEvents)].reverse();
  const shareDetails = useReportedAction(
    'shareTechnicalDetails',
    () => diagnostics.shareText(formatSharedText(statusEntries, events)),
    'Sharing is not available just now. Please try again.',
  );

  return (
    <ScreenLayout header={<ScreenHeader title="Technical details" onBack={navigation.goBack} />}>
      <AppText color="textMuted">
        These can help someone find a fault. They hold no health details, and stay on this phone
        unless you share them.
      </AppText>
      <ActionButton icon="share-variant-outline" label="Share details" onPress={shareDetails} />
      <SectionCard title="App and access">
        {statusEntries.map((entry) => (
          <ValueRow key={entry.label} {...entry} />
        ))}
      </SectionCard>
      <EventListCard events={events} />
    </ScreenLayout>
  );
}
