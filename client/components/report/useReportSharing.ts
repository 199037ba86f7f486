import { useState } from 'react';

import type { Report } from '@/domain/report/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext } from '@/store/selectors';
import { createReport } from '@/usecases/createReport';

interface ShareAttempt {
  report: Report;
  name: string;
  /** Set once the PDF exists. */
  uri?: string;
}

interface ReportSharing {
  shareReport: () => void;
  isPending: boolean;
  /** Cleared when the report or the name changes, because the kept file no longer matches. */
  failure: { step: 'create' | 'share'; retry: () => void } | null;
}

/** `shareReport` does nothing while `report` or `name` is null. */
export function useReportSharing(report: Report | null, name: string | null): ReportSharing {
  const context = useAppContext();
  const [lastAttempt, setLastAttempt] = useState<ShareAttempt>();
  const { run, isPending, hasFailed } = useAsyncAction(async (attempt: ShareAttempt) => {
    setLastAttempt(attempt);
    const uri = attempt.uri ?? (await createReport(context, attempt.report, attempt.name));
    setLastAttempt({ ...attempt, uri });
    await context.services.reportExporter.sharePdf(uri);
  });
  return {
    shareReport() {
      if (report && name !== null) void run({ report, name });
    },
    isPending,
    failure:
      hasFailed && lastAttempt?.report === report && lastAttempt.name === name
        ? { step: lastAttempt.uri ? 'share' : 'create', retry: () => run(lastAttempt) }
        : null,
  };
}
