import type { ReactNode } from 'react';

import { HealthAccessNotice } from '@/components/import/HealthAccessNotice';
import { ImportProgress } from '@/components/import/ImportProgress';
import { LongRecordNotices } from '@/components/import/LongRecordNotices';
import { useSettings } from '@/store/selectors';

import { NoticeCard } from './NoticeCard';
import type { HomeNotice } from './types';

/** Render it below the gauge card, so that a notice that appears late never moves Add. */
export function HomeNotices(): ReactNode {
  const { healthImport } = useSettings();
  const notices: (HomeNotice | null)[] = [];
  return (
    <>
      {healthImport && <HealthAccessNotice />}
      <ImportProgress />
      <NoticeCard notices={notices.filter((notice) => notice !== null)} />
      <LongRecordNotices />
    </>
  );
}
