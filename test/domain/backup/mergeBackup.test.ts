import { describe, expect, it } from 'vitest';

import { mergeBackup } from '@/domain/backup/mergeBackup';
import { DEFAULT_SETTINGS } from '@/domain/profile/settings';
import { getWeekTarget } from '@/domain/week/weeklyTarget';

import { createSampleWorkout, SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import { setSuiteTimeZone } from '../../support/timeZones';
import { createBackupData } from '../../usecases/backup/backupHelpers';

const START = '2027-01-05T09:00:00+00:00';
const EARLIER = '2027-01-05T10:00:00.000Z';
const LATER = '2027-01-06T10:00:00.000Z';

const createImport = (fields) =>
  createSampleWorkout({
    start: START,
    source: 'health',
    externalId: 'record',
    sourceId: 'watch',
    userEditedAt: null,
    ...fields,
  });
const createManual = (fields) => createSampleWorkout({ id: 'manual', start: START, ...fields });

/** Also checks that a second merge changes nothing. */
function mergeParts(storedFields, backupFields) {
  const backup = createBackupData(backupFields);
  const merged = mergeBackup(createBackupData(storedFields), backup);
  expect(mergeBackup(merged, backup)).toEqual(merged);
  return merged;
}

const mergeImports = (storedFields, backupFields) =>
  mergeParts(
    { workouts: [createImport({ sourceName: 'phone', ...storedFields })] },
    { workouts: [createImport({ sourceName: 'backup', ...backupFields })] },
  ).workouts;

setSuiteTimeZone('UTC');

describe('imports', () => {
  it.each([
    ['the same externalId', { start: '2027-01-05T15:00:00+00:00' }, 1],
    ['the same source and instant', { externalId: 'other', start: '2027-01-05T10:00:00+01:00' }, 1],
    [
      'a hidden row 60 seconds apart',
      { externalId: 'other', start: '2027-01-05T08:59:00+00:00', hidden: true },
      1,
    ],
    [
      'a visible row 1 second apart',
      { externalId: 'other', start: '2027-01-05T09:00:01+00:00' },
      2,
    ],
    ['another source', { externalId: 'other', sourceId: 'phone' }, 2],
  ])('with %s', (_, backupFields, expectedCount) => {
    expect(mergeImports({}, backupFields)).toHaveLength(expectedCount);
  });

  it.each([
    [{}, {}, 'backup'],
    [{ userEditedAt: EARLIER }, {}, 'phone'],
    [{}, { userEditedAt: EARLIER }, 'backup'],
    [{ userEditedAt: LATER }, { userEditedAt: EARLIER }, 'phone'],
    [{ userEditedAt: EARLIER }, { userEditedAt: LATER }, 'backup'],
    [{ userEditedAt: EARLIER }, { userEditedAt: EARLIER }, 'phone'],
    [{ userEditedAt: EARLIER, hidden: true }, { userEditedAt: LATER }, 'phone'],
    [{ userEditedAt: LATER }, { userEditedAt: EARLIER, hidden: true }, 'backup'],
    [{ isDeletedAtSource: true }, {}, 'phone'],
    [{}, { isDeletedAtSource: true }, 'backup'],
    [{ externalId: 'rewritten' }, { isDeletedAtSource: true }, 'phone'],
  ])('of %o and %o take the values of the %s', (storedFields, backupFields, sourceName) => {
    expect(mergeImports(storedFields, backupFields)).toMatchObject([{ sourceName }]);
  });

  it('keep the ids of this phone, unless the backup knows a later rewrite', () => {
    const stored = { workouts: [createImport({ id: 'stored' })] };
    const workouts = [createImport({ externalId: 'rewritten' })];
    expect(mergeParts(stored, { workouts }).workouts).toMatchObject([
      { id: 'stored', externalId: 'record' },
    ]);
    const supersededRecords = [{ externalId: 'record' }];
    expect(mergeParts(stored, { workouts, supersededRecords })).toMatchObject({
      workouts: [{ id: 'stored', externalId: 'rewritten' }],
      supersededRecords,
    });
  });
});

describe('manual workouts', () => {
  it('with the same start are different workouts', () => {
    const merged = mergeParts(
      { workouts: [createManual({})] },
      { workouts: [createManual({ id: 'other' })] },
    );
    expect(merged.workouts).toHaveLength(2);
  });

  it('stay deleted on this phone, whatever its clock was', () => {
    const stored = { deletedWorkouts: [{ id: 'manual', deletedAt: EARLIER }] };
    expect(
      mergeParts(stored, { workouts: [createManual({ userEditedAt: LATER })] }).workouts,
    ).toEqual([]);
  });

  it.each([
    [EARLIER, LATER, 0],
    [LATER, EARLIER, 1],
  ])(
    'edited at %s and deleted in the backup at %s leave %i',
    (userEditedAt, deletedAt, expectedCount) => {
      const merged = mergeParts(
        { workouts: [createManual({ userEditedAt })] },
        { deletedWorkouts: [{ id: 'manual', deletedAt }] },
      );
      expect(merged.workouts).toHaveLength(expectedCount);
      expect(merged.deletedWorkouts).toHaveLength(1 - expectedCount);
    },
  );
});

it('keeps an existing profile, takes the earlier trackingStartDate and ends onboarding', () => {
  const profile = {
    ...SAMPLE_PROFILE,
    weightKg: 64,
    trackingStartDate: '2027-01-07',
    onboarded: false,
  };
  expect(mergeParts({ profile }, {}).profile).toEqual({ ...SAMPLE_PROFILE, weightKg: 64 });
  expect(mergeParts({}, { profile }).profile).toEqual(SAMPLE_PROFILE);
});

it('restores the starting level and the protocol, but no permission or import state', () => {
  const restoredSettings = { startingLevelMetH: 3.7, protocolOn: true, protocolSessionTarget: 3 };
  const settings = {
    ...DEFAULT_SETTINGS,
    ...restoredSettings,
    healthImport: true,
    notify: true,
    isNotifyChosen: true,
    lastImportAnchor: 'anchor',
    lastImportAt: LATER,
  };
  const expectedSettings = { ...DEFAULT_SETTINGS, lastBackupAt: LATER };
  const backup = { settings, createdAt: LATER };
  expect(mergeParts({ profile: null }, backup).settings).toEqual({
    ...expectedSettings,
    ...restoredSettings,
  });
  expect(mergeParts({}, backup).settings).toEqual({ ...expectedSettings, startingLevelMetH: 3.7 });
});

it('takes the later change of a target or a break, removals included', () => {
  const midweekDate = '2027-01-07';
  const laterTarget = { midweekDate, metHours: 12, userEditedAt: LATER };
  const removedBreak = { midweekDate, reason: null, userEditedAt: LATER };
  const merged = mergeParts(
    {
      targetChanges: [{ midweekDate, metHours: 9, userEditedAt: EARLIER }],
      weekBreaks: [removedBreak],
    },
    {
      targetChanges: [laterTarget],
      weekBreaks: [{ midweekDate, reason: 'away', userEditedAt: EARLIER }],
    },
  );
  expect(merged).toMatchObject({ targetChanges: [laterTarget], weekBreaks: [removedBreak] });
});

it('applies the later target of a week that the two phones start on different days', () => {
  const laterTarget = { midweekDate: '2027-01-06', metHours: 12, userEditedAt: LATER };
  const earlierTarget = { midweekDate: '2027-01-07', metHours: 9, userEditedAt: EARLIER };
  const merged = mergeParts({ targetChanges: [laterTarget] }, { targetChanges: [earlierTarget] });
  expect(getWeekTarget(merged.targetChanges, '2027-01-03')).toBe(12);
});

it('keeps a notice dismissed under a new record id', () => {
  const notice = { externalId: 'new', sourceId: 'watch', start: START, dismissed: false };
  const merged = mergeParts(
    { importNotices: [notice] },
    { importNotices: [{ ...notice, externalId: 'old', dismissed: true }] },
  );
  expect(merged.importNotices).toEqual([{ ...notice, dismissed: true }]);
});

it('ends an open gap at the backup, and omits a gap that an import has since covered', () => {
  const backup = { importGaps: [{ startDate: '2027-01-01', endDate: null }] };
  expect(mergeParts({}, backup).importGaps).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-07' },
  ]);
  expect(mergeParts({ workouts: [createImport({})] }, backup).importGaps).toEqual([]);
});
