import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/EditorPage';
import { createSampleRecord } from '../dev/scenarios/sampleData';

const RUN = { endTime: '2027-01-05T18:46:00Z', activityType: 'running', durationMin: 62 };
const DUPLICATE_RUNS = [
  createSampleRecord({ ...RUN, totalEnergyBurned: 607 }),
  createSampleRecord({
    ...RUN,
    durationMin: 61,
    totalEnergyBurned: 918,
    sourceId: 'example.phone',
    sourceName: 'Sample app',
  }),
];

const createOvernightRun = (endTime: string, durationMin = 414) =>
  createSampleRecord({ endTime, activityType: 'running', durationMin });

async function launchWithRecords(app, records) {
  await app.launchApp();
  await app.controls.updateSettings({ notify: false });
  await app.controls.addHealthRecords(records);
}

test(
  'counts one of two recordings, and follows the user’s choice',
  { tag: '@accessibility' },
  async ({ app }) => {
    await launchWithRecords(app, DUPLICATE_RUNS);
    await app.expectHomeWeek('8.7', 'Baseline');
    await expect(app.getButton(/to check/)).toHaveCount(0);
    await app.getButton(/^Running.*Not counted/).click();
    await expect(app.getScreen()).toContainText(
      'This recording of 61 minutes overlaps Running at 17:44 from Sample watch, which counts instead with 8.7 MET-hours.',
    );
    await expectAccessibleScreen(app);

    await app.getButton('Count both').click();
    await expect(app.getScreen()).toContainText('Both workouts count.');
    await app.getButton('Count only one').click();
    await app.getButton('Count this one instead').click();
    await expect(app.getScreen()).toContainText('its 8.7 MET-hours are not counted');
    await app.getButton('Back').click();
    await app.expectHomeWeek('13.1', 'Active');

    await app.getButton(/^Running.*Sample app/).click();
    await app.getButton('Delete workout').click();
    await expect(app.getButton('Delete both')).toBeVisible();
    await expectAccessibleScreen(app);
    await app.getButton('Delete both').click();
    await app.expectHomeWeek('0.0', 'Baseline');
    await app.getButton('Undo').click();
    await app.getButton(/^Running.*Sample app/).click();
    await app.getButton('Delete workout').click();
    await app.getButton('Delete only this one').click();
    await app.expectHomeWeek('8.7', 'Baseline');
  },
);

test('ignores faulty calories until the user chooses them', async ({ app, editor }) => {
  await launchWithRecords(app, [
    createSampleRecord({
      ...RUN,
      activityType: 'strength',
      durationMin: 40,
      totalEnergyBurned: 900,
    }),
  ]);
  await app.expectHomeWeek('3.3', 'Baseline');
  await editor.rows.click();
  await app.getButton('Use the calories').click();
  await expect(app.getButton('Ignore the calories')).toBeVisible();
  await app.getButton('Back').click();
  await app.expectHomeWeek('12.0', 'Active');
});

test('removes either of a manual workout and the import that it overlaps', async ({ app }) => {
  await launchWithRecords(app, [DUPLICATE_RUNS[0]]);
  await app.controls.addWorkouts([{ start: '2027-01-05T17:45:00+00:00', durationMin: 60 }]);
  await app.expectHomeWeek('12.2', 'Active');
  await app.getButton(/^Walking/).click();
  await app.getButton('Remove the other').click();
  await expect(app.getScreen()).toContainText('Deleted Running on Tue 5 Jan.');
  await expect(app.getButton('Remove this one')).toHaveCount(0);
  await app.getButton('Undo').click();
  await app.getButton('Remove this one').click();
  await app.expectHomeWeek('8.7', 'Baseline');
});

test(
  'collects the questions in one row, and takes each answer',
  { tag: '@accessibility' },
  async ({ app, editor, page }) => {
    await launchWithRecords(app, [
      createOvernightRun('2027-01-07T07:00:00Z'),
      createOvernightRun('2027-01-06T15:00:00Z', 700),
      createSampleRecord({ ...RUN, durationMin: 45, activeDurationMin: 25 / 60 }),
    ]);
    await app.expectHomeWeek('0.0', 'Baseline');
    await app.getButton(/^3 workouts to check/).click();
    await expect(app.getScreen()).toContainText('6 hours 54 minutes and would add 67.6 MET-hours');
    await expect(app.getScreen()).toContainText('45 minutes was paused for all but 25 seconds');
    await expectAccessibleScreen(app);

    await app.getButton('Count it').click();
    await expect(app.getButton('Leave it out')).toHaveCount(2);
    await app.getButton('Leave it out').first().click();
    await expect(app.getButton('Leave it out')).toHaveCount(1);
    await app.getButton('Add it by hand').click();
    await app.getChip('Yesterday').click();
    await editor.saveWorkout();
    await expect(app.getScreen()).toContainText('There is nothing left to check.');
    await app.getButton('Go back').click();
    await app.expectHomeWeek('75.0', 'Peak Resilience');
    await expect(page.getByRole('button', { name: 'to check' })).toHaveCount(0);
  },
);

test('replaces a long recording by hand from its detail', async ({ app, editor, page }) => {
  await launchWithRecords(app, [createOvernightRun('2027-01-07T07:00:00Z')]);
  await editor.rows.click();
  await app.getButton('Add it by hand').click();
  await editor.saveWorkout();
  await app.expectHomeWeek('4.9', 'Baseline');
  await expect(page.getByRole('button', { name: 'to check' })).toHaveCount(0);
});

test('keeps the gauge and Add in the first screen with 20 questions', async ({ app, page }) => {
  await launchWithRecords(
    app,
    Array.from({ length: 20 }, (_, index) => createOvernightRun(`2026-12-${10 + index}T07:00:00Z`)),
  );
  await expect(app.getButton(/^20 workouts to check/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('home-total')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('home-add')).toBeInViewport({ ratio: 1 });
});
