import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { ZoneChip } from '@/components/zone/ZoneChip';
import type { Report, ReportFigure } from '@/domain/report/types';

import { PreviewChart } from './PreviewChart';
import { PreviewTable } from './PreviewTable';

const PreviewFigure = memo(function PreviewFigure({ figure }: { figure: ReportFigure }): ReactNode {
  const { label, total, unit, detail } = figure;
  return (
    <Column accessible gap="none">
      <AppText variant="bodyStrong">{label}</AppText>
      {total && (
        <AppText variant="figure">
          {total.text} <AppText color="textMuted">{unit}</AppText>
        </AppText>
      )}
      <Row wrap>
        {total && <ZoneChip zone={total.zone} />}
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </Row>
    </Column>
  );
});

/** Memoized, so that typing the name renders only the first card. */
const PreviewBody = memo(function PreviewBody({ report }: { report: Report }): ReactNode {
  return (
    <>
      <PreviewChart chart={report.chart} />
      <PreviewTable table={report.weekTable} />
      {report.workoutTable && <PreviewTable table={report.workoutTable} />}
      <SectionCard title="Notes">
        {report.notes.map(({ term, text }) => (
          <AppText key={term} variant="caption" color="textMuted">
            <AppText variant="captionStrong">{term}.</AppText> {text}
          </AppText>
        ))}
        <AppText variant="captionStrong">{report.disclaimer}</AppText>
      </SectionCard>
    </>
  );
});

export function ReportPreview({ report, name }: { report: Report; name: string }): ReactNode {
  return (
    <Column gap="md" testID="report-preview">
      <SectionCard isTinted title="Preview" gap="md">
        <Column gap="none">
          <AppText variant="heading">{report.title}</AppText>
          {name !== '' && <AppText variant="bodyStrong">{name}</AppText>}
          <AppText variant="caption">{report.period}</AppText>
          <AppText variant="caption" color="textMuted">
            {report.origin}
          </AppText>
        </Column>
        {report.figures.map((figure) => (
          <PreviewFigure key={figure.label} figure={figure} />
        ))}
        <AppText variant="caption" color="textMuted">
          {report.unitDefinition}
        </AppText>
      </SectionCard>
      <PreviewBody report={report} />
    </Column>
  );
}
