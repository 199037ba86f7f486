import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '../../client/components/ui/tapGuard';

const PACED_METHODS = ['click', 'dblclick', 'tap', 'check', 'uncheck'];
const pacedPrototypes = new WeakSet();

/**
 * Waits until a tap on `locator` would not be the second half of a double tap. It returns at once
 * unless the previous tap was recent and at the same position.
 */
export async function waitForTapInterval(locator: Locator, position?: { x: number; y: number }) {
  const delayMs = await locator.evaluate(
    (element, { position, intervalMs, radius }) => {
      const isRepeatable = (target) => target.closest('[data-testid=repeatable-control]') !== null;
      if (window.previousClick === undefined) {
        window.previousClick = null;
        addEventListener('click', (event) => event.detail && (window.previousClick = event), true);
      }
      const { previousClick } = window;
      if (!previousClick || (isRepeatable(element) && isRepeatable(previousClick.target))) return 0;
      // `page.clock` replaces `performance.now`, but not the clock of events.
      const remainingMs = previousClick.timeStamp + intervalMs - new Event('now').timeStamp;
      if (remainingMs < 0 || !element.checkVisibility()) return remainingMs;
      element.scrollIntoViewIfNeeded();
      const { left, top, width, height } = element.getBoundingClientRect();
      const x = left + (position?.x ?? width / 2);
      const y = top + (position?.y ?? height / 2);
      // Playwright scrolls a covered element to another position.
      const isCovered = !element.contains(document.elementFromPoint(x, y));
      const distance = Math.hypot(x - previousClick.clientX, y - previousClick.clientY);
      return isCovered || distance <= radius ? remainingMs : 0;
    },
    { position, intervalMs: DOUBLE_TAP_INTERVAL_MS + 1, radius: DOUBLE_TAP_RADIUS + 2 },
  );
  if (delayMs > 0) await locator.page().waitForTimeout(delayMs);
}

/** Makes each locator action a separate tap. `page.mouse` is unaffected, and can tap twice. */
export function installTapPacing(page: Page) {
  const prototype = Object.getPrototypeOf(page.locator('body'));
  if (pacedPrototypes.has(prototype)) return;
  pacedPrototypes.add(prototype);
  for (const method of PACED_METHODS) {
    const performAction = prototype[method];
    prototype[method] = async function (options) {
      await waitForTapInterval(this, options?.position);
      return performAction.call(this, options);
    };
  }
}
