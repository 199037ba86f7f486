import { selectRereads, type DetailRead, type StoredRecord } from '@/domain/import/detailReads';
import type { HealthRecord } from '@/domain/import/healthRecord';
import { createImportEntry, type ImportEntry } from '@/domain/import/importEntry';
import { planImport } from '@/domain/import/importPlan';
import type { WorkoutQueryResult } from '@/services/health/types';

import { createPlanOptions, type ImportContext } from './importContext';
import { findImportRows, RECORDS_PER_TASK, splitIntoChunks } from './importRows';

/** Compares whole seconds, so that the versions of one workout keep the store's order. */
function sortNewestFirst<T extends { record: HealthRecord }>(items: T[]): T[] {
  return items
    .map((item) => ({ item, startSeconds: Math.floor(Date.parse(item.record.startDate) / 1000) }))
    .sort((left, right) => right.startSeconds - left.startSeconds)
    .map(({ item }) => item);
}

function convertListedRecords(
  { services, initialProfile, outcome }: ImportContext,
  records: readonly HealthRecord[],
): Map<HealthRecord, ImportEntry> {
  const entriesByRecord = new Map<HealthRecord, ImportEntry>();
  for (const record of records) {
    const entry = createImportEntry(record, initialProfile, services.clock.getCurrentTime());
    if (entry.ok) entriesByRecord.set(record, entry.value);
    else if (entry.error === 'malformed' || entry.error === 'future') outcome.skippedRecordCount++;
  }
  return entriesByRecord;
}

/**
 * Returns first the records whose listed values add or change a row, then the stored ones to read
 * again. Once committed, a record leaves the first group, so an interrupted import keeps its progress.
 */
export async function selectDetailReads(
  context: ImportContext,
  query: WorkoutQueryResult,
): Promise<DetailRead[]> {
  const planOptions = createPlanOptions(context, query);
  const requiredReads: DetailRead[] = [];
  const storedRecords: StoredRecord[] = [];
  for (const records of splitIntoChunks(query.records, RECORDS_PER_TASK)) {
    const entriesByRecord = convertListedRecords(context, records);
    const rows = await context.database.read((orm) =>
      findImportRows(orm, [...entriesByRecord.values()]),
    );
    for (const [record, entry] of entriesByRecord) {
      const plan = planImport([entry], rows, planOptions);
      const row = rows.workouts.find(({ externalId }) => externalId === record.uuid);
      if (Object.values(plan).some(({ length }) => length > 0)) {
        // A notice needs no details, and days of samples could time out at every import.
        const isWorkout = entry.kind === 'workout';
        requiredReads.push({ record, needsHeartRate: isWorkout, needsEnergy: isWorkout });
      } else if (row && entry.kind === 'workout') {
        storedRecords.push({
          record,
          hrSampleCount: row.hrSampleCount,
          energyKcal: row.energyKcal,
        });
      }
    }
  }
  return [
    ...sortNewestFirst(requiredReads),
    ...selectRereads(sortNewestFirst(storedRecords), query.changedIds, context.startTime, context),
  ];
}
