import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { SilenceHint } from '@/components/import/SilenceHint';
import { PeriodPicker } from '@/components/report/PeriodPicker';
import { ReportPreview } from '@/components/report/ReportPreview';
import { useReport } from '@/components/report/useReport';
import { useReportSharing } from '@/components/report/useReportSharing';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FormLayout } from '@/components/ui/FormLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { formatCount } from '@/domain/plurals';
import { parseReportName } from '@/domain/report/reportName';
import { WEEK_LABELS } from '@/domain/week/weekLabels';
import { bindField, useFormFields } from '@/hooks/useFormFields';

const DEFAULT_WEEK_COUNT = 4;
const FORM_FIELDS = ['name'] as const;

const FAILURE_MESSAGES = {
  create: 'The PDF could not be made. Check that your phone has some free space.',
  share: 'Sharing is not available just now. Your PDF has been kept, so you can try again.',
};

export function ReportsScreen(): ReactNode {
  const navigation = useNavigation();
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const [includesProtocol, setIncludesProtocol] = useState(false);
  const [includesMonths, setIncludesMonths] = useState(false);
  const [nameText, setNameText] = useState('');

  const { report, pendingState } = useReport({ weekCount, includesProtocol, includesMonths });
  const nameResult = parseReportName(nameText);
  const name = nameResult.ok ? nameResult.value : null;
  const { scrollRef, visibleErrors, controller, validateForm } = useFormFields(
    FORM_FIELDS,
    nameResult.ok ? {} : { name: nameResult.error },
  );
  const { shareReport, retrySharing, isPending, failedStep } = useReportSharing(report, name);

  const gapWeekCount = report?.importGapWeekCount ?? 0;

  useFocusEffect(useCallback(() => () => setNameText(''), []));
  useEffect(() => {
    if (failedStep) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [failedStep, scrollRef]);

  function submitForm(): void {
    if (validateForm()) shareReport();
  }

  return (
    <FormLayout
      scrollRef={scrollRef}
      header={<ScreenHeader title="Reports" />}
      footer={
        <>
          {gapWeekCount > 0 && (
            <AppText variant="captionStrong" color="accentText" align="center">
              {WEEK_LABELS['watch-data-missing']}
            </AppText>
          )}
          <ActionButton
            icon="share-variant-outline"
            label={isPending ? 'Making PDF…' : 'Share PDF'}
            disabled={pendingState !== undefined || isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {failedStep && (
        <InlineNotice
          tone="error"
          message={FAILURE_MESSAGES[failedStep]}
          actions={[{ label: 'Try again', onPress: retrySharing }]}
        />
      )}
      <SilenceHint />
      <PeriodPicker weekCount={weekCount} onChange={setWeekCount} />
      {gapWeekCount > 0 && (
        <InlineNotice
          tone="warning"
          message={`Watch data is missing for ${formatCount(gapWeekCount, 'week')}, so some totals may be too low. The report says so, and does not average ${gapWeekCount === 1 ? 'that week' : 'those weeks'}.`}
          actions={[
            {
              label: 'Check in Settings',
              onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
            },
          ]}
        />
      )}
      {report?.isEmpty && gapWeekCount === 0 && (
        <InlineNotice message="No workouts in this period. Add one on Home and it will appear here." />
      )}
      <SectionCard gap="md">
        <TextField
          label="Name (optional)"
          hint="Printed on the report. Not saved in the app."
          autoCapitalize="words"
          value={nameText}
          error={visibleErrors.name}
          {...bindField(controller, 'name', setNameText)}
        />
        <ToggleRow
          title="Include protocol data"
          subtitle="High-intensity sessions and heart-rate zone minutes"
          isOn={includesProtocol}
          onChange={setIncludesProtocol}
        />
        {report?.hasOlderWeeks && (
          <ToggleRow
            title="Include monthly averages"
            subtitle="A small chart of each month since you started"
            isOn={includesMonths}
            onChange={setIncludesMonths}
          />
        )}
      </SectionCard>
      {pendingState && <PendingContent state={pendingState} />}
      {report && <ReportPreview report={report} name={name ?? ''} />}
    </FormLayout>
  );
}
