import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import type { AppPage } from './AppPage';

const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Runs in the page. Lists targets under 48 pt, text under 14 pt, and clipped or broken words. */
function findLayoutFaults() {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const faults: string[] = [];
  for (const target of root.querySelectorAll(
    'button, input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]',
  )) {
    const { width, height, left, right } = target.getBoundingClientRect();
    const name = target.ariaLabel ?? target.textContent;
    if (!target.checkVisibility()) continue;
    if (Math.round(Math.min(width, height)) < 48)
      faults.push(`target is ${width} x ${height}: ${name}`);
    if (left < 0 || right > innerWidth) faults.push(`target is outside the viewport: ${name}`);
  }
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.checkVisibility()) continue;
    if (parseFloat(getComputedStyle(node.parentElement).fontSize) < 14)
      faults.push(`text is under 14 pt: ${node.textContent}`);
    for (const word of node.textContent.matchAll(/[\p{L}\d]+(\.\d+)?/gu)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      if (left < 0 || right > innerWidth) faults.push(`word is outside the viewport: ${word[0]}`);
      if (
        new Set([...range.getClientRects()].filter((box) => box.width > 0).map((box) => box.top))
          .size > 1
      )
        faults.push(`word is split across lines: ${word[0]}`);
    }
  }
  return faults;
}

async function waitForRender(app: AppPage) {
  await app.page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** The displays on which every screen must work. */
const DISPLAY_MODES = [
  { name: 'light', colorScheme: 'light', fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', fontScale: 1 },
  { name: 'narrow', colorScheme: 'light', fontScale: 1, viewport: SMALL_VIEWPORT },
  { name: 'large-text', colorScheme: 'light', fontScale: 2, viewport: SMALL_VIEWPORT },
] as const;

/** Calls `inspectMode` once in each display mode, then restores the default display. */
export async function forEachDisplayMode(
  app: AppPage,
  inspectMode: (modeName: string) => Promise<unknown>,
) {
  const defaultViewport = app.page.viewportSize();
  async function applyMode(mode) {
    await app.page.emulateMedia({ colorScheme: mode.colorScheme });
    await app.page.setViewportSize(mode.viewport ?? defaultViewport);
    await app.controls.setFontScale(mode.fontScale);
    await waitForRender(app);
  }
  for (const mode of DISPLAY_MODES) {
    await applyMode(mode);
    await inspectMode(mode.name);
  }
  await applyMode(DISPLAY_MODES[0]);
}

/**
 * Checks the current screen with axe in both themes, and its layout in every display mode. The
 * checks run in the `accessibility` project, which selects tests by their tag.
 */
export async function expectAccessibleScreen(app: AppPage) {
  const { tags, project } = test.info();
  expect(tags).toContain('@accessibility');
  if (project.name !== 'accessibility') return;
  await forEachDisplayMode(app, async (modeName) => {
    expect(await app.page.evaluate(findLayoutFaults), modeName).toEqual([]);
    if (modeName !== 'light' && modeName !== 'dark') return;
    const { violations } = await new AxeBuilder({ page: app.page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      modeName,
    ).toEqual([]);
  });
}
