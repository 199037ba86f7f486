import { addCalendarWeeks } from '@/domain/calendar/weeks';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { readReportPdf, shareReport } from './support/reportPdf';

const MARKUP_NAME = "<img src=x> & O'Brien 李";
const WIDEST_NAME = '李'.repeat(80);

/** Each paper size as Chromium prints it, and with the allowance for other engines and fonts. */
const PRINT_OPTIONS = ['A4', 'Letter'].flatMap((format) => [
  { format },
  { format, scale: 1.07, css: 'body { letter-spacing: 0.25px; }' },
]);

const getProtocolSwitch = (page) => page.getByRole('switch', { name: 'Include protocol data' });
const getPreviewRows = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

test('offers 1 to 12 weeks and explains an empty period', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Reports');
  await expect(app.getScreen()).toContainText('No workouts in this period');
  await expect(app.getScreen()).toContainText('No average yet');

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
    expect(text).toContain('14 – 20 Dec 2026 9 275 20.7 Shield 2 0 0');
    expect(text).toContain('4 – 10 Jan In progress 5 160 12.2 Active 1 0 0');
    expect(text).toContain('Active 9 to below 20; Shield 20 to below 27');
    expect(text).toContain('not a medical device');

    await app.restartApp();
    await app.openTab('Reports');
    await expect(app.getField('Name')).toHaveValue('');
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
  // This locale has long dates: "26 de out. – 1 de nov. de 2026".
  test.use({ locale: 'pt-BR' });

  test('fits the longest 12-week report on one page', async ({ app, page }) => {
    await app.launchApp();
    // 11 tracked weeks, each with an overlap, alternating between 26.96 and 120 MET-hours.
    const workouts = Array.from({ length: 11 }, (_, index) => ({
      start: `${addCalendarWeeks('2027-01-05', -index)}T06:00:00+00:00`,
      ...(index % 2
        ? { durationMin: 60, metOverride: 13.48 }
        : { durationMin: 600, metOverride: 6 }),
      z4Min: 55.3,
      z5Min: 4.4,
    }));
    await app.controls.addWorkouts([...workouts, ...workouts]);
    await app.openTab('Reports');
    await app.getChip('12 weeks').click();
    await app.getField('Name').fill(WIDEST_NAME);
    await getProtocolSwitch(page).click();
    await shareReport(app);

    for (const options of PRINT_OPTIONS) {
      const { text, pageCount } = await readReportPdf(app, options);
      expect(pageCount, JSON.stringify(options)).toBe(1);
      expect(text.match(/† 2 120 just under 27\.0 Shield/g)).toHaveLength(5);
    }
  });

  test('gives each page of a long workout list its header, labels and number', async ({
    app,
    page,
  }) => {
    await app.launchApp();
    await app.controls.addWorkouts(
      Array(45).fill({
        start: '2027-01-06T10:00:00+00:00',
        activityType: 'downhill_skiing',
        source: 'health',
        metOverride: 10,
      }),
    );
    await app.openTab('Reports');
    await app.getChip('This week').click();
    await app.getField('Name').fill(WIDEST_NAME);
    await getProtocolSwitch(page).click();
    await expect(getPreviewRows(page, 'Workouts')).toHaveCount(45);
    await shareReport(app);

    for (const options of PRINT_OPTIONS) {
      const { text, pageTexts } = await readReportPdf(app, options);
      expect(text.match(/Downhill skiing/g)).toHaveLength(45);
      expect(pageTexts, JSON.stringify(options)).toEqual(
        [1, 2, 3].map((pageNumber) =>
          expect.stringMatching(`^Exercise report .* Activity Started .* Page ${pageNumber} of 3$`),
        ),
      );
    }
  });
});
