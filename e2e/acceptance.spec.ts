import { expect, test } from './support/EditorPage';
import { expectStep, openHealthAccessStep } from './support/onboarding';
import { readReportPdf, shareReport } from './support/reportPdf';
import { visitEveryScreen } from './support/screenStates';
import { createSampleRecord } from '../dev/scenarios/sampleData';

const WATCH_WALK = createSampleRecord({ endTime: '2027-01-07T10:00:00Z', durationMin: 30 });
/** The files of the exported preview, which a phone reads from the installed app. */
const BUNDLED_FILE_PATTERN =
  /^http:\/\/localhost:\d+\/(|favicon\.ico|_expo\/static\/[^?]+|assets\/[^?]+)$/;

async function logWorkout(editor, activityLabel: string, durationMin: number) {
  await editor.openNewWorkout();
  await editor.app.getButton('All activities').click();
  await editor.app.getField('Search activities').fill(activityLabel);
  await editor.app.getButton(new RegExp(`^${activityLabel}, \\d`)).click();
  await editor.duration.fill(String(durationMin));
  await editor.saveWorkout();
}

async function logWeekOf18Point5(editor) {
  await logWorkout(editor, 'Strength', 180);
  await logWorkout(editor, 'Walking', 60);
  await editor.app.expectHomeWeek('18.5', 'Active');
}

async function completeOnboardingAndExpectNoData(app) {
  await openHealthAccessStep(app);
  await app.getButton('Skip for now').click();
  await app.expectHomeWeek('0.0', 'Baseline');
  await expect(app.getScreen()).toContainText('No workouts this week');
  await expect(app.getButton('Connect your watch')).toBeVisible();
  await app.openTab('History');
  await expect(app.getScreen()).toContainText('No weeks yet');
  await expect(app.getButton(/MET-hours/)).toHaveCount(0);
}

test('1. Fresh install', async ({ app, page }) => {
  await app.launchApp(null);
  await app.getButton('Next').click();
  await app.getButton('Play a sample week').click();
  await expect(page.getByTestId('sample-total')).not.toHaveText('0.0');
  await app.getButton('Back').click();
  await expectStep(app, 1);

  await completeOnboardingAndExpectNoData(app);
});

test('2. Manual walk', async ({ app, editor, page }) => {
  await app.launchApp();

  await logWorkout(editor, 'Walking', 60);

  await app.expectHomeWeek('3.5', 'Baseline');
  await expect(page.getByTestId('home-hint')).toHaveText(/makes 5\.3 and stays in Baseline/);
});

test('3. Reaching Shield', async ({ app, editor }) => {
  await app.launchApp();
  await logWeekOf18Point5(editor);

  await logWorkout(editor, 'Walking', 30);

  await app.expectHomeWeek('20.3', 'Shield');
});

test('4. Energy method', async ({ app, editor }) => {
  await app.launchApp();
  await editor.openNewWorkout();

  await app.getChip('Cycling').click();
  await app.getChip('30 minutes').click();
  await editor.detailsToggle.click();
  await app.getField('Calories').fill('245');
  await editor.saveWorkout();

  await app.expectHomeWeek('3.5', 'Baseline');
  await editor.rows.click();
  await expect(app.getScreen()).toContainText('From calories and weight');
  await expect(app.getScreen()).toContainText('245 kcal ÷ 70 kg ÷ 30 min × 60 = 7.0 MET');
  await expect(app.getScreen()).toContainText('245 kcal ÷ 70 kg = 3.5 MET-hours');
});

test('5. Deleting an entry', async ({ app, editor }) => {
  await app.launchApp();
  await logWorkout(editor, 'Other', 255);
  await logWorkout(editor, 'Strength', 60);
  await app.expectHomeWeek('22.0', 'Shield');

  await app.getButton(/^Strength.* 5\.0 MET-hours/).click();
  await app.getButton('Delete workout').click();

  await app.expectHomeWeek('17.0', 'Active');
});

test('6. HR zones', async ({ app, editor }) => {
  await app.launchApp();

  await app.controls.addHealthRecords([
    createSampleRecord({ endTime: '2027-01-07T10:00:00Z', durationMin: 15, bpm: 155 }),
  ]);

  await editor.rows.click();
  await expect(app.getScreen()).toContainText('Heart-rate zone 4 15 min');
  await expect(app.getScreen()).toContainText('High intensity Yes');
});

test('7. No duplicate imports', async ({ app, editor }) => {
  await app.launchApp();
  await app.controls.addHealthRecords([WATCH_WALK]);
  await expect(editor.rows).toHaveCount(1);

  await app.getButton('Check now').click();
  await app.controls.addHealthRecords([WATCH_WALK]);
  await app.restartApp();

  await app.expectHomeWeek('1.8', 'Baseline');
  await expect(editor.rows).toHaveCount(1);
});

test('8. Denied health access', async ({ app, editor, page }) => {
  await app.launchApp();
  await app.controls.setHealthAccess('denied');

  await app.restartApp();

  await app.getButton('Open settings').click();
  await expect(page.getByRole('dialog', { name: 'System settings' })).toContainText(
    'health access',
  );
  await app.getButton('Return to Briskweek').click();
  await logWorkout(editor, 'Walking', 60);
  await app.expectHomeWeek('3.5', 'Baseline');
  await expect(app.getButton('Open settings')).toBeVisible();
});

test('9. Notification after import', async ({ app, editor, page }) => {
  await app.launchApp();
  await logWeekOf18Point5(editor);

  await app.controls.addHealthRecords([WATCH_WALK]);

  await expect(
    page.getByRole('region', { name: 'System notifications' }).getByRole('article'),
  ).toHaveText([/Walking: 1\.8 MET-hours This week: 20\.3 MET-hours, Shield zone/]);
});

test('10. Multi-week report', async ({ app }) => {
  await app.launchApp('four-weeks');
  await app.openTab('History');
  const historyRows = app.getButton(/MET-hours, \w+ zone/);
  await expect(historyRows).toHaveCount(4);
  const historyLabels = await historyRows.evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  const expectedRows = historyLabels
    .reverse()
    .map((label) => /^(.+?)(?: \d{4})?, ([\d.]+) MET-hours, (\w+) zone/.exec(label).slice(1));

  await app.openTab('Reports');
  await app.getChip('4 weeks').click();
  await shareReport(app);

  const { text } = await readReportPdf(app);
  const rowPattern = /(\d+(?: [A-Z]\w+)? – \d+ [A-Z]\w+)(?: In progress)? \d+ \d+ ([\d.]+) (\w+)/g;
  expect([...text.matchAll(rowPattern)].map((match) => match.slice(1))).toEqual(expectedRows);
  expect(text).toContain('not a medical device');
});

test('11. Airplane mode', async ({ app, context, page }) => {
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));
  await app.launchApp(null);
  expect(requestUrls.splice(0).filter((url) => !BUNDLED_FILE_PATTERN.test(url))).toEqual([]);
  await context.setOffline(true);

  await visitEveryScreen(app, (screenName) =>
    expect(page.getByRole('alert'), screenName).toHaveCount(0),
  );

  expect(requestUrls).toEqual([]);
});

test('12. Delete all data', async ({ app }) => {
  await app.launchApp('four-weeks');
  await app.openTab('Settings');

  await app.getButton('Delete all data').click();
  await app.getField('Type DELETE').fill('DELETE');
  await app.getButton('Delete everything').click();

  await expectStep(app, 1);
  await completeOnboardingAndExpectNoData(app);
});
