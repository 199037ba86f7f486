import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';
import { EditorPage } from './EditorPage';
import { advanceToStep } from './onboarding';
import { shareReport } from './reportPdf';
import { createSampleRecord } from '../../dev/scenarios/sampleData';

type InspectScreen = (screenName: string) => Promise<unknown>;

async function openScreen(app: AppPage, buttonName: string | RegExp, title: string) {
  await app.getButton(buttonName).first().click();
  await expect(app.page.getByRole('heading', { level: 1, name: title })).toBeVisible();
}

async function visitOnboarding(app: AppPage, inspectScreen: InspectScreen) {
  await inspectScreen('onboarding-trial');
  await advanceToStep(app, 2);
  await app.getButton('Play a sample week').click();
  await expect(app.page.getByTestId('sample-total')).toHaveText('21.3');
  await inspectScreen('onboarding-sample');
  await advanceToStep(app, 3);
  await inspectScreen('onboarding-data-safety');
  await advanceToStep(app, 4);
  await app.getScreen().getByRole('checkbox').check();
  await inspectScreen('onboarding-disclaimer');
  await advanceToStep(app, 5);
  await app.getField('Weight').fill('70');
  await app.getField('Birth year').fill('1960');
  await inspectScreen('onboarding-profile');
  await advanceToStep(app, 6);
  await inspectScreen('onboarding-health');
  await openScreen(app, 'Skip for now', 'This week');
  await inspectScreen('home-empty');
}

async function visitEditor(app: AppPage, inspectScreen: InspectScreen) {
  const editor = new EditorPage(app);
  await editor.openNewWorkout();
  await inspectScreen('editor');
  await app.page.getByTestId('editor-other-days').click();
  for (const date of ['2027-01-03', '2027-01-05'])
    await app.page.getByTestId(`editor-day-${date}`).click();
  await inspectScreen('editor-other-days');
  await app.getChip('Today').click();
  await openScreen(app, 'All activities', 'activit');
  await inspectScreen('activity-picker');
  await app.getButton('Cycling, 7.0 MET').click();
  await editor.detailsToggle.click();
  await app.getField('Calories').fill('245');
  await inspectScreen('editor-details');
  await openScreen(app, 'Why this number?', 'Why');
  await inspectScreen('calculation');
  await app.getButton('Back').click();
  await editor.saveWorkout();
  await inspectScreen('home-saved');

  await app.controls.addHealthRecords([
    createSampleRecord({
      endTime: '2027-01-07T09:30:00Z',
      activityType: 'jogging',
      durationMin: 15,
      bpm: 155,
      totalEnergyBurned: 110,
      energyKind: 'active',
    }),
  ]);
  await app.getButton(/^Jogging: /).click();
  await expect(app.getButton('Log again')).toBeVisible();
  await inspectScreen('workout-detail');
  await app.getButton('Back').click();
}

async function visitHomeLinks(app: AppPage, inspectScreen: InspectScreen) {
  await app.controls.updateSettings({ notify: false });
  await app.controls.addHealthRecords([
    createSampleRecord({
      endTime: '2027-01-06T06:00:00Z',
      activityType: 'running',
      durationMin: 414,
    }),
  ]);
  await openScreen(app, /^1 workout to check/, 'Workouts to check');
  await inspectScreen('questions');
  await openScreen(app, 'Back', 'This week');
  await openScreen(app, 'Set a weekly target', 'Weekly target');
  await inspectScreen('target');
  await openScreen(app, 'Back', 'This week');
  await app.controls.setWeeklyTarget(20);
  await app.getButton('Mark a break').click();
  await inspectScreen('break');
  await app.getButton('Cancel').click();
  await inspectScreen('home-target');
}

async function visitHistoryAndReports(app: AppPage, inspectScreen: InspectScreen) {
  await app.openTab('History');
  await expect(app.getButton(/^21 – 27 Dec/)).toBeVisible();
  await inspectScreen('history');
  await app.getButton(/^21 – 27 Dec/).click();
  await expect(app.page.getByTestId('week-total')).toBeVisible();
  await inspectScreen('week');
  await app.getButton('Back').click();
  await app.openTab('Reports');
  await shareReport(app);
  await inspectScreen('reports');
}

async function visitSettings(app: AppPage, inspectScreen: InspectScreen) {
  await app.openTab('Settings');
  await app.page.getByRole('switch', { name: 'protocol' }).click();
  await app.openTab('Protocol');
  await inspectScreen('protocol');
  await app.openTab('Settings');
  await inspectScreen('settings');
  await openScreen(app, 'Edit profile', 'profile');
  await inspectScreen('profile');
  await app.getButton('Back').click();
  await openScreen(app, /^About/, 'About');
  await expect(app.page.getByTestId('about-sources')).toBeVisible();
  await inspectScreen('about');
  await openScreen(app, 'Search the table', 'activit');
  await inspectScreen('activity-table');
  await openScreen(app, 'Back', 'About');
  await openScreen(app, 'Back', 'Settings');
  for (const [screenName, title] of [
    ['save-backup', 'Save a backup'],
    ['restore-backup', 'Restore a backup'],
    ['technical-details', 'Technical details'],
  ]) {
    await openScreen(app, new RegExp(`^${title}`), title);
    await inspectScreen(screenName);
    await openScreen(app, 'Back', 'Settings');
  }
  await app.getButton('Delete all data').click();
  await inspectScreen('delete-all');
}

/** Starts at a fresh install and calls `inspectScreen` on every screen of the app. */
export async function visitEveryScreen(app: AppPage, inspectScreen: InspectScreen) {
  await visitOnboarding(app, inspectScreen);
  await app.controls.loadScenario('four-weeks');
  await app.expectHomeWeek('12.2', 'Active');
  await inspectScreen('home');
  await visitEditor(app, inspectScreen);
  await visitHomeLinks(app, inspectScreen);
  await visitHistoryAndReports(app, inspectScreen);
  await visitSettings(app, inspectScreen);
}
