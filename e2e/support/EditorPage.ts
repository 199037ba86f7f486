import type { Locator } from '@playwright/test';

import type { AppPage } from './AppPage';
import { test as appTest, expect } from './fixtures';

/** Page object for the workout editor and Workout Detail. */
export class EditorPage {
  readonly duration: Locator;
  readonly saveButton: Locator;
  readonly startButton: Locator;
  readonly otherDays: Locator;
  readonly detailsToggle: Locator;
  readonly result: Locator;
  readonly snackbar: Locator;
  /** The workout rows of Home or of a week, newest first. */
  readonly rows: Locator;

  constructor(readonly app: AppPage) {
    this.duration = app.page.getByTestId('editor-duration');
    this.saveButton = app.page.getByTestId('editor-save');
    this.startButton = app.getButton(/Change date and time$/);
    this.otherDays = app.page.getByTestId('editor-other-days');
    this.detailsToggle = app.getButton(/^More details/);
    this.result = app.page.getByRole('group', { name: 'Result' });
    this.snackbar = app.getScreen().getByRole('status');
    this.rows = app.getButton(/MET-hours, (By hand|Watch)/);
  }

  getDay(date: string) {
    return this.app.page.getByTestId(`editor-day-${date}`);
  }

  async openNewWorkout() {
    await this.app.getButton('Add workout').click();
    await expect(this.saveButton).toBeVisible();
  }

  async openStoredWorkout(rowIndex = 0) {
    await this.rows.nth(rowIndex).click();
    await this.app.getButton('Edit').click();
    await expect(this.saveButton).toBeVisible();
  }

  async saveWorkout() {
    await this.saveButton.click();
    await expect(this.saveButton).toBeHidden();
  }

  /** `localTime` has the form "2027-01-04T18:10". */
  async pickStart(localTime: string) {
    await this.startButton.click();
    await this.app.page.getByLabel('Date and time', { exact: true }).fill(localTime);
    await this.app.getButton('Done').click();
  }

  /** Restarts the app after an empty write, which waits for the draft writes queued before it. */
  async killApp() {
    await this.app.controls.addWorkouts([]);
    await this.app.restartApp();
  }
}

export const test = appTest.extend<{ editor: EditorPage }>({
  editor: ({ app }, runTest) => runTest(new EditorPage(app)),
});

export { expect };
