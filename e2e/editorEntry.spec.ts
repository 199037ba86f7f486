import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/EditorPage';
import { WEEK_OF_18_5 } from './support/sampleWorkouts';

/** Logs a workout from Home through `targets`, none of which may need scrolling. */
async function countInputEvents(editor, targets) {
  const counts = await editor.app.page.evaluateHandle(() => {
    const totals = { tapCount: 0, inputFocusCount: 0 };
    addEventListener('pointerdown', () => totals.tapCount++, true);
    addEventListener(
      'focusin',
      ({ target }) => target instanceof HTMLInputElement && totals.inputFocusCount++,
    );
    return totals;
  });
  await editor.openNewWorkout();
  for (const target of targets) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.click();
  }
  await editor.saveWorkout();
  return counts.jsonValue();
}

test('logs five days in 8 taps from Home, with no keyboard and one Undo', async ({
  app,
  editor,
}) => {
  await app.launchApp('empty', '2027-01-09T18:40:00Z');
  const days = [4, 5, 6, 7, 8].map((day) => editor.getDay(`2027-01-0${day}`));
  expect(await countInputEvents(editor, [editor.otherDays, ...days])).toEqual({
    tapCount: 8,
    inputFocusCount: 0,
  });
  await app.expectHomeWeek('8.8', 'Baseline');
  await expect(editor.snackbar).toHaveText('Saved Walking on 5 days. This week is now 8.8.');
  await app.getButton('Undo').click();
  await app.expectHomeWeek('0.0', 'Baseline');
});

test('logs in 2, 4 and 5 taps from Home, with no keyboard', async ({ app, editor }) => {
  await app.launchApp();
  const countEvents = (chipNames) =>
    countInputEvents(
      editor,
      chipNames.map((name) => app.getChip(name)),
    );

  expect(await countEvents([])).toEqual({ tapCount: 2, inputFocusCount: 0 });
  expect(await countEvents(['Cycling', '45 minutes'])).toEqual({
    tapCount: 4,
    inputFocusCount: 0,
  });
  expect(await countEvents(['Yoga', '20 minutes', 'Yesterday'])).toEqual({
    tapCount: 5,
    inputFocusCount: 0,
  });
  expect(await countEvents([])).toEqual({ tapCount: 2, inputFocusCount: 0 });

  await expect(editor.rows).toHaveText([
    /WalkingToday 18:10 · 30/,
    /CyclingToday 17:25 · 45/,
    /YogaToday 17:05 · 20/,
    /YogaWed 11:40 · 20/,
  ]);
  await expect(app.getScreen()).not.toContainText('Overlap');
  await app.expectHomeWeek('8.7', 'Baseline');
});

test('brings the last duration of a chip until the user sets one', async ({ app, editor }) => {
  await app.launchApp();
  await app.controls.addWorkouts(WEEK_OF_18_5);
  await editor.openNewWorkout();

  await app.getChip('Swimming').click();
  await expect(editor.duration).toHaveValue('80');
  await app.getButton('5 minutes more').click();
  await app.getChip('Cycling').click();
  await expect(editor.duration).toHaveValue('85');
  await app.getButton('5 minutes less').click();
  await expect(editor.result).toContainText('7.0 MET × 80 min ÷ 60');
});

test(
  'finds an activity by an everyday word, and offers Other',
  { tag: '@accessibility' },
  async ({ app, editor }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await editor.duration.fill('40');
    await app.getButton('All activities').click();
    await app.getField('Search activities').fill('Píng pong');
    await expect(app.getButton(/ MET/)).toHaveText([/Table tennis/]);
    await app.getField('Search activities').fill('');
    await app.getField('Search activities').blur();
    await expect(app.getButton(/^Snowshoeing/)).toBeVisible();
    await expectAccessibleScreen(app);
    await app.getButton('Table tennis, 4.0 MET').click();
    await expect(app.getChip('Table tennis')).toBeChecked();

    // The same choice applies a second time.
    for (const chipName of ['Walking', 'Yoga']) {
      await app.getChip(chipName).click();
      await app.getButton('All activities').click();
      await app.getField('Search activities').fill('quidditch');
      await app.getButton(/ MET/).click();
      await expect(app.getChip('Other')).toBeChecked();
    }
    await expect(editor.result).toContainText('4.0 MET × 40 min ÷ 60');
  },
);
