import { expect, type Page } from '@playwright/test';

import { installTapPacing } from './tapPacing';
import type { DevControls } from '../../dev/devControls';
import type { ScenarioName } from '../../dev/scenarios/scenarios';

/** A Thursday evening. With a Monday start, its week is 4 to 10 January. */
export const DEFAULT_TIME = '2027-01-07T18:40:00Z';

/** Page object for the preview: its controls, and the locators that every suite uses. */
export class AppPage {
  /** Forwards each call to `window.devControls`. */
  readonly controls: DevControls;

  constructor(readonly page: Page) {
    installTapPacing(page);
    this.controls = new Proxy({} as DevControls, {
      get:
        (_, method) =>
        (...args) =>
          page.evaluate(([name, values]) => window.devControls[name](...values), [method, args]),
    });
  }

  /** Opens the preview at `time` with `scenario` loaded, or as a fresh install for null. */
  async launchApp(scenario: ScenarioName | null = 'empty', time = DEFAULT_TIME) {
    await this.page.goto('/');
    await this.waitForScreen();
    await this.controls.setCurrentTime(time);
    if (scenario === null) return;
    await this.controls.loadScenario(scenario);
    await expect(this.page.getByTestId('home-total')).toBeVisible();
  }

  /** Equivalent to killing the app and launching it again. */
  async restartApp() {
    await this.page.reload();
    await this.waitForScreen();
  }

  async waitForScreen() {
    await expect(this.getScreen()).toBeVisible();
  }

  /** The visible screen. Inactive screens stay in the DOM, so scope text locators to this one. */
  getScreen() {
    return this.page.getByRole('main');
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getChip(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getField(name: string | RegExp) {
    return this.page.getByRole('textbox', { name });
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async expectHomeWeek(total: string, zone: string) {
    await expect(this.page.getByTestId('home-total')).toBeVisible();
    await expect(this.page.getByTestId('home-total')).toHaveText(total);
    await expect(this.page.getByTestId('home-zone')).toHaveText(zone);
  }
}
