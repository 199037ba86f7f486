import { addCalendarWeeks } from '@/domain/calendar/weeks';

import { expectAccessibleScreen } from './support/accessibility';
import { DEFAULT_TIME } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { readReportPdf, shareReport } from './support/reportPdf';
import { createSampleRecord } from '../dev/scenarios/sampleData';

const MARKUP_NAME = "<img src=x> & O'Brien 李";
const WIDEST_NAME = '李'.repeat(80);
const LONGEST_ACTIVITIES = ['downhill_skiing', 'stroll', 'gentle_video_workout'];

/** Each paper size as Chromium prints it, and with the allowance for other engines and fonts. */
const PRINT_OPTIONS = ['A4', 'Letter'].flatMap((format) => [
  { format },
  { format, scale: 1.07, css: 'body { letter-spacing: 0.25px; }' },
]);

const getProtocolSwitch = (page) => page.getByRole('switch', { name: 'Include protocol data' });
const getMonthsSwitch = (page) => page.getByRole('switch', { name: 'Include monthly averages' });
const getPreviewRows = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

/** Imports a 30-minute walk on `startDate`, after which health access is denied. */
async function createImportGap(app, startDate = '2026-12-21') {
  await app.controls.setCurrentTime(`${startDate}T12:00:00Z`);
  await app.controls.addHealthRecords([
    createSampleRecord({ endTime: `${startDate}T10:00:00Z`, durationMin: 30 }),
  ]);
  await app.controls.setHealthAccess('denied');
  await app.controls.setCurrentTime(DEFAULT_TIME);
}

/** Shares a report with a target, a starting level, the widest name and both options. */
async function shareFullestReport(app, periodLabel) {
  await app.controls.addWorkouts(
    Array.from({ length: 100 }, (_, index) => ({
      start: `${addCalendarWeeks('2024-09-02', index)}T06:00:00+00:00`,
      durationMin: 60 + 3 * index,
    })),
  );
  await app.controls.setWeeklyTarget(35);
  await app.controls.setWeekBreak('2027-01-04', 'hospital');
  await app.controls.updateSettings({ startingLevelMetH: 12.3 });
  await app.openTab('Reports');
  await app.getChip(periodLabel).click();
  await app.getField('Name').fill(WIDEST_NAME);
  await getProtocolSwitch(app.page).click();
  await getMonthsSwitch(app.page).click();
  await shareReport(app);
}

test('offers 1 to 12 weeks and explains an empty period', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Reports');
  await expect(app.getScreen()).toContainText('No workouts in this period');
  await expect(app.getScreen()).toContainText('No average yet');

  await expect(getMonthsSwitch(page)).toHaveCount(0);

  await app.getChip('This week').click();
  await expect(app.getButton('One week fewer')).toBeDisabled();
  await app.getButton('One week more').click();
  await expect(getPreviewRows(page, 'Week by week')).toHaveText([/Not tracked/, /In progress/]);

  await app.getChip('12 weeks').click();
  await expect(getPreviewRows(page, 'Week by week')).toHaveCount(12);
  await expect(app.getButton('One week more')).toBeDisabled();
});

test(
  'previews and prints the same figures, with the name as typed',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp('four-weeks');
    await app.openTab('Reports');
    await app.getField('Name').fill(MARKUP_NAME);
    await getProtocolSwitch(page).click();
    await expect(page.getByTestId('report-preview')).toContainText(MARKUP_NAME);
    await expect(getPreviewRows(page, 'Week by week')).toHaveText([
      /20\.7Shield/,
      /17\.8Active/,
      /19\.5Active/,
      /12\.2ActiveIn progress/,
    ]);
    await expectAccessibleScreen(app);

    await shareReport(app);

    const { text } = await readReportPdf(app);
    expect(text).toContain(MARKUP_NAME);
    expect(text).toContain('14 Dec 2026 – 10 Jan 2027 (4 weeks) Made on 7 Jan 2027');
    expect(text).toContain('Average of 3 completed weeks 19.3 MET-hours a week');
    expect(text).toContain('14 – 20 Dec 9 275 20.7 Shield 2 no HR data');
    expect(text).toContain('4 – 10 Jan In progress 5 160 12.2 Active 1 no HR data');
    expect(text).toContain('Active 9 to below 20; Shield 20 to below 27');
    expect(text).toContain('not a medical device');

    await app.openTab('Home');
    await app.openTab('Reports');
    await expect(app.getField('Name')).toHaveValue('');
  },
);

