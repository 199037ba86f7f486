import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { ConnectButton } from '@/components/import/ConnectButton';
import { HealthAccessNotice } from '@/components/import/HealthAccessNotice';
import { ImportProgress } from '@/components/import/ImportProgress';
import { ImportStatusCard } from '@/components/import/ImportStatusCard';
import { LongRecordNotices } from '@/components/import/LongRecordNotices';
import { SnapshotBoundary } from '@/components/startup/SnapshotBoundary';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { WeekView } from '@/components/week/WeekView';
import { formatWeekRange } from '@/domain/dateFormats';
import { useAppState, useCurrentWeek, useToday } from '@/store/selectors';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  // With the memoized element below, React renders a changed week in slices that do not block input.
  const week = useDeferredValue(useCurrentWeek());
  const today = useToday();
  const isImportOn = useAppState((state) => state.snapshot?.settings.healthImport);
  const scrollRef = useRef<ScrollView>(null);
  const weekView = useMemo(() => {
    // Connect is at the bottom of the screen, and its results appear at the top.
    const scrollToTop = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false });
    const connectButton = !isImportOn && <ConnectButton onImportEnabled={scrollToTop} />;
    return <WeekView week={week} testIdPrefix="home" emptyAction={connectButton} />;
  }, [week, isImportOn]);

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title="This week"
          caption={formatWeekRange(week.summary.weekStartDate, today)}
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
        {isImportOn && <HealthAccessNotice />}
        <ImportProgress />
        <LongRecordNotices />
        {weekView}
        {isImportOn && <ImportStatusCard />}
      </SnapshotBoundary>
    </ScreenLayout>
  );
}
