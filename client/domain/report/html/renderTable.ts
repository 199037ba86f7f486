import { ROUNDED_UP_PREFIX } from '@/domain/scoring/zones';

import { ANNOTATION_LABELS, type AnnotationCode } from '../annotations';
import type { ReportColumn, ReportRow, ReportTable } from '../types';
import { renderMarkup, type Markup } from './markup';

/** Every row can have these annotations, and their labels would wrap it. */
const FOOTNOTE_SYMBOLS: Partial<Record<AnnotationCode, string>> = {
  'high-intensity': '*',
  overlap: '†',
  'watch-data-missing': '‡',
};

const EMPTY_CELL_TEXT = '–';
const TARGET_SYMBOL = '✓';
const TARGET_LEGEND = renderMarkup`<br><small>${TARGET_SYMBOL}&nbsp;met</small>`;

/** Returns undefined for a label. 'watch-data-missing' is a label only as the first annotation. */
export function getFootnoteSymbol(row: ReportRow, code: AnnotationCode): string | undefined {
  const index = row.annotations.indexOf(code);
  return index >= (code === 'watch-data-missing' ? 1 : 0) ? FOOTNOTE_SYMBOLS[code] : undefined;
}

function renderAnnotation(row: ReportRow, code: AnnotationCode): Markup {
  const symbol = getFootnoteSymbol(row, code);
  return symbol
    ? renderMarkup`&nbsp;<b>${symbol}</b>`
    : renderMarkup` <span class="annotation">${ANNOTATION_LABELS[code]}</span>`;
}

function renderCellContent(
  { cells, annotations, isRoundedUp }: ReportRow,
  column: ReportColumn,
): Markup {
  const prefix =
    column === 'metHours' && isRoundedUp && renderMarkup`<small>${ROUNDED_UP_PREFIX}</small> `;
  const suffix =
    column === 'target' && annotations.includes('target-reached') && ` ${TARGET_SYMBOL}`;
  return renderMarkup`${prefix}${cells[column] ?? EMPTY_CELL_TEXT}${suffix}`;
}

export function renderTable({ title, columns, rows }: ReportTable): Markup {
  const classNames = columns.map(({ key, isNumeric }) => (isNumeric ? `${key} numeric` : key));
  function renderRow(row: ReportRow): Markup {
    const titleAnnotations = row.annotations.filter((code) => code !== 'target-reached');
    return renderMarkup`
      <tr>
        <th scope="row"><span class="row-title">${row.title}</span>${titleAnnotations.map((code) => renderAnnotation(row, code))}</th>
        ${columns.map(({ key }, index) => renderMarkup`<td class="${classNames[index]}">${renderCellContent(row, key)}</td>`)}
      </tr>`;
  }
  return renderMarkup`
    <section>
      <table class="${columns.some(({ key }) => key === 'zoneMinutes') && 'dense'}">
        <thead>
          <tr>
            <th scope="col"><h2>${title}</h2></th>
            ${columns.map(({ key, label }, index) => renderMarkup`<th scope="col" class="${classNames[index]}">${label}${key === 'target' && TARGET_LEGEND}</th>`)}
          </tr>
        </thead>
        <tbody>${rows.map(renderRow)}</tbody>
      </table>
    </section>`;
}
