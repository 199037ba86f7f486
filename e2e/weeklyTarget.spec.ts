import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';

test(
  'sets a target from the proposed starting level, and removes it',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp('empty', '2026-11-30T08:00:00Z');
    await app.controls.setCurrentTime('2027-01-07T18:40:00Z');
    // The first four weeks have 252 minutes of walking: a mean of 3.675 MET-hours.
    await app.controls.addWorkouts(
      Object.entries({
        '2026-11-30': 40,
        '2026-12-07': 60,
        '2026-12-14': 72,
        '2026-12-21': 80,
        '2026-12-28': 200,
        '2027-01-04': 60,
      }).map(([date, durationMin]) => ({ start: `${date}T09:00:00+00:00`, durationMin })),
    );
    const screen = app.getScreen();

    await app.getButton('Set a weekly target').click();
    await expect(screen).toContainText('Your first 4 full weeks averaged 3.7 MET-hours.');
    await expect(screen).toContainText('For you, 10 more would be 13.7');
    await expectAccessibleScreen(app);
    await app.getButton('Use 3.7 as my starting level').click();
    await expect(page.getByTestId('starting-level')).toHaveText('3.7 MET-hours a week');
    await app.getButton('1 MET-hour more').click({ clickCount: 3 });
    await expect(page.getByTestId('target-value')).toHaveText('7');
    await expect(screen).toContainText('120 minutes of walking a week');
    await app.getButton('Save target').click();

    await expect(page.getByTestId('home-target')).toHaveText(
      'Your target is 3.5 MET-hours away, or 60 minutes of walking',
    );
    await expect(page.getByTestId('gauge-target')).toBeVisible();
    await expect(page.getByTestId('home-hint')).toContainText('makes 5.3');
    await expect(screen).not.toContainText('Active is');
    await app.controls.addWorkouts([{ start: '2027-01-05T09:00:00+00:00', durationMin: 59.5 }]);
    await expect(page.getByRole('img', { name: 'Weekly gauge: just under 7.0' })).toBeVisible();
    await expectAccessibleScreen(app);
    await app.controls.addWorkouts([{ start: '2027-01-06T09:00:00+00:00', durationMin: 1 }]);
    await expect(page.getByTestId('home-target')).toHaveText('Target reached');

    await app.openTab('Settings');
    await app.getButton(/^Weekly target ?7 MET-hours/).click();
    await app.getButton('Remove target').click();
    await expect(app.getButton(/^Weekly target ?Not set/)).toBeVisible();
    await app.getButton('Undo').click();
    await expect(app.getButton(/^Weekly target ?7 MET-hours/)).toBeVisible();
  },
);

test(
  'takes an estimate of the starting level without setting a target',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp();
    await app.getButton('Set a weekly target').click();
    await app.getButton('Enter my own estimate').click();
    const field = app.getField('Minutes of walking a week');

    await field.fill('1.30');
    await field.press('Enter');
    await expect(page.getByRole('dialog')).toContainText('Enter whole minutes');
    await expectAccessibleScreen(app);
    await field.fill('360');
    await app.getButton('Save starting level').click();

    await expect(page.getByTestId('starting-level')).toHaveText('21.0 MET-hours a week');
    await expect(app.getScreen()).toContainText('10 more would stop at 27');
    await app.getButton('Remove level').click();
    await expect(app.getScreen().getByRole('status')).toHaveText('Starting level removed.');
    await app.getButton('Undo').click();
    await expect(page.getByTestId('starting-level')).toHaveText('21.0 MET-hours a week');
    await app.getButton('Back').click();
    await expect(app.getButton('Set a weekly target')).toBeVisible();
  },
);

test(
  'suggests no walking in a break, and a lower target after it',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp();
    await app.controls.setWeeklyTarget(14);
    const screen = app.getScreen();

    await app.getButton('Mark a break').click();
    await app.getChip('In hospital').click();
    await expectAccessibleScreen(app);
    await app.getButton('Save').click();
    await expect(page.getByTestId('home-break')).toContainText('In hospital');
    await expect(screen).not.toContainText(/walk/i);

    await app.controls.addWorkouts([{ start: '2027-01-04T09:00:00+00:00' }]);
    await app.controls.setCurrentTime('2027-01-11T08:00:00Z');
    await expect(screen).toContainText('Check with your care team');
    await app.getButton('Lower your target').click();
    await app.getButton('1 MET-hour less').click({ clickCount: 7 });
    await app.getButton('Save target').click();
    await expect(page.getByTestId('home-target')).toBeVisible();
    await expect(page.getByTestId('home-target')).toHaveText(
      'Your target is 7.0 MET-hours away, or 120 minutes of walking',
    );
    await expect(app.getButton('Lower your target')).toBeHidden();

    await app.openTab('History');
    await app.getButton(/^4 – 10 Jan/).click();
    await expect(screen).toContainText('Weekly target: 14 MET-hours');
    await app.getButton('Change the break').click();
    await app.getChip('No break').click();
    await app.getButton('Save').click();
    await expect(app.getButton('Mark a break')).toBeVisible();
    await expect(page.getByTestId('week-break')).toBeHidden();
  },
);
