import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { WeekView } from '@/components/week/WeekView';
import { formatWeekRange } from '@/domain/dateFormats';
import { useAppState, useCurrentWeek, useToday } from '@/store/selectors';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const week = useCurrentWeek();
  const today = useToday();
  const hasReadFailed = useAppState((state) => state.failure !== null);
  const refreshSnapshot = useAppState((state) => state.refreshSnapshot);
  return (
    <ScreenLayout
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
      {hasReadFailed ? (
        <PendingContent state={{ status: 'error', retry: refreshSnapshot }} />
      ) : (
        <WeekView week={week} testIdPrefix="home" />
      )}
    </ScreenLayout>
  );
}
