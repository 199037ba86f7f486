import { ZONE_LABELS } from '@/domain/scoring/zones';

import type { ReportBar, ReportChart } from '../types';
import { renderMarkup, type Markup } from './markup';

// All lengths are in SVG user units.
const WIDTH = 680;
const HEIGHT = 150;
const PLOT = { left: 22, right: 586, top: 18, bottom: 134 };
const MAX_BAR_WIDTH = 44;
const LINE_HEIGHT = 11;
const CHARACTER_WIDTH = 5.5;

function getY(fraction: number): number {
  return PLOT.bottom - fraction * (PLOT.bottom - PLOT.top);
}

/** A white rectangle behind each line of text hides a threshold line that would cross it. */
function renderValue(text: string, centerX: number, barY: number): Markup[] {
  const linesFromBottom = text.split(/ (?=\d)/).reverse();
  return linesFromBottom.map((line, index) => {
    const y = barY - 4 - index * LINE_HEIGHT;
    const width = (line.length + 1) * CHARACTER_WIDTH;
    return renderMarkup`
      <rect x="${centerX - width / 2}" y="${y + 2 - LINE_HEIGHT}" width="${width}" height="${LINE_HEIGHT}" fill="#fff"/>
      <text x="${centerX}" y="${y}" text-anchor="middle" font-weight="${index === 0 ? 700 : 400}">${line}</text>`;
  });
}

function renderBar(
  { label, total, isInProgress }: ReportBar,
  index: number,
  bars: ReportBar[],
): Markup {
  const slotWidth = (PLOT.right - PLOT.left) / bars.length;
  const centerX = PLOT.left + (index + 0.5) * slotWidth;
  const width = Math.min(MAX_BAR_WIDTH, slotWidth * 0.6);
  const y = getY(total?.fraction ?? 0);
  const bar =
    total &&
    renderMarkup`
      <rect x="${centerX - width / 2}" y="${y}" width="${width}" height="${PLOT.bottom - y}" fill="${isInProgress ? '#fff' : '#555'}" stroke="#333"/>
      ${renderValue(total.text, centerX, y)}`;
  return renderMarkup`${bar}<text x="${centerX}" y="${HEIGHT - 3}" text-anchor="middle" font-size="10">${label}</text>`;
}

function renderBand({ zone, threshold, fraction }: ReportChart['bands'][number]): Markup {
  const y = getY(fraction);
  return renderMarkup`
    <line x1="${PLOT.left}" x2="${WIDTH}" y1="${y}" y2="${y}" stroke="#555" stroke-width="0.75" stroke-dasharray="${threshold === 0 ? 'none' : '3 3'}"/>
    <text x="${PLOT.left - 6}" y="${y + 4}" text-anchor="end">${threshold}</text>
    <text x="${WIDTH}" y="${y - 2.5}" text-anchor="end">${ZONE_LABELS[zone]}</text>`;
}

export function renderChart({ title, legend, description, bars, bands }: ReportChart): Markup {
  return renderMarkup`
    <section>
      <div class="caption"><h2>${title}</h2><p>${legend}</p></div>
      <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${description}">
        ${bands.map(renderBand)}
        ${bars.map(renderBar)}
      </svg>
    </section>`;
}
