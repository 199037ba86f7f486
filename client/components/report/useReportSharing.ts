import { useState } from 'react';

import type { Report } from '@/domain/report/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext } from '@/store/selectors';
import { createReport } from '@/usecases/report/createReport';

interface ShareAttempt {
  report: Report;
  name: string;
  /** Set once the PDF exists. */
  uri?: string;
}

interface ReportSharing {
  shareReport: () => void;
  /** Shares the kept PDF, or a new one if the report or the name has changed since. */
  retrySharing: () => void;
  isPending: boolean;
  failedStep: 'create' | 'share' | null;
}

/** `shareReport` does nothing while `report` or `name` is null. */
export function useReportSharing(report: Report | null, name: string | null): ReportSharing {
  const context = useAppContext();
  const [lastAttempt, setLastAttempt] = useState<ShareAttempt>();
  const { runAction, isPending, hasFailed } = useAsyncAction(
    'shareReport',
    async (attempt: ShareAttempt) => {
      setLastAttempt(attempt);
      const uri = attempt.uri ?? (await createReport(context, attempt.report, attempt.name));
      setLastAttempt({ ...attempt, uri });
      await context.services.reportExporter.sharePdf(uri);
    },
  );

  function shareReport(): void {
    if (report && name !== null) void runAction({ report, name });
  }

  function retrySharing(): void {
    if (lastAttempt?.report === report && lastAttempt.name === name) void runAction(lastAttempt);
    else shareReport();
  }

  const step = lastAttempt?.uri ? 'share' : 'create';
  return { shareReport, retrySharing, isPending, failedStep: hasFailed ? step : null };
}
