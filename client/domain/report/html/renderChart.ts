import { formatMetHours } from '@/domain/scoring/rounding';
import {
  formatWeeklyTotal,
  isRoundedUpToThreshold,
  ROUNDED_UP_PREFIX,
  ZONE_LABELS,
} from '@/domain/scoring/zones';
import {
  BREAK_LEGEND_LABEL,
  describeChart,
  getClippingNote,
  getOutlineLabel,
  TARGET_LABEL,
} from '@/domain/week/chartText';
import {
  getPlotFraction,
  listTargetSegments,
  type ChartBar,
  type GridLine,
  type TotalsChart,
} from '@/domain/week/totalsChart';

import { renderMarkup, type Markup } from './markup';

// All lengths are in SVG user units. `left` to `bottom` are the edges of the plot.
const FULL_WIDTH_LAYOUT = { width: 680, height: 124, left: 25, right: 588, top: 23, bottom: 109 };
const HALF_WIDTH_LAYOUT = { width: 330, height: 76, left: 0, right: 330, top: 23, bottom: 61 };
const MAX_BAR_WIDTH = 44;
const LINE_HEIGHT = 11;
const CHARACTER_WIDTH = 6;
const VALUE_WIDTH = 25;
const BREAK_FILL = '#ddd';

type Plot = typeof FULL_WIDTH_LAYOUT & { chart: TotalsChart; slotWidth: number };

function getY({ chart, top, bottom }: Plot, valueMetH: number): number {
  return bottom - getPlotFraction(chart, valueMetH) * (bottom - top);
}

function getX({ left, slotWidth }: Plot, slotIndex: number): number {
  return left + slotIndex * slotWidth;
}

function renderTargetLine(startX: number, endX: number, y: number): Markup {
  return renderMarkup`<line x1="${startX}" x2="${endX}" y1="${y}" y2="${y}" stroke="#000" stroke-width="1.5" stroke-dasharray="5 3"/>`;
}

function renderGridLine(plot: Plot, { valueMetH, zone }: GridLine): Markup {
  const y = getY(plot, valueMetH);
  return renderMarkup`
    <line x1="${plot.left}" x2="${plot.right}" y1="${y}" y2="${y}" stroke="#999" stroke-width="0.5"/>
    <text x="${plot.left - 5}" y="${y + 3}" text-anchor="end">${valueMetH}</text>
    <text x="${plot.right + 5}" y="${y + 3}">${zone && ZONE_LABELS[zone]}</text>`;
}

function renderBreak(plot: Plot, index: number): Markup {
  return renderMarkup`<rect x="${getX(plot, index)}" y="${plot.top}" width="${plot.slotWidth}" height="${plot.bottom - plot.top}" fill="${BREAK_FILL}"/>`;
}

function renderBar(plot: Plot, { totalMetH, isOutlined }: ChartBar, index: number): Markup | null {
  if (totalMetH === null) return null;
  const width = Math.min(MAX_BAR_WIDTH, plot.slotWidth * 0.6);
  const y = getY(plot, totalMetH);
  return renderMarkup`<rect x="${getX(plot, index + 0.5) - width / 2}" y="${y}" width="${width}" height="${plot.bottom - y}" fill="${isOutlined ? '#fff' : '#888'}" stroke="${isOutlined ? '#333' : 'none'}"/>`;
}

/** A rectangle behind each line of text hides a grid or target line that would cross it. */
function renderValue(
  plot: Plot,
  { totalMetH, targetMetH, hasBreak }: ChartBar,
  centerX: number,
): Markup[] {
  if (totalMetH === null) return [];
  const linesFromBottom = [formatMetHours(totalMetH)];
  if (isRoundedUpToThreshold(totalMetH, targetMetH)) linesFromBottom.push(ROUNDED_UP_PREFIX);
  return linesFromBottom.map((line, index) => {
    const y = getY(plot, totalMetH) - 3 - index * LINE_HEIGHT;
    const width = Math.min(MAX_BAR_WIDTH, line.length * CHARACTER_WIDTH);
    return renderMarkup`
      <rect x="${centerX - width / 2}" y="${y + 2 - LINE_HEIGHT}" width="${width}" height="${LINE_HEIGHT}" fill="${hasBreak ? BREAK_FILL : '#fff'}"/>
      <text x="${centerX}" y="${y}" text-anchor="middle" class="${index === 0 ? 'value' : 'prefix'}">${line}</text>`;
  });
}

