import readability from 'text-readability';

import previewConfig from '../dev/app.json';
import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SECTION_TITLES = [
  'The four zones',
  'How the app picks a MET',
  'The activity table',
  'What counts',
  'The trial',
  'Heart-rate zones',
  'Common questions',
  'Safety',
  'Your data',
  'Sources',
];

async function openAbout(app) {
  await app.getButton('What are MET-hours?').click();
  await expect(app.page.getByTestId('about-sources')).toBeAttached();
}

async function expandQuestions(page) {
  const section = page.getByTestId('about-questions');
  await section
    .locator('[aria-expanded]')
    .evaluateAll((buttons) => buttons.forEach((button) => button.click()));
  await expect(section.locator('[aria-expanded=true]')).toHaveCount(8);
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Returns the text blocks of `container` that are sentences, except those in the sources. */
async function listParagraphs(container) {
  const blocks = await container
    .locator('div[dir]:not([data-testid=about-sources] *)')
    .allTextContents();
  return blocks.map((text) => text.replace(/\s+/g, ' ')).filter((text) => /[.?]”?$/.test(text));
}

/** The library gives a numeral no syllables, which lowers the grade, so each counts as two. */
function calculateReadingGrade(paragraphs) {
  return readability.fleschKincaidGrade(paragraphs.join(' ').replace(/\d+(\.\d+)?/g, 'twenty'));
}

test.beforeEach(({ app }) => app.launchApp());

test('calculates a week live and saves nothing', async ({ app, page }) => {
  await openAbout(app);
  const calculation = page.getByTestId('about-calculation');
  const total = page.getByTestId('about-total');
  const requiredMinutes = page.getByTestId('about-zones').getByText(/^\d+ minutes$/);

  await expect(
    page.getByRole('img', {
      name: 'Sitting 1.0 MET, Walking 3.5 MET, Cycling 7.0 MET, Running 9.8 MET',
    }),
  ).toBeInViewport();
  await expect(total).toBeInViewport();
  await expect(calculation).toHaveText('4.3 MET × 1 hour × 5');
  await expect(total).toHaveText('21.5 MET-hours a week, Shield');
  await expect(requiredMinutes).toHaveText(['126 minutes', '280 minutes', '377 minutes']);

  await app.getButton('Activity: Brisk walk').click();
  await app.getButton('Walking, 3.5 MET').click();
  await expect(requiredMinutes).toHaveText(['155 minutes', '343 minutes', '463 minutes']);
  await app.getButton('5 minutes less').click();
  await app.getButton('One day more').click();
  await expect(calculation).toHaveText('3.5 MET × 55 min ÷ 60 × 6');
  await expect(total).toHaveText('19.3 MET-hours a week, Active');

  await app.getField('Minutes each time').fill('57');
  await expect(total).toHaveText('just under 20.0 MET-hours a week, Active');

  await app.getButton('Back').click();
  await app.expectHomeWeek('0.0', 'Baseline');
});

test('explains invalid calculator input and shows no stale total', async ({ app, page }) => {
  await openAbout(app);
  const total = page.getByTestId('about-total');

  await app.getField('Minutes each time').fill('1.30');
  await expect(page.getByRole('alert')).toContainText('That could mean hours or minutes.');
  await expect(total).toHaveCount(0);
  await expect(app.getButton('Log this workout')).toBeDisabled();
  await app.getButton('5 minutes more').click();
  await expect(app.getField('Minutes each time')).toHaveValue('1.30');

  await app.getButton(/^1 h.* 30 min/).click();
  await app.getField('Days a week').fill('8');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number of days between 1 and 7.');
  await expect(total).toHaveCount(0);

  await app.getField('Days a week').fill('7 days');
  await app.getButton('One day more').click();
  await expect(total).toHaveText('45.2 MET-hours a week, Peak Resilience');
});

test('mounts every section in one render after the first screenful', async ({ app, page }) => {
  const sectionCounts = await page.evaluateHandle(() => {
    const counts = new Set();
    new MutationObserver(() => {
      if (!document.querySelector('[data-testid=about-total]')) return;
      counts.add(document.querySelectorAll('[data-testid^=about-]:has(h2)').length);
    }).observe(document.body, { childList: true, subtree: true });
    return counts;
  });
  await openAbout(app);

  expect(await sectionCounts.evaluate((counts) => [...counts])).toEqual([0, SECTION_TITLES.length]);
});

test('scrolls and moves focus between the contents and each section', async ({ app, page }) => {
  await app.getButton('What are MET-hours?').click();

  for (const title of SECTION_TITLES.toReversed()) {
    await app.getButton(title).press('Enter');
    await expect(getHeading(page, title)).toBeFocused();
    await expect(getHeading(page, title)).toBeInViewport({ ratio: 1 });
    expect((await getHeading(page, title).boundingBox()).y).toBeLessThan(120);
  }
  for (const button of [app.getButton('Contents'), app.getButton('Back to contents').last()]) {
    await button.click();
    await expect(getHeading(page, 'Contents')).toBeFocused();
    await expect(app.getButton('Sources')).toBeInViewport();
  }
});

test('states the worked examples, the trial, the answers and the version', async ({
  app,
  page,
}) => {
  await openAbout(app);
  await expandQuestions(page);
  const expectedTextBySection = {
    zones: [
      'Walking, 150 minutes8.75 MET-hoursBaseline',
      '20 and 27 were upper limits, not goals',
      'the app never raises it',
    ],
    methods: [
      '5.0 MET × 30 min ÷ 60 = 2.5 MET-hours',
      '70 kg × 30 min ÷ 60 + 120 kcal = 155 kcal',
      '155 kcal ÷ 70 kg ÷ 30 min × 60 = 4.4 MET',
      '155 kcal ÷ 70 kg = 2.2 MET-hours',
      '3.5 MET × 30 min ÷ 60 = 1.8 MET-hoursRounded up from 1.75',
      'between 1.5 and 18',
    ],
    counting: [
      'over 3 hours at under 1.5 MET, or over 6 hours at under 2.5 MET',
      'Watch data missing',
    ],
    trial: [
      '889 people',
      '2 to 6 months after',
      'more kinds of activity than the trial did',
      'about 28% lower risk of recurrencecounting the cancer returning, a new cancer or death',
      'about 37% lower risk of death',
      'About 19 in 100 people had them, against 12 in 100',
    ],
    heartRate: ['(170 − 60) × 0.8 + 60 = 148', '(170 − 60) × 0.9 + 60 = 159'],
    questions: ['Two of them make 3.5, not 3.6', '“just under 20.0”', 'as Monday begins'],
    privacy: ['Nothing leaves this phone unless you send it'],
    sources: [
      'No clinician has reviewed this page',
      'doi:10.1056/NEJMoa2502760',
      `version ${previewConfig.expo.version}`,
    ],
  };

  for (const [sectionId, expectedTexts] of Object.entries(expectedTextBySection)) {
    for (const text of expectedTexts) {
      await expect(page.getByTestId(`about-${sectionId}`)).toContainText(text);
    }
  }
  for (const name of [
    'Baseline below 9, Active 9 to below 20, Shield 20 to below 27, Peak Resilience 27 or more',
    'Alive and cancer-free at 5 years: 74 in 100 with advice only, 80 in 100 with exercise',
    'Alive at 8 years: 83 in 100 with advice only, 90 in 100 with exercise',
  ]) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  await expect(app.getScreen().getByRole('link')).toHaveCount(0);
});

test('opens from Settings and uses the stored profile', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.getButton('Edit profile').click();
  await app.getChip(/^(lb|pounds)/i).click();
  await app.getField('Weight').fill('165');
  await app.getField('Birth year').fill('1960');
  await app.getField('Resting heart rate').fill('');
  await app.getField('Maximum heart rate').fill('');
  await app.getChip('Sunday').click();
  await app.getButton('Save profile').click();
  await app.getButton('Confirm and save').click();
  await app.getButton(/^About/).click();

  const methods = page.getByTestId('about-methods');
  await expect(methods).toContainText('74.843 kg × 30 min ÷ 60 + 120 kcal = 157.42… kcal');
  await expect(methods).toContainText('add it back. A weight of 165 lb is 74.843 kg.');
  const heartRate = page.getByTestId('about-heartRate');
  await expect(heartRate).toContainText('of 70 is assumed. Add your own in Settings.70');
  await expect(heartRate).toContainText('220 minus your age, a rough estimate153');
  await expect(heartRate).toContainText('(153 − 70) × 0.8 + 70 = 136.4, rounded up137');
  await app.getButton('When does my week start?').click();
  await expect(page.getByTestId('about-questions')).toContainText('as Sunday begins');
});

