import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';

import { HomeNotices } from '@/components/home/HomeNotices';
import { useEditorPreload } from '@/components/home/useEditorPreload';
import { ConnectButton } from '@/components/import/ConnectButton';
import { HealthAccessNotice } from '@/components/import/HealthAccessNotice';
import { ImportStatusCard } from '@/components/import/ImportStatusCard';
import { SnapshotBoundary } from '@/components/startup/SnapshotBoundary';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { WeekView } from '@/components/week/WeekView';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import type { Workout } from '@/domain/workout/workout';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useAppState, useCurrentWeek, useToday } from '@/store/selectors';

/** The tallest phones display no more rows below the cards. */
const INITIAL_ROW_COUNT = 2;

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const week = useCurrentWeek();
  const today = useToday();
  // The first frame omits the notices, which await their queries, and all that is below the cards.
  const hasPainted = useHasPainted();
  useEditorPreload(hasPainted);
  const isImportOn = useAppState((state) => state.snapshot?.settings.healthImport);
  const hasReadFailed = useAppState((state) => state.failure !== null);
  const listRef = useRef<FlatList<Workout>>(null);
  useScrollToTop(listRef);
  // Connect can be below the viewport, and its results appear at the top.
  const scrollToTop = (): void => listRef.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <ScreenLayout
      hasOwnScrollView={!hasReadFailed}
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
        <WeekView
          week={week}
          today={today}
          testIdPrefix="home"
          listRef={listRef}
          initialRowCount={INITIAL_ROW_COUNT}
          hidesRows={!hasPainted}
          banner={hasPainted && isImportOn && <HealthAccessNotice />}
          notices={hasPainted && <HomeNotices />}
          emptyAction={!isImportOn && <ConnectButton onImportEnabled={scrollToTop} />}
          footer={hasPainted && isImportOn && <ImportStatusCard />}
        />
      </SnapshotBoundary>
    </ScreenLayout>
  );
}
