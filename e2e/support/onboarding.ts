import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

export async function expectStep(app: AppPage, stepNumber: number) {
  await expect(app.page.getByRole('img', { name: `Step ${stepNumber} of 6` })).toBeVisible();
}

export async function advanceToStep(app: AppPage, stepNumber: number) {
  await app.getButton('Next').click();
  await expectStep(app, stepNumber);
}

/** Starts on the first step and accepts the disclaimer. */
export async function openProfileStep(app: AppPage) {
  for (const stepNumber of [2, 3, 4]) await advanceToStep(app, stepNumber);
  await app.getScreen().getByRole('checkbox').check();
  await advanceToStep(app, 5);
}

/** Starts on the first step. "Connect" or "Skip for now" then leads to Home. */
export async function openHealthAccessStep(app: AppPage, weight = '70') {
  await openProfileStep(app);
  await app.getField('Weight').fill(weight);
  await app.getField('Birth year').fill('1960');
  await advanceToStep(app, 6);
}
