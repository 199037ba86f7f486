import { useCallback, type ReactNode } from 'react';

import { WeekProtocolCard } from '@/components/protocol/WeekProtocolCard';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { WeekView } from '@/components/week/WeekView';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { getWeekTense } from '@/domain/week/weekPlan';
import type { RootScreenProps } from '@/navigation/routes';
import { useSettings, useToday } from '@/store/selectors';
import { useStorageQuery } from '@/store/useStorageQuery';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';

export function WeekScreen({ navigation, route }: RootScreenProps<'Week'>): ReactNode {
  const { weekStartDate } = route.params;
  const today = useToday();
  const { protocolOn } = useSettings();
  const title = formatWeekRange(weekStartDate, today);
  const week = useStorageQuery(
    useCallback((context) => loadWeekOverview(context, weekStartDate), [weekStartDate]),
  );
  return (
    <ScreenLayout
      hasOwnScrollView={week.status === 'ready'}
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
    >
      {week.status === 'ready' ? (
        <WeekView
          week={week.data}
          today={today}
          testIdPrefix="week"
          notices={
            getWeekTense(weekStartDate, today) === 'future' && (
              <InlineNotice message="This week is after today’s date. Check that the date on your phone is right, or open a workout to correct it." />
            )
          }
          footer={protocolOn && <WeekProtocolCard summary={week.data.summary} />}
        />
      ) : (
        <PendingContent state={week} />
      )}
    </ScreenLayout>
  );
}
