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
