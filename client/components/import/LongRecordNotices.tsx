import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { PendingContent } from '@/components/ui/PendingContent';
import { getActivity } from '@/domain/activity/activities';
import { formatDayAndMonth } from '@/domain/calendar/dateFormats';
import type { ImportNotice } from '@/domain/import/importEntry';
import { DURATION_RANGE_MINUTES } from '@/domain/input/limits';
import { MINUTES_PER_HOUR } from '@/domain/scoring/met';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext } from '@/store/selectors';
import { useStorageQuery } from '@/store/useStorageQuery';
import { dismissImportNotice, loadImportNotices } from '@/usecases/import/importNotices';

function formatNotice({ activityType, start }: ImportNotice): string {
  const maxHours = DURATION_RANGE_MINUTES.max / MINUTES_PER_HOUR;
  return `${getActivity(activityType).label} on ${formatDayAndMonth(start)} was not counted. The recording lasted over ${maxHours} hours, so it may have been left on.`;
}

export function LongRecordNotices(): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const query = useStorageQuery(loadImportNotices);
  const dismissNotice = useReportedAction('dismissImportNotice', (id: string) =>
    dismissImportNotice(context, id),
  );

  function openEditor({ activityType, start }: ImportNotice): void {
    navigation.navigate('WorkoutEditor', { prefill: { activityType, start } });
  }

  if (query.status === 'loading') return null;
  if (query.status === 'error') return <PendingContent state={query} />;
  return query.data.map((notice) => (
    <InlineNotice
      key={notice.externalId}
      message={formatNotice(notice)}
      actions={[
        { label: 'Add it by hand', onPress: () => openEditor(notice) },
        { label: 'Dismiss', onPress: () => dismissNotice(notice.externalId) },
      ]}
    />
  ));
}
