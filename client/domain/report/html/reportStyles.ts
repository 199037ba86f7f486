import { renderMarkup } from './markup';

/**
 * expo-print applies `@page` margins only on Android, so the margins are each page's padding.
 * Nothing depends on colour or on a CSS background, which printing can omit.
 */
export const REPORT_STYLES = renderMarkup`
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; }
body { font: 12px/16px -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111; background: #fff; }
.page { padding: 12mm 14mm 0; }
.page + .page { break-before: page; }
header { padding-bottom: 7px; border-bottom: 2px solid #111; }
.masthead, footer, .caption { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.masthead { align-items: center; }
.masthead p { text-align: right; }
h1 { font-size: 24px; line-height: 30px; letter-spacing: -0.3px; }
h2 { font-size: 13px; }
.name { margin-top: 2px; font-size: 14px; line-height: 18px; font-weight: 700; overflow-wrap: anywhere; }
section { margin-top: 13px; }
.figures { display: flex; gap: 10px; }
.figure { flex: 1; padding: 6px 10px; border: 1px solid #888; border-radius: 4px; }
.figure h2 { font-size: 12px; }
.figure strong { font-size: 22px; line-height: 26px; }
svg { display: block; width: 100%; font-size: 11px; fill: #111; }
table { width: 100%; margin-top: 2px; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { padding: 1px 0 1px 8px; text-align: left; font-weight: 400; border-bottom: 1px solid #ccc; }
th:first-child { padding-left: 0; }
thead th { font-size: 10.5px; line-height: 12px; font-weight: 700; vertical-align: bottom; padding-bottom: 3px; border-color: #111; }
td, .row-title, .mark, .metHours, .method, .page-number { white-space: nowrap; }
.numeric { text-align: right; }
td.metHours { font-weight: 700; }
.zone, .method { padding-left: 16px; }
.untracked { color: #555; }
.untracked td { text-align: center; font-style: italic; }
th.hiSessions { width: 80px; }
th.z4Min, th.z5Min { width: 62px; }
.mark, .caption p { font-size: 10.5px; line-height: 13px; color: #333; }
.mark { margin-left: 3px; padding: 0 3px; border: 1px solid #888; border-radius: 3px; }
.notes, footer { font-size: 10.5px; line-height: 13px; }
.notes p + p { margin-top: 2px; }
footer { margin-top: 9px; padding-top: 5px; border-top: 1px solid #111; }
`;