test(
  'warns of missing watch data and labels its weeks',
  { tag: '@accessibility' },
  async ({ app }) => {
    await app.launchApp('empty', '2026-12-14T12:00:00Z');
    await app.controls.addWorkouts([{ start: '2026-12-14T06:00:00+00:00', durationMin: 180 }]);
    await createImportGap(app);

    await app.openTab('History');
    await expect(app.getButton('28 Dec – 3 Jan, Watch data missing · Not averaged')).toBeVisible();
    await app.openTab('Reports');
    await expect(app.getScreen().getByText('Watch data is missing for 3 weeks')).toBeInViewport();
    await expectAccessibleScreen(app);
    await shareReport(app);

    const { text } = await readReportPdf(app);
    expect(text).toContain('Average of 1 completed week 10.5');
    expect(text).toContain('28 Dec – 3 Jan Watch data missing – – – –');
  },
);

test('refuses a name of 81 characters without shortening it', async ({ app, page }) => {
  await app.launchApp('four-weeks');
  await app.openTab('Reports');
  await app.getField('Name').fill('a'.repeat(81));
  await app.getButton('Share PDF').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Enter a name of up to 80 characters. This one has 81.',
  );
  await expect(app.getField('Name')).toBeFocused();
  await expect(app.getField('Name')).toHaveValue('a'.repeat(81));
  expect(await app.controls.getSharedReportHtml()).toBeNull();
});

test('keeps the PDF when sharing is unavailable and shares it on retry', async ({ app, page }) => {
  await app.launchApp('four-weeks');
  await app.controls.setSharingAvailable(false);
  await app.openTab('Reports');
  await app.getScreen().getByText('not a medical device').scrollIntoViewIfNeeded();
  await app.getButton('Share PDF').click();
  await expect(page.getByRole('alert')).toContainText('Your PDF has been kept');
  await expect(page.getByRole('alert')).toBeInViewport();

  await app.controls.setSharingAvailable(true);
  await app.getButton('Try again').click();

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    'exercise-report-2027-01-07.pdf',
  );
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('page layout', () => {
  // This locale has the longest dates: "Oct 26 – Nov 1, 2026".
  test.use({ locale: 'en-US' });

  test('fits the fullest 12-week report on one page', async ({ app }) => {
    await app.launchApp('empty', '2026-10-27T12:00:00Z');
    await app.controls.setWeeklyTarget(35);
    await createImportGap(app, '2026-12-07');
    // 11 weeks, each with 34.98 MET-hours from overlapping activities that have the longest labels.
    await app.controls.addWorkouts(
      Array.from({ length: 33 }, (_, index) => ({
        start: `${addCalendarWeeks('2027-01-05', -Math.floor(index / 3))}T06:00:00+00:00`,
        activityType: LONGEST_ACTIVITIES[index % 3],
        durationMin: 400,
        metOverride: 1.749,
        z4Min: 55.3,
        z5Min: 44.4,
        hrSampleCount: index < 15 ? 0 : 400,
      })),
    );
    for (const date of ['2026-10-26', '2026-12-14', '2026-12-21'])
      await app.controls.setWeekBreak(date, 'hospital');
    await shareFullestReport(app, '12 weeks');

    for (const options of PRINT_OPTIONS) {
      const { text, pageCount } = await readReportPdf(app, options);
      expect(pageCount, JSON.stringify(options)).toBe(1);
      expect(text.match(/† 3 1200 just under 35\.0 Peak Resilience/g)).toHaveLength(10);
      expect(text).toMatch(/Monthly averages.*Not tracked.*Partly tracked.*‡ Watch data missing\./);
    }

    // Without the protocol columns, the table has larger type.
    await getProtocolSwitch(app.page).click();
    await shareReport(app);
    expect((await readReportPdf(app, PRINT_OPTIONS.at(-1))).pageCount).toBe(1);
  });

  test('gives each page of a long workout list its header, labels and number', async ({
    app,
    page,
  }) => {
    await app.launchApp('empty', '2026-12-14T12:00:00Z');
    await createImportGap(app);
    await app.controls.addWorkouts(
      Array.from({ length: 45 }, (_, index) => ({
        start: '2027-01-06T10:00:00+00:00',
        activityType: LONGEST_ACTIVITIES[index % 3],
        source: index % 2 ? 'health' : 'manual',
        metOverride: 10,
      })),
    );
    await shareFullestReport(app, 'This week');
    await expect(getPreviewRows(page, 'Workouts')).toHaveCount(45);

    for (const options of PRINT_OPTIONS) {
      const { text, pageTexts } = await readReportPdf(app, options);
      expect(text.match(/Wed Jan 6/g)).toHaveLength(45);
      expect(pageTexts, JSON.stringify(options)).toEqual(
        [1, 2, 3].map((pageNumber) =>
          expect.stringMatching(`^Exercise report .* Started Source .* Page ${pageNumber} of 3$`),
        ),
      );
    }
  });
});
