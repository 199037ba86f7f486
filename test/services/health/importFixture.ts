import { getSettings } from '@/db/settingsRepository';
import { formatMetHours } from '@/domain/scoring/rounding';
import { importWorkouts } from '@/usecases/import/importWorkouts';

import { getTimeDaysAgo } from './connectedSources';
import { createTestContext, listStoredWorkouts } from '../../support/testContext';
import { readWeekTotal } from '../../usecases/import/importHelpers';

/** Returns a context on a real adapter that has imported nothing. Both share `clock`. */
export async function createAdapterFixture(connectStore) {
  const { store, source, clock } = await connectStore();
  const context = await createTestContext({ services: { healthSource: source, clock } });
  return {
    store,
    clock,
    context,
    notifier: context.services.notifier,
    listNewRows: async () =>
      (await listStoredWorkouts(context)).filter(({ externalId }) => externalId !== 'backfilled'),
    readAnchor: async () => (await context.storage.read(getSettings)).lastImportAnchor,
    /** Imports, and returns the week's total as Home displays it. */
    async importWeekTotal(weekStartDate = undefined) {
      await importWorkouts(context);
      return formatMetHours(await readWeekTotal(context, weekStartDate));
    },
  };
}

/** Also imports one older workout, so that the context has an anchor. */
export async function createImportFixture(connectStore) {
  const fixture = await createAdapterFixture(connectStore);
  fixture.store.addWorkout({ id: 'backfilled', start: getTimeDaysAgo(30) });
  await importWorkouts(fixture.context);
  await fixture.notifier.dismissAll();
  return fixture;
}
