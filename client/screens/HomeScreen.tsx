import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { ConnectButton } from '@/components/import/ConnectButton';
import { ImportStatusCard } from '@/components/import/ImportStatusCard';
import { SnapshotBoundary } from '@/components/startup/SnapshotBoundary';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { CurrentWeekView } from '@/components/week/CurrentWeekView';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import { useAppState, useProfile, useToday } from '@/store/selectors';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { weekStart } = useProfile();
  const today = useToday();
  const isImportOn = useAppState((state) => state.snapshot?.settings.healthImport);
  const scrollRef = useRef<ScrollView>(null);
  // Connect can be below the first screenful, and its results appear at the top.
  const scrollToTop = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false });

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title="This week"
          caption={formatWeekRange(getWeekStartDate(today, weekStart), today)}
          accessory={
            <IconButton
              icon="information-outline"
              label="What are MET-hours?"
              onPress={() => navigation.navigate('About', {})}
            />
          }
        />
      }
    >
      <SnapshotBoundary>
        <CurrentWeekView
          emptyAction={!isImportOn && <ConnectButton onImportEnabled={scrollToTop} />}
        />
        {isImportOn && <ImportStatusCard />}
      </SnapshotBoundary>
    </ScreenLayout>
  );
}
