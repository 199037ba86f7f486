import { ZONE_LABELS } from '@/domain/scoring/zones';
import { HIGH_INTENSITY_LABEL, OVERLAP_LABEL } from '@/domain/workout/workoutLabels';

import type { Report, ReportFigure, ReportRow, ReportTable } from '../types';
import { renderMarkup, type Markup } from './markup';
import { renderChart } from './renderChart';
import { REPORT_STYLES } from './reportStyles';

/** Both counts fit US Letter with the longest name, the longest activity label and every note. */
const FIRST_PAGE_WORKOUT_COUNT = 9;
const LATER_PAGE_WORKOUT_COUNT = 30;

/** Every row can have these marks, and their full labels would wrap it. */
const FOOTNOTE_SYMBOLS: Record<string, string> = {
  [OVERLAP_LABEL]: '†',
  [HIGH_INTENSITY_LABEL]: '*',
};

function renderFigure({ label, total, unit, detail }: ReportFigure): Markup {
  return renderMarkup`
    <div class="figure">
      <h2>${label}</h2>
      ${total && renderMarkup`<p><strong>${total.text}</strong> ${unit}</p>`}
      <p>${total && `${ZONE_LABELS[total.zone]} zone · `}${detail}</p>
    </div>`;
}

function renderMark(mark: string): Markup {
  const symbol = FOOTNOTE_SYMBOLS[mark];
  return symbol
    ? renderMarkup`&nbsp;<b>${symbol}</b>`
    : renderMarkup` <span class="mark">${mark}</span>`;
}

function renderTable({ title, rowTitleLabel, columns, rows }: ReportTable): Markup {
  const classNames = columns.map(({ key, isNumeric }) => (isNumeric ? `${key} numeric` : key));
  function renderRow({ title: rowTitle, marks, cells }: ReportRow): Markup {
    if (!cells) {
      return renderMarkup`<tr class="untracked"><th scope="row">${rowTitle}</th><td colspan="${columns.length}">${marks}</td></tr>`;
    }
    return renderMarkup`
      <tr>
        <th scope="row"><span class="row-title">${rowTitle}</span>${marks.map(renderMark)}</th>
        ${columns.map(({ key }, index) => renderMarkup`<td class="${classNames[index]}">${cells[key]}</td>`)}
      </tr>`;
  }
  return renderMarkup`
    <section>
      <h2>${title}</h2>
      <table>
        <thead>
          <tr>
            <th scope="col">${rowTitleLabel}</th>
            ${columns.map(({ label }, index) => renderMarkup`<th scope="col" class="${classNames[index]}">${label}</th>`)}
          </tr>
        </thead>
        <tbody>${rows.map(renderRow)}</tbody>
      </table>
    </section>`;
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
  const marks = rows.flatMap((row) => row.marks);
  const firstPage = renderMarkup`
    <section><p>${report.unitDefinition}</p></section>
    <section class="figures">${report.figures.map(renderFigure)}</section>
    ${renderChart(report.chart)}
    ${renderTable(report.weekTable)}
    ${firstWorkouts}
    <section class="notes">
      ${report.notes.map(({ term, text }) => renderMarkup`<p><b>${marks.includes(term) && FOOTNOTE_SYMBOLS[term]} ${term}.</b> ${text}</p>`)}
    </section>`;
  return [firstPage, ...laterPages];
}

/** Returns a document that loads no resource. `name` is omitted from the title, which PDFs keep. */
export function renderReportHtml(report: Report, name: string): string {
  const pages = renderPageContents(report).map(
    (content, index, { length: pageCount }) => renderMarkup`
      <div class="page">
        <header>
          <div class="masthead">
            <h1>${report.title}</h1>
            <p><b>${report.period}</b><br>${report.origin}</p>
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
