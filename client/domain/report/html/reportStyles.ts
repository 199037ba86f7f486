import { renderMarkup } from './markup';

/**
 * expo-print applies `@page` margins only on Android, so the margins are each page's padding.
 * Nothing depends on colour or on a CSS background, which printing can omit.
 */
export const REPORT_STYLES = renderMarkup`
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; }
body { font: 12px/15px -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111; background: #fff; }
.page { padding: 10mm 12mm 0; }
.page + .page { break-before: page; }
header { padding-bottom: 5px; border-bottom: 2px solid #111; }
.title-row, footer, .caption { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.title-row { align-items: center; }
.title-row p { text-align: right; }
h1 { font-size: 22px; line-height: 28px; letter-spacing: -0.3px; }
h2 { font-size: 13px; line-height: 16px; }
.name { font-size: 13px; line-height: 16px; font-weight: 700; overflow-wrap: anywhere; }
section { margin-top: 10px; }
.figures { display: flex; gap: 8px; }
.figure { flex: 1 1 auto; padding: 6px 10px; border: 1px solid #888; border-radius: 4px; }
.figure h2 { font-size: 12px; }
.figure strong { font-size: 24px; line-height: 28px; }
.definitions { margin-top: 5px; }
.overview { display: flex; gap: 20px; }
.overview section { flex: 1; max-width: 100%; }
.overview section > p { margin-top: 3px; }
.overview .chart { max-height: 80px; }
.chart { display: block; width: 100%; font-size: 11px; fill: #111; }
.chart .value { font-weight: 700; }
.chart .prefix { font-size: 10px; }
.caption span { margin-left: 8px; }
.caption svg { width: 13px; height: 9px; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { padding: 1px 0 1px 6px; text-align: left; font-weight: 400; border-bottom: 1px solid #ccc; }
th:first-child { padding-left: 0; }
thead th { font-size: 11px; line-height: 12px; font-weight: 700; vertical-align: bottom; padding-bottom: 3px; border-color: #111; }
small, .annotation { font-size: 10.5px; line-height: 1; font-weight: 400; }
td, .row-title, .annotation, .metHours, .method, .page-number { white-space: nowrap; }
.numeric { text-align: right; }
td.metHours { font-weight: 700; }
.zone, .method { padding-left: 10px; }
th.hiSessions { width: 48px; }
th.zoneMinutes { width: 72px; }
.dense, .caption p, .notes, footer { font-size: 11px; line-height: 13px; }
.annotation { padding: 0 2px; border: 1px solid #888; border-radius: 3px; }
.notes p + p { margin-top: 2px; }
footer { margin-top: 7px; padding-top: 4px; border-top: 1px solid #111; }
`;
