import type { Profile } from '@/domain/profile/profile';
import type { WeeklyZone } from '@/domain/scoring/zones';
import type { ClassifiedSummary } from '@/domain/week/history';
import type { TotalsChart } from '@/domain/week/totalsChart';
import type { SummaryWorkout, WeekOverview } from '@/domain/week/weekSummary';

import type { AnnotationCode } from './annotations';

/** The stored data from which a report of any length is built. */
export interface ReportData {
  today: string;
  profile: Profile;
  startingLevelMetH: number | null;
  currentWeek: WeekOverview;
  /** The longest period, oldest first. It ends with the current week. */
  weeks: ClassifiedSummary[];
  /** Those of `weeks` and of the adjacent days. */
  countedWorkouts: SummaryWorkout[];
  /** The first averaged week of the whole history. */
  firstAveragedWeekStartDate: string | null;
}

export interface ReportOptions {
  /** Includes the current week. */
  weekCount: number;
  includesProtocol: boolean;
  /** Included only when an averaged week precedes the period. */
  monthsChart?: TotalsChart | null;
}

export interface FigureValue {
  text: string;
  unit: string;
  /** The value displays as a threshold or target that it has not reached. */
  isRoundedUp?: boolean;
}

export interface ReportFigure {
  label: string;
  /** Null when there is nothing to measure; `details` gives the reason. */
  value: FigureValue | null;
  zone?: WeeklyZone;
  details: string[];
}

export type ReportColumn =
  | 'start'
  | 'source'
  | 'workouts'
  | 'minutes'
  | 'met'
  | 'method'
  | 'metHours'
  | 'zone'
  | 'target'
  | 'hiSessions'
  | 'zoneMinutes';

export interface ReportRow {
  key: string;
  title: string;
  annotations: AnnotationCode[];
  zone?: WeeklyZone;
  /** As in `FigureValue`, for the `metHours` cell. */
  isRoundedUp?: boolean;
  /** A column without a value has no entry. */
  cells: Partial<Record<ReportColumn, string>>;
}

export interface ReportTable {
  title: string;
  columns: { key: ReportColumn; label: string; isNumeric: boolean }[];
  rows: ReportRow[];
}

export interface ReportNote {
  term: string;
  text: string;
  /** The annotation that the note explains. */
  annotation?: AnnotationCode;
}

/** Every figure and sentence of a report. The preview and the HTML document only lay it out. */
export interface Report {
  title: string;
  period: string;
  creationLine: string;
  fileName: string;
  /** True when the period has no counted workout. */
  isEmpty: boolean;
  /** The weeks of the period, the current one included, that can lack watch data. */
  importGapWeekCount: number;
  /** True when an averaged week precedes the period. */
  hasOlderWeeks: boolean;
  figures: ReportFigure[];
  figureDefinitions: string;
  chart: TotalsChart;
  /** Null when `isEmpty`. */
  activitySummary: { title: string; facts: ReportNote[] } | null;
  monthsChart: TotalsChart | null;
  weekTable: ReportTable;
  /** Only a one-week report that has workouts lists them. */
  workoutTable: ReportTable | null;
  notes: ReportNote[];
  disclaimer: string;
}
