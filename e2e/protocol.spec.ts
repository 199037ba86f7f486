import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { createSampleRecord } from '../dev/scenarios/sampleData';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.controls.updateSettings({ protocolOn: true, notify: false });
  await app.openTab('Protocol');
});

test(
  "displays this week's sessions and zone minutes against the targets",
  { tag: '@accessibility' },
  async ({ app }) => {
    const screen = app.getScreen();
    await expect(screen).toContainText(/sessions0 of 2.*zones 4 and 5no HR dataTarget 20/);
    await expect(screen).toContainText('Zone 4From 148 beats a minuteno HR data');
    await expect(screen).toContainText('was not part of the trial, and it measures no fat');
    await expect(screen).toContainText('Zone minutes need a watch');

    await app.controls.addHealthRecords([
      createSampleRecord({ endTime: '2027-01-03T10:00:00Z', durationMin: 30, bpm: 165 }),
      createSampleRecord({ endTime: '2027-01-05T10:00:00Z', durationMin: 15, bpm: 155 }),
      createSampleRecord({ endTime: '2027-01-06T10:00:00Z', durationMin: 3, bpm: 159 }),
    ]);
    await app.controls.addWorkouts([
      { start: '2027-01-07T09:00:00+00:00', activityType: 'running' },
    ]);

    await expect(screen).toContainText(/sessions2 of 2.*Target reached.*zones 4 and 518 of 20/);
    await expect(screen.getByText('Target reached')).toHaveCount(1);
    await expect(screen).toContainText('Zone 4From 148 beats a minute15 min');
    await expect(screen).toContainText('Zone 5From 159 beats a minute3 min');
    await expectAccessibleScreen(app);

    await app.openTab('History');
    await app.getButton(/^28 Dec – 3 Jan/).click();
    await expect(screen).toContainText(/sessions 1.*zone 4 0 min.*zone 5 30 min/);
    await expectAccessibleScreen(app);
  },
);

test('stores targets set with the buttons, the keyboard and the slider', async ({ app, page }) => {
  const sessionSlider = page.getByRole('slider', { name: 'Weekly target in sessions' });
  const minuteSlider = page.getByRole('slider', { name: 'Weekly target in minutes' });

  await app.getButton('Fewer sessions').press('Enter');
  await page.keyboard.press('Enter');
  await expect(sessionSlider).toHaveAttribute('aria-valuetext', '1 session');
  await app.getButton('More sessions').click({ clickCount: 3 });
  await minuteSlider.dragTo(app.getButton('More minutes'));
  await app.getButton('More minutes').click();
  await expect(minuteSlider).toHaveAttribute('aria-valuetext', '120 minutes');
  await app.getButton('Fewer minutes').click();
  await expect(app.getScreen()).toContainText(/0 of 4.*Target 115/);

  await app.restartApp();
  await app.openTab('Protocol');
  await expect(sessionSlider).toHaveAttribute('aria-valuetext', '4 sessions');
  await expect(minuteSlider).toHaveAttribute('aria-valuetext', '115 minutes');
});
