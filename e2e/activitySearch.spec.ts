import { expect, test } from './support/EditorPage';

const FIRST_RESULTS = {
  'yoga class': 'Yoga',
  'morning walk': 'Walking',
  'cutting grass': 'Mowing',
  'line dancing': 'Folk dancing',
  'yard work': 'Gardening',
  'pelvic floor': 'Pilates',
  'walking with dog': 'Dog walk',
};

test('lists the best match of an everyday phrase first', async ({ app, editor }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await app.getButton('All activities').click();
  const firstRow = app.getButton(/ MET/).first();

  for (const [phrase, expectedLabel] of Object.entries(FIRST_RESULTS)) {
    await app.getField('Search activities').fill(phrase);
    await expect(firstRow).toHaveAccessibleName(new RegExp(`^${expectedLabel},`));
  }

  await expect(app.getField('Search activities')).toBeFocused();
  await firstRow.click();
  await expect(app.getChip('Dog walk')).toBeChecked();
});

test('lists the best matches while typing, and all of them on request', async ({ app, editor }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await app.getButton('All activities').click();
  const field = app.getField('Search activities');
  const rows = app.getButton(/ MET/);

  await field.fill('s');
  await expect(rows).toHaveText([/Stairs/, /Swimming/, /Strength/, /Spin class/, /Stretching/]);
  await expect(app.getScreen()).toContainText('Best 5 of 21 results');

  await app.getButton('Show all results').click();
  await expect(rows).toHaveCount(21);
  await expect(rows.nth(5)).toBeFocused();
  await expect(app.getButton('Show all results')).toHaveCount(0);

  await field.fill('llama walking');
  await expect(rows).toHaveCount(6);
  await expect(rows.last()).toHaveAccessibleName(/^Other,/);
});

test('scrolls to the last activity while the search field has the focus', async ({
  app,
  editor,
  page,
}) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await app.getButton('All activities').click();
  await app.getField('Search activities').click();
  await expect(app.getButton(/^Other,/)).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(app.getButton(/^Other,/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await expect(app.getField('Search activities')).toBeFocused();
});
