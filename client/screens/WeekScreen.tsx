import { useCallback, type ReactNode } from 'react';

import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { WeekView } from '@/components/week/WeekView';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import type { RootScreenProps } from '@/navigation/routes';
import { useToday } from '@/store/selectors';
import { useStorageQuery } from '@/store/useStorageQuery';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';

export function WeekScreen({ navigation, route }: RootScreenProps<'Week'>): ReactNode {
  const { weekStartDate } = route.params;
  const title = formatWeekRange(weekStartDate, useToday());
  const week = useStorageQuery(
    useCallback((context) => loadWeekOverview(context, weekStartDate), [weekStartDate]),
  );
  return (
    <ScreenLayout header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {week.status === 'ready' ? (
        <WeekView week={week.data} testIdPrefix="week" />
      ) : (
        <PendingContent state={week} />
      )}
    </ScreenLayout>
  );
}
