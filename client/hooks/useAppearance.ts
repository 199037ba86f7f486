import { createContext, useContext } from 'react';

import { LIGHT_COLORS, type ThemeColors } from '@/constants/colors';
import { LARGE_FONT_SCALE } from '@/constants/typography';

export interface Appearance {
  isDark: boolean;
  colors: ThemeColors;
  fontScale: number;
}

/** The default value lets the crash screen render without a provider. */
export const AppearanceContext = createContext<Appearance>({
  isDark: false,
  colors: LIGHT_COLORS,
  fontScale: 1,
});

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function useColors(): ThemeColors {
  return useAppearance().colors;
}

export function useIsLargeText(): boolean {
  return useAppearance().fontScale >= LARGE_FONT_SCALE;
}
