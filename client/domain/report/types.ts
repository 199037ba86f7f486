import type { Profile } from '@/domain/profile/profile';
import type { WeeklyZone } from '@/domain/scoring/zones';
import type { WeekOverview, WeekSummary } from '@/domain/week/weekSummary';

/** The stored data from which a report of any length is built. */
export interface ReportData {
  today: string;
  profile: Profile;
  currentWeek: WeekOverview;
  /** The tracked weeks before the current one, newest first. */
  completedWeeks: WeekSummary[];
}

export interface ReportOptions {
  /** Includes the current week. */
  weekCount: number;
  includesProtocol: boolean;
}

export interface ReportFigure {
  label: string;
  /** Null when there is nothing to measure; `detail` gives the reason. */
  total: { text: string; zone: WeeklyZone } | null;
  unit: string;
  detail: string;
}

export interface ReportBar {
  label: string;
  /** Null for an interval without data, which has no bar. */
  total: { text: string; zone: WeeklyZone; fraction: number } | null;
  isInProgress: boolean;
}

/** Each `fraction` is a height from 0 to 1. */
export interface ReportChart {
  title: string;
  legend: string;
  description: string;
  bars: ReportBar[];
  bands: { zone: WeeklyZone; threshold: number; fraction: number }[];
}

type ReportColumn =
  | 'start'
  | 'source'
  | 'workouts'
  | 'minutes'
  | 'met'
  | 'method'
  | 'metHours'
  | 'zone'
  | 'hiSessions'
  | 'z4Min'
  | 'z5Min';

export interface ReportRow {
  key: string;
  title: string;
  marks: string[];
  zone?: WeeklyZone;
  /** Null for a week that was not tracked. */
  cells: Partial<Record<ReportColumn, string>> | null;
}

export interface ReportTable {
  title: string;
  rowTitleLabel: string;
  columns: { key: ReportColumn; label: string; isNumeric: boolean }[];
  rows: ReportRow[];
}

export interface ReportNote {
  term: string;
  text: string;
}

/** Every figure and sentence of a report. The preview and the HTML document only lay it out. */
export interface Report {
  title: string;
  period: string;
  origin: string;
  fileName: string;
  /** True when the period has no workout. */
  isEmpty: boolean;
  unitDefinition: string;
  figures: ReportFigure[];
  chart: ReportChart;
  weekTable: ReportTable;
  /** Only a one-week report that has workouts lists them. */
  workoutTable: ReportTable | null;
  notes: ReportNote[];
  disclaimer: string;
}
