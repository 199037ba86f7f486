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
import { listZoneRanges } from '@/domain/scoring/zones';
import type { ClassifiedWeek } from '@/domain/week/tracking';
import { NOT_AVERAGED_LABEL } from '@/domain/week/weekLabels';

import { ANNOTATION_LABELS, type AnnotationCode } from './annotations';
import type { ReportData, ReportNote, ReportRow } from './types';

const GENERAL_NOTES: ReportNote[] = [
  { term: 'Zones', text: `The app’s own: ${listZoneRanges().join('; ')} MET-hours.` },
  {
    term: `${TRIAL.name} colon cancer trial`,
    text: `Its goal was ${TRIAL.addedWeeklyMetH} above each person’s starting level; ${TRIAL.laterWeeklyMetH.min} and ${TRIAL.laterWeeklyMetH.max} were upper limits, not goals (N Engl J Med ${TRIAL.publicationYear}). The app also counts light activity and strength work, so totals can be higher than the trial’s.`,
  },
  {
    term: 'Method',
    text: 'MET is estimated from calories and weight, or else the Compendium of Physical Activities, unless the person set it.',
  },
];

const AVERAGING_NOTE: ReportNote = {
  term: NOT_AVERAGED_LABEL,
  text: 'The week in progress, breaks marked by the person, and weeks not fully tracked. Other empty weeks count as 0.',
};

const ROUNDING_NOTE: ReportNote = { term: 'Totals', text: 'Workouts are added before rounding.' };

const TARGET_NOTE: ReportNote = {
  term: 'Target and starting level',
  text: 'The person sets both. The level is from their first weeks or their own estimate.',
};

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
    'Two workouts at the same time are both counted, so the total may be too high.',
  ),
  createAnnotationNote(
    'not-counted',
    'A duplicate, faulty or deleted watch recording, or one that the person left out. It adds to no figure.',
  ),
];

const HIGH_INTENSITY_NOTE = createAnnotationNote(
  'high-intensity',
  `At least ${HIGH_INTENSITY_MET} MET, or at least ${HIGH_INTENSITY_ZONE_MINUTES} minutes in heart-rate (HR) zones 4 and 5. Not part of the trial.`,
);

function formatZoneStart(bpm: number, reserveFraction: number): string {
  return `${bpm} bpm (${formatDecimal(reserveFraction * 100, 0)}%)`;
}

function createHeartRateNote({ profile, today }: ReportData): ReportNote {
  const heartRate = getHeartRateProfile(profile, getYear(today));
  const { z4Bpm, z5Bpm } = getZoneStartRates(heartRate);
  const maximum = `${heartRate.maxHr}${profile.maxHrSource === 'age' ? ' (estimated from age)' : ''}`;
  const sentences = [
    `By heart-rate reserve, now with resting ${heartRate.restingHr} and maximum ${maximum}: zone 4 from ${formatZoneStart(z4Bpm, ZONE_4_RESERVE_FRACTION)}, zone 5 from ${formatZoneStart(z5Bpm, ZONE_5_RESERVE_FRACTION)}.`,
    getRestingHeartRateNote(profile),
    'Workouts without HR data add no minutes.',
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
    weeks.length > 1 ? AVERAGING_NOTE : ROUNDING_NOTE,
    ...ANNOTATION_NOTES.filter(({ annotation }) => annotations.has(annotation)),
    ...(hasTargetOrLevel ? [TARGET_NOTE] : []),
    ...GENERAL_NOTES,
    ...(includesProtocol ? [HIGH_INTENSITY_NOTE, createHeartRateNote(data)] : []),
  ];
}
