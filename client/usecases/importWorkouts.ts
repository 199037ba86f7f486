import { eq } from 'drizzle-orm/sql';

import { findProfile } from '@/db/profileRepository';
import { workoutTable } from '@/db/schema';
import { getSettings, upsertSettings } from '@/db/settingsRepository';
import { insertWorkouts } from '@/db/workoutRepository';
import { convertHealthRecord } from '@/domain/healthRecord';

import type { AppContext } from './appContext';

export async function importWorkouts({ services, storage }: AppContext): Promise<void> {
  const database = await storage.getDatabase();
  const profile = await database.read(findProfile);
  const settings = await database.read(getSettings);
  if (!profile || !settings.healthImport) return;
  const { records, nextAnchor } = await services.healthSource.queryWorkouts(
    settings.lastImportAnchor,
  );
  const now = services.clock.getCurrentTime();
  const timestamp = now.toISOString();
  await database.write(async (orm) => {
    const stored = await orm.select().from(workoutTable).where(eq(workoutTable.source, 'health'));
    for (const record of records) {
      const result = convertHealthRecord(record, profile, now);
      if (!result.ok) continue;
      const { externalId, sourceId, start } = result.value;
      if (
        stored.some(
          (row) =>
            row.externalId === externalId ||
            (sourceId !== null && row.sourceId === sourceId && row.start === start),
        )
      )
        continue;
      const workout = {
        ...result.value,
        id: services.idGenerator.createId(),
        createdAt: timestamp,
        updatedAt: timestamp,
      };
      stored.push(workout);
      await insertWorkouts(orm, [workout]);
    }
    await upsertSettings(orm, { lastImportAnchor: nextAnchor, lastImportAt: timestamp });
  });
}
