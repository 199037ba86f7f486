import { ROUNDED_UP_PREFIX, ZONE_LABELS } from '@/domain/scoring/zones';

import type { Report, ReportFigure, ReportNote, ReportRow, ReportTable } from '../types';
import { renderMarkup, type Markup } from './markup';
import { renderChart } from './renderChart';
import { getFootnoteSymbol, renderTable } from './renderTable';
import { REPORT_STYLES } from './reportStyles';

/** Both counts fit US Letter with the longest name, the longest activity label and every note. */
const FIRST_PAGE_WORKOUT_COUNT = 9;
const LATER_PAGE_WORKOUT_COUNT = 30;

function renderFigure({ label, value, zone, details }: ReportFigure): Markup {
  return renderMarkup`
    <div class="figure">
      <h2>${label}</h2>
      ${value && renderMarkup`<p>${value.isRoundedUp && `${ROUNDED_UP_PREFIX} `}<strong>${value.text}</strong> ${value.unit}</p>`}
      ${details.map((detail, index) => renderMarkup`<p>${index === 0 && zone && `${ZONE_LABELS[zone]} zone · `}${detail}</p>`)}
    </div>`;
}

function renderOverview({ activitySummary, monthsChart }: Report): Markup {
  const summary =
    activitySummary &&
    renderMarkup`
      <section>
        <h2>${activitySummary.title}</h2>
        ${activitySummary.facts.map(({ term, text }) => renderMarkup`<p><b>${term}:</b> ${text}</p>`)}
      </section>`;
  return renderMarkup`<div class="overview">${summary}${monthsChart && renderChart(monthsChart)}</div>`;
}

function renderNote({ term, text, annotation }: ReportNote, rows: readonly ReportRow[]): Markup {
  const symbol = annotation && rows.map((row) => getFootnoteSymbol(row, annotation)).find(Boolean);
  return renderMarkup`<p><b>${symbol} ${term}.</b> ${text}</p>`;
}

/** Explicit pages give each one its margins, header and column labels in every print engine. */
function paginateTable({ rows, ...table }: ReportTable): ReportTable[] {
  const pages = [{ ...table, rows: rows.slice(0, FIRST_PAGE_WORKOUT_COUNT) }];
  for (
    let index = FIRST_PAGE_WORKOUT_COUNT;
    index < rows.length;
    index += LATER_PAGE_WORKOUT_COUNT
  ) {
    pages.push({
      ...table,
      title: `${table.title}, continued`,
      rows: rows.slice(index, index + LATER_PAGE_WORKOUT_COUNT),
    });
  }
  return pages;
}

function renderPageContents(report: Report): Markup[] {
  const workoutPages = report.workoutTable ? paginateTable(report.workoutTable) : [];
  const [firstWorkouts = null, ...laterPages] = workoutPages.map(renderTable);
  const rows = [...report.weekTable.rows, ...(report.workoutTable?.rows ?? [])];
  const firstPage = renderMarkup`
    <section class="figures">${report.figures.map(renderFigure)}</section>
    <p class="definitions">${report.figureDefinitions}</p>
    ${renderChart(report.chart)}
    ${renderOverview(report)}
    ${renderTable(report.weekTable)}
    ${firstWorkouts}
    <section class="notes">
      ${report.notes.map((note) => renderNote(note, rows))}
    </section>`;
  return [firstPage, ...laterPages];
}

/** Returns a document that loads no resource. `name` is omitted from the title, which PDFs keep. */
export function renderReportHtml(report: Report, name: string): string {
  const pages = renderPageContents(report).map(
    (content, index, { length: pageCount }) => renderMarkup`
      <div class="page">
        <header>
          <div class="title-row">
            <h1>${report.title}</h1>
            <p><b>${report.period}</b><br>${report.creationLine}</p>
          </div>
          ${name !== '' && renderMarkup`<p class="name"><bdi>${name}</bdi></p>`}
        </header>
        ${content}
        <footer>
          <p>${report.disclaimer}</p>
          <p class="page-number">Page ${index + 1} of ${pageCount}</p>
        </footer>
      </div>`,
  );
  return renderMarkup`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8">
        <title>${report.title}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>${pages}</body>
    </html>`.source;
}
