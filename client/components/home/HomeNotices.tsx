import type { ReactNode } from 'react';

import { useBackupNotice } from '@/components/backup/useBackupNotice';
import { useUnsavedWorkoutNotice } from '@/components/editor/useUnsavedWorkoutNotice';
import { ImportProgress } from '@/components/import/ImportProgress';
import { useImportNotice } from '@/components/import/useImportNotice';
import { useQuestionsNotice } from '@/components/question/useQuestionsNotice';
import { useCorruptionNotice } from '@/components/startup/useCorruptionNotice';
import { useAfterBreakNotice } from '@/components/target/useAfterBreakNotice';

import { NoticeCard } from './NoticeCard';

/** Render it below the gauge card, so that a notice that appears late never moves Add. */
export function HomeNotices(): ReactNode {
  const notices = [
    useCorruptionNotice(),
    useUnsavedWorkoutNotice(),
    useAfterBreakNotice(),
    useImportNotice(),
    useQuestionsNotice(),
    useBackupNotice(),
  ];
  return (
    <>
      <ImportProgress />
      <NoticeCard notices={notices.filter((notice) => notice !== null)} />
    </>
  );
}
