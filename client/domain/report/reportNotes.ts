import { getYear } from '@/domain/calendar/dates';
import { TRIAL } from '@/domain/education/trial';
import { getRestingHeartRateNote } from '@/domain/profile/restingHeartRateNote';
import {
  getHeartRateProfile,
  getZoneStartRates,
  ZONE_4_RESERVE_FRACTION,
  ZONE_5_RESERVE_FRACTION,
} from '@/domain/scoring/heartRate';
import { HIGH_INTENSITY_MET, HIGH_INTENSITY_ZONE_MINUTES } from '@/domain/scoring/met';
import { formatDecimal } from '@/domain/scoring/rounding';
import { listZoneRanges, ZONE_LABELS } from '@/domain/scoring/zones';
import type { ClassifiedWeek, WeekStatus } from '@/domain/week/tracking';
import { NOT_AVERAGED_LABEL } from '@/domain/week/weekLabels';

import { ANNOTATION_LABELS, type AnnotationCode } from './annotations';
import type { ReportData, ReportNote, ReportRow } from './types';

const ZONES_NOTE: ReportNote = {
  term: 'Zones',
  text: `In MET-hours a week: ${listZoneRanges().join('; ')}. The names are the app’s own. ${ZONE_LABELS.Shield} is the upper part of the ${TRIAL.name} colon cancer trial’s target range. The trial’s goal was ${TRIAL.addedWeeklyMetH} above each person’s starting level; ${TRIAL.laterWeeklyMetH.min} and ${TRIAL.laterWeeklyMetH.max} were upper limits, not goals (Courneya et al., N Engl J Med ${TRIAL.publicationYear}).`,
};

const METHOD_NOTE: ReportNote = {
  term: 'Method',
  text: 'Figures are estimates, added before rounding. MET is the person’s own value if set, else from calories and weight, else from a table based on the Compendium of Physical Activities. Light activity, gardening, strength and yoga count, so totals can be higher than the trial’s, which counted aerobic exercise of at least moderate effort.',
};

const TARGET_NOTE: ReportNote = {
  term: 'Target and starting level',
  text: 'The person sets both; the level is from their first weeks or their own estimate. Each week keeps the target it had.',
};

/** In the order of the note. */
const EXCLUDED_WEEK_PHRASES: [WeekStatus, string][] = [
  ['in-progress', 'The week in progress'],
  ['not-tracked', 'weeks before tracking'],
  ['partly-tracked', 'partly tracked weeks'],
  ['watch-data-missing', 'weeks with watch data missing'],
  ['break', 'breaks marked by the person'],
];

function createAnnotationNote(annotation: AnnotationCode, text: string): Required<ReportNote> {
  return { annotation, term: ANNOTATION_LABELS[annotation], text };
}

/** Each is included when a row has its annotation. */
const ANNOTATION_NOTES = [
  createAnnotationNote(
    'watch-data-missing',
    'The app could not read the watch’s workouts, so the total may be too low.',
  ),
  createAnnotationNote(
    'overlap',
    'Workouts overlap in time and may be duplicates. Both are counted, so the total may be too high.',
  ),
  createAnnotationNote(
    'not-counted',
    'A duplicate, faulty or deleted watch recording, or one that the person left out. It adds to no figure.',
  ),
];

const HIGH_INTENSITY_NOTE = createAnnotationNote(
  'high-intensity',
  `A session of at least ${HIGH_INTENSITY_MET} MET, or with at least ${HIGH_INTENSITY_ZONE_MINUTES} minutes in heart-rate (HR) zones 4 and 5. It is tracked for the app’s optional visceral fat protocol, which measures no fat and was not part of the trial.`,
);

function createAveragingNote(weeks: readonly ClassifiedWeek[]): ReportNote {
  const phrases = EXCLUDED_WEEK_PHRASES.flatMap(([status, phrase]) =>
    weeks.some((week) => week.status === status) ? phrase : [],
  );
  return {
    term: NOT_AVERAGED_LABEL,
    text: `${phrases.join('; ')}. Any other empty week counts as 0.`,
  };
}

function formatZoneStart(bpm: number, reserveFraction: number): string {
  return `${bpm} bpm (${formatDecimal(reserveFraction * 100, 0)}%)`;
}

function createHeartRateNote({ profile, today }: ReportData): ReportNote {
  const heartRate = getHeartRateProfile(profile, getYear(today));
  const { z4Bpm, z5Bpm } = getZoneStartRates(heartRate);
  const maximum = `${heartRate.maxHr}${profile.maxHrSource === 'age' ? ' (estimated from age)' : ''}`;
  const sentences = [
    `By heart-rate reserve, currently with resting ${heartRate.restingHr} and maximum ${maximum}: zone 4 from ${formatZoneStart(z4Bpm, ZONE_4_RESERVE_FRACTION)}, zone 5 from ${formatZoneStart(z5Bpm, ZONE_5_RESERVE_FRACTION)}.`,
    getRestingHeartRateNote(profile),
    'Workouts without heart-rate data add no minutes.',
  ];
  return { term: 'HR zones', text: sentences.filter(Boolean).join(' ') };
}

export function listReportNotes(
  data: ReportData,
  weeks: readonly ClassifiedWeek[],
  rows: readonly ReportRow[],
  includesProtocol: boolean,
): ReportNote[] {
  const annotations = new Set(rows.flatMap((row) => row.annotations));
  const hasTargetOrLevel =
    data.startingLevelMetH !== null || weeks.some(({ targetMetH }) => targetMetH !== null);
  return [
    ...(weeks.length > 1 ? [createAveragingNote(weeks)] : []),
    ...ANNOTATION_NOTES.filter(({ annotation }) => annotations.has(annotation)),
    ...(hasTargetOrLevel ? [TARGET_NOTE] : []),
    ZONES_NOTE,
    METHOD_NOTE,
    ...(includesProtocol ? [HIGH_INTENSITY_NOTE, createHeartRateNote(data)] : []),
  ];
}
