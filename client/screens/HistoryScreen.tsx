import type { ReactNode } from 'react';

import { HistoryList } from '@/components/history/HistoryList';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useCurrentWeek } from '@/store/selectors';

export function HistoryScreen(): ReactNode {
  const { weekStartDate } = useCurrentWeek().summary;
  return (
    <ScreenLayout
      hasOwnScrollView
      header={<ScreenHeader title="History" caption="MET-hours a week" />}
    >
      <HistoryList key={weekStartDate} />
    </ScreenLayout>
  );
}
