import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';

export const FONT_SOURCES = {
  Archivo_400Regular,
  Archivo_600SemiBold,
  IBMPlexMono_500Medium,
  Oswald_600SemiBold,
};

export interface TextVariantSpec {
  fontFamily: keyof typeof FONT_SOURCES;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
  /** Upper bound of the system font scale. Large type grows less, so that words fit 320 pt. */
  maxScale?: number;
}

export const MAX_FONT_SCALE = 2;
/** From this font scale, side-by-side layouts become stacked. */
export const LARGE_FONT_SCALE = 1.3;

const REGULAR = { fontFamily: 'Archivo_400Regular' } as const;
const SEMIBOLD = { fontFamily: 'Archivo_600SemiBold' } as const;
const MONOSPACE = { fontFamily: 'IBMPlexMono_500Medium' } as const;
const CONDENSED = { fontFamily: 'Oswald_600SemiBold' } as const;
const UPPERCASE = { ...CONDENSED, textTransform: 'uppercase' } as const;

export const TEXT_VARIANTS = {
  display: { ...CONDENSED, fontSize: 60, lineHeight: 78, maxScale: 1 },
  figureLarge: { ...CONDENSED, fontSize: 44, lineHeight: 58, maxScale: 1 },
  figure: { ...CONDENSED, fontSize: 34, lineHeight: 45, maxScale: 1.3 },
  title: { ...UPPERCASE, fontSize: 26, lineHeight: 34, letterSpacing: 0.4, maxScale: 1.4 },
  subtitle: { ...UPPERCASE, fontSize: 22, lineHeight: 29, letterSpacing: 0.4, maxScale: 1.5 },
  heading: { ...CONDENSED, fontSize: 22, lineHeight: 29, maxScale: 1.7 },
  overline: { ...UPPERCASE, fontSize: 15, lineHeight: 20, letterSpacing: 1 },
  body: { ...REGULAR, fontSize: 17, lineHeight: 24 },
  bodyStrong: { ...SEMIBOLD, fontSize: 17, lineHeight: 24 },
  button: { ...SEMIBOLD, fontSize: 18, lineHeight: 24 },
  caption: { ...REGULAR, fontSize: 15, lineHeight: 21 },
  captionStrong: { ...SEMIBOLD, fontSize: 15, lineHeight: 21 },
  /** Tab and chart labels, which have a fixed width. */
  label: { ...REGULAR, fontSize: 14, lineHeight: 19, maxScale: 1.1 },
  labelStrong: { ...SEMIBOLD, fontSize: 14, lineHeight: 19, maxScale: 1.1 },
  monoLarge: { ...MONOSPACE, fontSize: 26, lineHeight: 34, maxScale: 1.4 },
  monoValue: { ...MONOSPACE, fontSize: 20, lineHeight: 26, maxScale: 1.7 },
  mono: { ...MONOSPACE, fontSize: 17, lineHeight: 24 },
  monoSmall: { ...MONOSPACE, fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
