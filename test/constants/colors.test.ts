import { describe, expect, it } from 'vitest';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

// axe cannot measure text on a gradient, so the palette is checked here.
const TEXT_COLORS = [
  'text',
  'textMuted',
  'accentText',
  'danger',
  'zoneBaseline',
  'zoneActive',
  'zoneShield',
  'zonePeak',
];
const BACKGROUNDS = [
  'backgroundStart',
  'backgroundEnd',
  'surface',
  'surfaceEnd',
  'surfaceAccent',
  'input',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  it('has a contrast of at least 4.5 for every text colour on every background', () => {
    const failingPairs = COLOR_PAIRS.filter((pair) => {
      const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
    expect(failingPairs).toEqual([]);
  });
});
