import { memo, type ReactNode } from 'react';

import { BarChart } from '@/components/chart/BarChart';
import { FigureText } from '@/components/chart/FigureText';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { ZoneChip } from '@/components/zone/ZoneChip';
import type { Report, ReportFigure } from '@/domain/report/types';
import type { TotalsChart } from '@/domain/week/totalsChart';

import { PreviewTable } from './PreviewTable';

const PreviewFigure = memo(function PreviewFigure({ figure }: { figure: ReportFigure }): ReactNode {
  const { label, value, zone, details } = figure;
  return (
    <Column accessible gap="none">
      <AppText variant="bodyStrong">{label}</AppText>
      {value && <FigureText {...value} />}
      {details.map((detail, index) => (
        <Row key={detail} wrap>
          {index === 0 && zone && <ZoneChip zone={zone} />}
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </Row>
      ))}
    </Column>
  );
});

function PreviewChart({ chart }: { chart: TotalsChart }): ReactNode {
  return (
    <SectionCard title={chart.title}>
      <BarChart chart={chart} />
    </SectionCard>
  );
}

/** Memoized, so that typing the name renders only the first card. */
const PreviewBody = memo(function PreviewBody({ report }: { report: Report }): ReactNode {
  return (
    <>
      <PreviewChart chart={report.chart} />
      {report.activitySummary && (
        <SectionCard title={report.activitySummary.title}>
          {report.activitySummary.facts.map(({ term, text }) => (
            <AppText key={term}>
              <AppText variant="bodyStrong">{term}:</AppText> {text}
            </AppText>
          ))}
        </SectionCard>
      )}
      {report.monthsChart && <PreviewChart chart={report.monthsChart} />}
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
            {report.creationLine}
          </AppText>
        </Column>
        {report.figures.map((figure) => (
          <PreviewFigure key={figure.label} figure={figure} />
        ))}
        <AppText variant="caption" color="textMuted">
          {report.figureDefinitions}
        </AppText>
      </SectionCard>
      <PreviewBody report={report} />
    </Column>
  );
}