/** Labels every bar or, when the slots are too narrow, only the first and the last. */
function renderLabels(plot: Plot): Markup[] {
  const { bars } = plot.chart;
  const y = plot.height - 3;
  if (bars.every(({ label }) => label.length * CHARACTER_WIDTH <= plot.slotWidth)) {
    return bars.map(
      ({ label }, index) =>
        renderMarkup`<text x="${getX(plot, index + 0.5)}" y="${y}" text-anchor="middle">${label}</text>`,
    );
  }
  const [firstLabel, lastLabel] = [bars[0], bars.at(-1)].map(
    (bar) =>
      bar &&
      (bar.totalMetH === null ? bar.label : `${bar.label}: ${formatWeeklyTotal(bar.totalMetH)}`),
  );
  return [
    renderMarkup`<text x="${plot.left}" y="${y}">${firstLabel}</text>`,
    renderMarkup`<text x="${plot.right}" y="${y}" text-anchor="end">${lastLabel}</text>`,
  ];
}

function renderLegendEntry(label: string, swatch: Markup): Markup {
  return renderMarkup` <span><svg viewBox="0 0 13 9" aria-hidden="true">${swatch}</svg> ${label}</span>`;
}

function renderLegend(chart: TotalsChart): Markup {
  const outlineLabel = getOutlineLabel(chart);
  return renderMarkup`
    ${getClippingNote(chart)}
    ${outlineLabel && renderLegendEntry(outlineLabel, renderMarkup`<rect x="4" y="0.5" width="8" height="8" fill="#fff" stroke="#333"/>`)}
    ${chart.bars.some(({ hasBreak }) => hasBreak) && renderLegendEntry(BREAK_LEGEND_LABEL, renderMarkup`<rect width="13" height="9" fill="${BREAK_FILL}"/>`)}
    ${listTargetSegments(chart).length > 0 && renderLegendEntry(TARGET_LABEL, renderTargetLine(0, 13, 5))}`;
}

/** A chart of months has half the width of the page, and no grid. */
export function renderChart(chart: TotalsChart): Markup {
  const { title, bars, gridLines, interval } = chart;
  const layout = interval === 'month' ? HALF_WIDTH_LAYOUT : FULL_WIDTH_LAYOUT;
  const plot = { ...layout, chart, slotWidth: (layout.right - layout.left) / bars.length };
  return renderMarkup`
    <section>
      <div class="caption"><h2>${title}</h2><p>${renderLegend(chart)}</p></div>
      <svg class="chart" viewBox="0 0 ${plot.width} ${plot.height}" role="img" aria-label="${describeChart(chart)}">
        ${bars.map(({ hasBreak }, index) => hasBreak && renderBreak(plot, index))}
        ${interval !== 'month' && gridLines.map((line) => renderGridLine(plot, line))}
        ${bars.map((bar, index) => renderBar(plot, bar, index))}
        <line x1="${plot.left}" x2="${plot.right}" y1="${plot.bottom}" y2="${plot.bottom}" stroke="#333" stroke-width="0.75"/>
        ${listTargetSegments(chart).map(({ valueMetH, startIndex, endIndex }) => renderTargetLine(getX(plot, startIndex), getX(plot, endIndex), getY(plot, valueMetH)))}
        ${plot.slotWidth >= VALUE_WIDTH && bars.map((bar, index) => renderValue(plot, bar, getX(plot, index + 0.5)))}
        ${renderLabels(plot)}
      </svg>
    </section>`;
}