test('opens at the safety advice from Settings, with a source for each statement', async ({
  app,
  page,
}) => {
  await app.openTab('Settings');
  await app.getButton(/^Safety advice/).click();
  const section = page.getByTestId('about-safety');

  await expect(getHeading(page, 'Safety')).toBeFocused();
  await expect(section.getByText('Chest pain or trouble breathing')).toBeInViewport();
  await expect(section.getByRole('heading', { level: 3 })).toContainText([
    'call the emergency services',
    'Call your care team now',
    'Ask before you start',
  ]);
  await expect(section.getByRole('listitem')).toHaveText(Array(11).fill(/Source: \w+/));
  await expect(section).toContainText(
    /bulge.*swollen.*fever.*exercise bike.*PICC.*anaemia.*not a medical device/,
  );
});

test('reads at grade 8 or lower and promises no outcome', async ({ app, page }) => {
  await openAbout(app);
  await expandQuestions(page);
  const paragraphs = await listParagraphs(app.getScreen());

  expect(readability.lexiconCount(paragraphs.join(' '))).toBeGreaterThan(1500);
  expect(calculateReadingGrade(paragraphs)).toBeLessThanOrEqual(8);
  for (const sectionId of [
    'zones',
    'methods',
    'counting',
    'trial',
    'heartRate',
    'questions',
    'safety',
    'privacy',
  ]) {
    const sectionParagraphs = await listParagraphs(page.getByTestId(`about-${sectionId}`));
    expect(calculateReadingGrade(sectionParagraphs), sectionId).toBeLessThanOrEqual(8);
  }
  const promisePattern =
    /\byou will\b|\byour (risk|chances?|odds)\b|prevent|protect|guarantee|\bcure/i;
  expect(paragraphs.filter((text) => promisePattern.test(text))).toEqual([]);
  expect(
    paragraphs.filter(
      (text) => /%|in 100/.test(text) && /zone|Baseline|Active|Shield|Peak/.test(text),
    ),
  ).toEqual([]);
});

