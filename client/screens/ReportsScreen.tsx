import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView, type TextInput } from 'react-native';

import { PeriodPicker } from '@/components/report/PeriodPicker';
import { ReportPreview } from '@/components/report/ReportPreview';
import { useReportSharing } from '@/components/report/useReportSharing';
import { ActionButton } from '@/components/ui/ActionButton';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { buildReport } from '@/domain/report/buildReport';
import { parseReportName } from '@/domain/report/reportName';
import { useProfile, useToday } from '@/store/selectors';
import { useStorageQuery } from '@/store/useStorageQuery';
import { loadReportData } from '@/usecases/report/loadReportData';

const DEFAULT_WEEK_COUNT = 4;

const FAILURE_MESSAGES = {
  create: 'The PDF could not be made. Check that your phone has some free space.',
  share: 'Sharing is not available just now. Your PDF has been kept, so you can try again.',
};

export function ReportsScreen(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const [includesProtocol, setIncludesProtocol] = useState(false);
  const [nameText, setNameText] = useState('');
  const scrollRef = useRef<ScrollView>(null);
  const nameRef = useRef<TextInput>(null);

  const query = useStorageQuery(
    useCallback((context) => loadReportData(context, profile, today), [profile, today]),
  );
  const data = query.status === 'ready' ? query.data : null;
  const report = useMemo(
    () => data && buildReport(data, { weekCount, includesProtocol }),
    [data, weekCount, includesProtocol],
  );
  const nameResult = parseReportName(nameText);
  const name = nameResult.ok ? nameResult.value : null;
  const { shareReport, retrySharing, isPending, failedStep } = useReportSharing(report, name);

  useEffect(() => {
    if (failedStep) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [failedStep]);

  function submitForm(): void {
    if (!nameResult.ok) return nameRef.current?.focus();
    Keyboard.dismiss();
    shareReport();
  }

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={<ScreenHeader title="Reports" />}
      footer={
        <ActionButton
          icon="share-variant-outline"
          label={isPending ? 'Making PDF…' : 'Share PDF'}
          disabled={!report || isPending}
          onPress={submitForm}
        />
      }
    >
      {failedStep && (
        <InlineNotice
          tone="error"
          message={FAILURE_MESSAGES[failedStep]}
          actions={[{ label: 'Try again', onPress: retrySharing }]}
        />
      )}
      <PeriodPicker weekCount={weekCount} onChange={setWeekCount} />
      {report?.isEmpty && (
        <InlineNotice message="No workouts in this period. Add one on Home and it will appear here." />
      )}
      <SectionCard gap="md">
        <TextField
          ref={nameRef}
          label="Name (optional)"
          hint="Printed on the report. Not saved in the app."
          autoCapitalize="words"
          value={nameText}
          error={nameResult.ok ? null : nameResult.error}
          onChangeText={setNameText}
        />
        <ToggleRow
          title="Include protocol data"
          subtitle="High-intensity sessions and heart-rate zone minutes"
          isOn={includesProtocol}
          onChange={setIncludesProtocol}
        />
      </SectionCard>
      {query.status !== 'ready' && <PendingContent state={query} />}
      {report && <ReportPreview report={report} name={name ?? ''} />}
    </ScreenLayout>
  );
}
