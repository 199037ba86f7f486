import { getYear } from '@/domain/calendar/dates';
import { TRIAL } from '@/domain/education/trial';
import {
  getHeartRateProfile,
  getZoneStartRates,
  ZONE_4_RESERVE_FRACTION,
  ZONE_5_RESERVE_FRACTION,
} from '@/domain/scoring/heartRate';
import { HIGH_INTENSITY_MET, HIGH_INTENSITY_ZONE_MINUTES } from '@/domain/scoring/met';
import { formatDecimal } from '@/domain/scoring/rounding';
import { listZoneRanges, ZONE_LABELS } from '@/domain/scoring/zones';
import { HIGH_INTENSITY_LABEL, OVERLAP_LABEL } from '@/domain/workout/workoutLabels';

import { NOT_TRACKED_LABEL } from './reportTables';
import type { ReportWeek } from './reportWeeks';
import type { ReportData, ReportNote } from './types';

const ZONES_NOTE: ReportNote = {
  term: 'Zones',
  text: `In MET-hours a week: ${listZoneRanges().join('; ')}. The names are the app’s own. ${ZONE_LABELS.Shield} is the range that the ${TRIAL.name} colon cancer trial’s aerobic programme built up towards; its first goal was ${TRIAL.addedWeeklyMetH} above each person’s starting level (Courneya et al., N Engl J Med ${TRIAL.publicationYear}).`,
};

const METHOD_NOTE: ReportNote = {
  term: 'Method',
  text: 'Figures are estimates from all logged exercise, including strength and yoga. MET is the person’s own value if set, else from calories and weight, else from a table based on the Compendium of Physical Activities. Totals are added before rounding.',
};

const NOT_TRACKED_NOTE: ReportNote = {
  term: NOT_TRACKED_LABEL,
  text: 'Before the first logged workout, and left out of the average.',
};

const OVERLAP_NOTE: ReportNote = {
  term: OVERLAP_LABEL,
  text: 'Some workouts overlap in time and may be duplicates. All are counted, so the total may be too high.',
};

const HIGH_INTENSITY_NOTE: ReportNote = {
  term: HIGH_INTENSITY_LABEL,
  text: `A session of at least ${HIGH_INTENSITY_MET} MET, or with at least ${HIGH_INTENSITY_ZONE_MINUTES} minutes in heart-rate (HR) zones 4 and 5. It is tracked for the app’s optional visceral fat protocol, which measures no fat and was not part of the trial.`,
};

function formatZoneStart(bpm: number, reserveFraction: number): string {
  return `${bpm} bpm (${formatDecimal(reserveFraction * 100, 0)}%)`;
}

function createHeartRateNote({ profile, today }: ReportData): ReportNote {
  const heartRate = getHeartRateProfile(profile, getYear(today));
  const { z4Bpm, z5Bpm } = getZoneStartRates(heartRate);
  const resting = `${heartRate.restingHr}${profile.restingHrSource === 'default' ? ' (assumed)' : ''}`;
  const maximum = `${heartRate.maxHr}${profile.maxHrSource === 'age' ? ' (estimated from age)' : ''}`;
  return {
    term: 'HR zones',
    text: `By heart-rate reserve, currently with resting ${resting} and maximum ${maximum}: zone 4 from ${formatZoneStart(z4Bpm, ZONE_4_RESERVE_FRACTION)}, zone 5 from ${formatZoneStart(z5Bpm, ZONE_5_RESERVE_FRACTION)}. Workouts without heart-rate data add no minutes.`,
  };
}

export function listReportNotes(
  data: ReportData,
  weeks: readonly ReportWeek[],
  includesProtocol: boolean,
): ReportNote[] {
  return [
    ZONES_NOTE,
    METHOD_NOTE,
    ...(weeks.some(({ summary }) => !summary) ? [NOT_TRACKED_NOTE] : []),
    ...(weeks.some(({ summary }) => summary?.hasOverlap) ? [OVERLAP_NOTE] : []),
    ...(includesProtocol ? [HIGH_INTENSITY_NOTE, createHeartRateNote(data)] : []),
  ];
}
