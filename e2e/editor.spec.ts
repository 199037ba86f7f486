import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/EditorPage';

const WEEK_OF_18_5 = [
  { start: '2027-01-04T09:00:00+00:00', activityType: 'swimming', durationMin: 80 },
  { start: '2027-01-05T17:05:00+00:00', activityType: 'cycling', durationMin: 75 },
  { start: '2027-01-06T09:00:00+00:00', activityType: 'walking', durationMin: 30 },
];

test.describe('fast entry', () => {
  test('logs in 2, 4 and 5 taps from Home, with no keyboard', async ({ app, editor, page }) => {
    await app.launchApp();
    async function countEvents(chipNames: string[]) {
      const counts = await page.evaluateHandle(() => {
        const totals = { tapCount: 0, inputFocusCount: 0 };
        addEventListener('pointerdown', () => totals.tapCount++, true);
        addEventListener(
          'focusin',
          ({ target }) => target instanceof HTMLInputElement && totals.inputFocusCount++,
        );
        return totals;
      });
      await editor.openNewWorkout();
      for (const name of chipNames) {
        await expect(app.getChip(name)).toBeInViewport({ ratio: 1 });
        await app.getChip(name).click();
      }
      await editor.saveWorkout();
      return counts.jsonValue();
    }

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

  test('finds an activity by an everyday word, and offers Other', async ({ app, editor }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await editor.duration.fill('40');
    await app.getButton('All activities').click();
    await app.getField('Search activities').fill('Píng pong');
    await expect(app.getButton(/ MET/)).toHaveText([/Table tennis/]);
    await app.getField('Search activities').fill('');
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
  });
});

test.describe('start', () => {
  test('puts a walk logged at 00:10 on Monday into the previous week', async ({ app, editor }) => {
    await app.launchApp('empty', '2027-01-04T00:10:00Z');
    await editor.openNewWorkout();
    await expect(app.getChip('Yesterday')).toBeChecked();
    await app.getChip('Yesterday').click();
    await expect(editor.startButton).toContainText('23:40');
    await expect(app.getScreen()).toContainText('This counts towards the week of 28 Dec – 3 Jan.');

    await editor.saveWorkout();

    await expect(editor.snackbar).toHaveText(
      'Saved 1.8 MET-hours. The week of 28 Dec – 3 Jan is now 1.8.',
    );
    await app.expectHomeWeek('0.0', 'Baseline');
  });

  test('refuses a future start and keeps a picked time', async ({ app, editor, page }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await editor.pickStart('2027-01-07T19:00');
    await editor.saveButton.click();
    await expect(page.getByRole('alert')).toContainText('The start cannot be in the future.');
    await expect(editor.startButton).toBeFocused();

    await editor.pickStart('2027-01-05T10:15');
    await app.getChip('60 minutes').click();
    await expect(editor.startButton).toContainText('Tue 5 Jan, 10:15');
    await expect(app.getChip('Today')).not.toBeChecked();
    await editor.saveWorkout();
    await expect(editor.rows).toHaveText([/Tue 10:15 · 60/]);
  });

  test('keeps the offset of an edited workout and replaces its value', async ({ app, editor }) => {
    await app.launchApp();
    // This instant is a Sunday of the previous week in the device's time zone.
    await app.controls.addWorkouts([
      { start: '2027-01-04T06:00:00+09:00' },
      { start: '2027-01-03T21:00:00+00:00', activityType: 'yoga' },
    ]);
    await editor.openStoredWorkout();
    await expect(editor.result).toContainText('This week stays at 1.8 in Baseline');
    await editor.startButton.click();
    await app.getButton('Done').click();
    await app.getChip('60 minutes').click();
    await expect(editor.result).toContainText('This week goes from 1.8 to 3.5 in Baseline');
    await editor.saveWorkout();

    await expect(app.getScreen()).toContainText(/Mon 4 Jan at 0?6:00/);
    await expect(app.getScreen()).toContainText('This overlaps with Yoga at 21:00.');
  });

  test('adds to a past week and returns to its total', async ({ app, editor, page }) => {
    await app.launchApp();
    await app.controls.addWorkouts([{ start: '2026-12-29T09:00:00+00:00' }]);
    await app.openTab('History');
    await app.getButton(/^28 Dec/).click();
    await editor.openNewWorkout();
    await expect(editor.startButton).toContainText('Sun 3 Jan, 11:30');
    await editor.saveWorkout();
    await expect(page.getByTestId('week-total')).toHaveText('3.5');
  });
});

test.describe('more details', () => {
  test('explains energy that replaces the table, is unlikely or is clamped', async ({
    app,
    editor,
  }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await editor.detailsToggle.click();
    await app.getField('Calories').fill('140');
    await expect(app.getScreen()).toContainText('give 4.0 MET, which replaces the table’s 3.5');
    await expect(editor.result).toContainText('From calories and weight');
    await expect(app.getChip('Total calories')).toBeChecked();
    await app.getChip('Active calories').click();
    await expect(editor.result).toContainText('5.0 MET × 30 min');

    await app.getField('Calories').fill('280');
    await expect(app.getScreen()).toContainText('give 9.0 MET, which is unusually high');
    await app.getField('Calories').fill('1,200 kcal');
    await expect(app.getScreen()).toContainText('the upper limit of 18 is used');
    await expectAccessibleScreen(app);

    await app.getButton('Why this number?').click();
    await expect(app.getScreen()).toContainText('= 1235 kcal');
    await app.getButton('Back').click();
    await expect(app.getField('Calories')).toHaveValue('1,200 kcal');

    await app.getButton('Use the table’s 3.5 MET').click();
    await expect(editor.result).toContainText('3.5 MET × 30 min ÷ 60From your own MET');
    await app.getField('Your own MET').fill('');
    await editor.saveWorkout();
    await app.expectHomeWeek('9.0', 'Active');

    await editor.openNewWorkout();
    await expect(editor.result).toContainText('3.5 MET × 30 min ÷ 60From the activity table');
  });

  test('reports an overlap and still saves', async ({ app, editor }) => {
    await app.launchApp();
    await app.controls.addWorkouts([{ start: '2027-01-07T10:00:00+00:00' }]);
    await editor.openNewWorkout();
    await editor.pickStart('2027-01-07T10:10');
    await expect(app.getScreen()).toContainText(
      'This overlaps with Walking at 10:00. Both workouts count.',
    );
    await editor.saveWorkout();
    await app.expectHomeWeek('3.5', 'Baseline');
  });
});

test.describe('validation', () => {
  test('explains 1.30 without saving, and saves 1:15 as 4.4', async ({ app, editor, page }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await editor.duration.fill('1.30');
    await expect(editor.result).toHaveText('Check the minutes to see your result.');
    await expect(page.getByRole('alert')).toHaveCount(0);
    await editor.saveButton.click();
    await expect(page.getByRole('alert')).toContainText('That could mean hours or minutes.');
    await expect(editor.duration).toBeFocused();

    await editor.duration.fill('1:15');
    await editor.saveWorkout();
    await app.expectHomeWeek('4.4', 'Baseline');
    await expect(editor.rows).toHaveCount(1);
  });

  test('shows errors on blur, and Save opens the first invalid field', async ({
    app,
    editor,
    page,
  }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await editor.detailsToggle.click();
    await app.getField('Calories').fill('5001');
    await app.getField('Your own MET').fill('19');
    await app.getField('Average heart rate').fill('150');
    await app.getField('Peak heart rate').fill('140');
    await expect(page.getByRole('alert')).toHaveText([
      'Enter calories between 0 and 5000 kcal.',
      'Average heart rate cannot be higher than peak heart rate.',
      'Enter a MET between 1.5 and 18.',
    ]);

    await app.getField('Calories').fill('');
    await editor.detailsToggle.click();
    await editor.saveButton.click();
    await expect(app.getField('Average heart rate')).toBeFocused();
    await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
  });
});

test.describe('saving', () => {
  test('marks a new zone, vibrates, and offers Undo after 10 seconds', async ({
    app,
    editor,
    page,
  }) => {
    await page.clock.install();
    await app.launchApp();
    await app.controls.addWorkouts(WEEK_OF_18_5);
    const vibrations = await page.evaluateHandle(() => {
      const patterns = [];
      navigator.vibrate = (pattern) => patterns.push(pattern) > 0;
      return patterns;
    });
    await editor.openNewWorkout();
    await expect(editor.result).toContainText('1.8 MET-hours');
    await expect(editor.result).toContainText('from 18.5, Active, to 20.3, Shield');
    await editor.saveWorkout();

    await app.expectHomeWeek('20.3', 'Shield');
    await expect(editor.snackbar).toHaveText('Saved 1.8 MET-hours. You have reached Shield.');
    expect(await vibrations.jsonValue()).toHaveLength(1);
    await page.clock.fastForward(10_000);
    await app.getButton('Undo').click();
    await app.expectHomeWeek('18.5', 'Active');
  });

  test('keeps the values after a failed write, and a retry saves once', async ({
    app,
    editor,
    page,
  }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await editor.duration.fill('1h');
    await app.controls.failNextWrite();
    await editor.saveButton.click();
    await expect(page.getByRole('alert')).toContainText('could not be saved');
    await expect(editor.duration).toHaveValue('1h');

    await editor.saveWorkout();
    await app.expectHomeWeek('3.5', 'Baseline');
  });

  test('makes one workout and leaves no draft after a double tap', async ({ app, editor }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await app.getChip('60 minutes').click();
    await editor.saveButton.dblclick();
    await expect(editor.saveButton).toBeHidden();
    await editor.killApp();

    await app.expectHomeWeek('3.5', 'Baseline');
    await editor.openNewWorkout();
    await expect(app.getScreen()).not.toContainText('unsaved');
  });

  test('asks before closing, but only with changes', async ({ app, editor }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await app.getChip('45 minutes').click();
    await app.getButton('Close').click();
    await expect(app.getButton('Keep editing')).toBeVisible();
    await expectAccessibleScreen(app);
    await app.getButton('Keep editing').click();
    await expect(editor.duration).toHaveValue('45');

    await app.getButton('Close').click();
    await app.getButton('Discard changes').click();
    await editor.openNewWorkout();
    await expect(editor.duration).toHaveValue('30');
    await app.getChip('Yesterday').click();
    await app.getChip('Today').click();
    await app.getButton('Close').click();
    await app.expectHomeWeek('0.0', 'Baseline');
  });
});

test.describe('draft', () => {
  test.beforeEach(async ({ app, editor }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await app.getChip('Cycling').click();
    await editor.duration.fill('1:15');
    await editor.killApp();
  });

  test('restores a draft from today and offers to start again', async ({ app, editor }) => {
    await editor.openNewWorkout();
    await expect(app.getScreen()).toContainText(
      'Your unsaved workout is restored: Cycling · Today',
    );
    await expect(editor.duration).toHaveValue('1:15');

    await app.getButton('Start again').click();
    await expect(editor.result).toContainText('3.5 MET × 30 min');
    await app.getButton('Close').click();
    await editor.openNewWorkout();
    await expect(app.getScreen()).not.toContainText('unsaved');
  });

  test('only offers an older draft, which keeps its day', async ({ app, editor }) => {
    await app.controls.setCurrentTime('2027-01-09T15:00:00Z');
    await editor.openNewWorkout();
    await expect(app.getScreen()).toContainText(
      'You also have an unsaved workout: Cycling · Thu 7 Jan',
    );
    await editor.saveWorkout();

    await editor.openNewWorkout();
    await app.getChip('Yoga').click();
    await app.getButton('Restore it').click();
    await app.getButton('Discard changes').click();
    await editor.saveWorkout();
    await expect(editor.rows).toHaveText([/WalkingToday 14:30 · 30/, /CyclingThu 10:45 · 75/]);
    await editor.openNewWorkout();
    await expect(app.getScreen()).not.toContainText('unsaved');
  });

  test('keeps both the prefill and the draft', async ({ app, editor }) => {
    await app.controls.addWorkouts([{ start: '2027-01-05T09:00:00+00:00', activityType: 'yoga' }]);
    await editor.rows.click();
    await app.getButton('Log again').click();
    await app.getChip('60 minutes').click();
    await editor.saveWorkout();
    await app.expectHomeWeek('3.8', 'Baseline');

    await editor.openNewWorkout();
    await expect(editor.result).toContainText('7.0 MET × 75 min');
  });
});

test.describe('access', () => {
  test('logs a workout by keyboard alone', async ({ app, editor, page }) => {
    async function focusByTab(locator) {
      await expect(locator).toBeVisible();
      for (let pressCount = 0; pressCount < 40; pressCount++) {
        if (await locator.evaluate((element) => element === document.activeElement)) break;
        await page.keyboard.press('Tab');
      }
      await expect(locator).toBeFocused();
    }
    async function pressByKeyboard(locator) {
      await focusByTab(locator);
      await page.keyboard.press('Enter');
    }

    await app.launchApp();
    await pressByKeyboard(page.getByTestId('home-add'));
    await pressByKeyboard(app.getButton('All activities'));
    await focusByTab(app.getField('Search activities'));
    await page.keyboard.type('hiit');
    await pressByKeyboard(app.getButton(/^Interval training/));
    await pressByKeyboard(app.getChip('60 minutes'));
    await pressByKeyboard(editor.saveButton);
    await app.expectHomeWeek('7.0', 'Baseline');
    await pressByKeyboard(editor.rows);
    await pressByKeyboard(app.getButton('Delete workout'));
    await app.expectHomeWeek('0.0', 'Baseline');
  });

  test('keeps the focused field and Save above a keyboard at 200% text', async ({
    app,
    editor,
    page,
  }) => {
    await app.launchApp();
    await app.controls.setFontScale(2);
    await editor.openNewWorkout();
    await editor.detailsToggle.click();

    for (const field of [app.getField('Your own MET'), editor.duration]) {
      await page.setViewportSize({ width: 320, height: 568 });
      await field.click();
      // The height that remains of 568 pt between the status bar and an iOS keyboard.
      await page.setViewportSize({ width: 320, height: 290 });
      await field.fill('6');
      await expect(app.getButton('Close')).not.toBeInViewport();
      await expect(field).toBeInViewport({ ratio: 1 });
      await expect(editor.saveButton).toBeInViewport({ ratio: 1 });
    }
    await expect(page.getByText('0.6 MET-hours').last()).toBeInViewport({ ratio: 1 });
  });
});