test('is accessible with every answer open', { tag: '@accessibility' }, async ({ app, page }) => {
  await openAbout(app);
  await expandQuestions(page);
  await expectAccessibleScreen(app);
});

test(
  'searches the activity table and cites each value',
  { tag: '@accessibility' },
  async ({ app }) => {
    await openAbout(app);
    await app.getButton('Search the table').click();
    const rows = app
      .getScreen()
      .getByText(/MET-hours in 30 min$/)
      .filter({ visible: true });
    await expect(rows).toHaveCount(81);
    await expectAccessibleScreen(app);

    await app.getField('Search activities').fill('cane');
    await expect(rows).toHaveText(['2.7 MET · 1.4 MET-hours in 30 min']);
    await expect(
      app
        .getScreen()
        .getByText('Compendium 2024 Older Adult (converted: × 2.7 ÷ 3.5), code 1733060'),
    ).toBeVisible();
  },
);

test('takes a table row to the calculator, and its workout to the editor', async ({
  app,
  page,
}) => {
  await openAbout(app);
  await app.getField('Minutes each time').fill('45');
  for (const [name, expectedMetH] of [
    ['Walking', '2.6'],
    ['Brisk walk', '3.2'],
  ]) {
    await app.getButton('Search the table').click();
    await app.getButton(new RegExp(`^${name},? \\d`)).click();
    await expect(getHeading(page, 'Try it')).toBeFocused();
    await expect(app.getButton(`Activity: ${name}`)).toBeInViewport();
    await expect(page.getByTestId('about-workout')).toHaveText(
      `One workout earns ${expectedMetH} MET-hours.`,
    );
  }
  await app.getButton('Log this workout').click();

  await expect(app.getChip('Brisk walk')).toBeChecked();
  await expect(page.getByTestId('editor-duration')).toHaveValue('45');
  await page.getByTestId('editor-save').click();
  await app.expectHomeWeek('3.2', 'Baseline');
});
