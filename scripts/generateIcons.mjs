// Renders every PNG in assets/images from logo.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import which from 'which';

const IMAGE_DIRECTORY = 'assets/images';
const DARK_BACKGROUND = 'background: #1E232A';
const WHITE_SILHOUETTE = 'filter: brightness(0) invert(1)';

// `scale` is the logo's share of the width. An adaptive icon's safe zone is a circle of 66/108.
const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.76, css: DARK_BACKGROUND },
  { name: 'adaptive-icon', size: 432, scale: 0.52 },
  { name: 'monochrome-icon', size: 432, scale: 0.52, css: WHITE_SILHOUETTE },
  { name: 'notification-icon', size: 96, scale: 0.92, css: WHITE_SILHOUETTE },
  { name: 'splash-light', size: 640, scale: 1, colorScheme: 'light' },
  { name: 'splash-dark', size: 640, scale: 1 },
];

const logo = readFileSync(`${IMAGE_DIRECTORY}/logo.svg`, 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
for (const { name, size, scale, css = '', colorScheme = 'dark' } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size }, colorScheme });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; ${css} }
      svg { width: ${scale * 100}% }
    </style>
    <div>${logo}</div>`);
  await page.screenshot({ path: `${IMAGE_DIRECTORY}/${name}.png`, omitBackground: true });
}
await browser.close();
