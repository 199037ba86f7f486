import { useCallback, useMemo } from 'react';

import { buildReport } from '@/domain/report/buildReport';
import type { Report } from '@/domain/report/types';
import { useProfile, useToday } from '@/store/selectors';
import { useStorageQuery, type QueryState } from '@/store/useStorageQuery';
import { loadMonthsChart } from '@/usecases/report/loadMonthsChart';
import { loadReportData } from '@/usecases/report/loadReportData';

interface ReportChoices {
  weekCount: number;
  includesProtocol: boolean;
  includesMonths: boolean;
}

interface ReportState {
  report: Report | null;
  /** Set while `report` is null or lacks its chart of months. */
  pendingState?: Exclude<QueryState<unknown>, { status: 'ready' }>;
}

/** Reads the whole history only while `includesMonths` is true. */
export function useReport({
  weekCount,
  includesProtocol,
  includesMonths,
}: ReportChoices): ReportState {
  const profile = useProfile();
  const today = useToday();
  const dataQuery = useStorageQuery(
    useCallback((context) => loadReportData(context, profile, today), [profile, today]),
  );
  const monthsQuery = useStorageQuery(
    useCallback(
      async (context) => (includesMonths ? loadMonthsChart(context, today) : null),
      [includesMonths, today],
    ),
  );
  const data = dataQuery.status === 'ready' ? dataQuery.data : null;
  const monthsChart = monthsQuery.status === 'ready' ? monthsQuery.data : null;
  return {
    report: useMemo(
      () => data && buildReport(data, { weekCount, includesProtocol, monthsChart }),
      [data, weekCount, includesProtocol, monthsChart],
    ),
    pendingState: [dataQuery, monthsQuery].find((query) => query.status !== 'ready'),
  };
}
