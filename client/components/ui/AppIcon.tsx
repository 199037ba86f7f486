import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useAppearance';

import iconGlyphs from '../../../assets/generated/iconGlyphs.json';

/** The MaterialCommunityIcons in the font subset. After using a new name, run `npm run icon-font`. */
export type IconName = keyof typeof iconGlyphs;

export const ICON_FONT_SOURCES = { AppIcons: require('../../../assets/generated/iconFont.ttf') };

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function AppIcon({ name, size = 24, color = 'text' }: AppIconProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colors[color] }]}
    >
      {iconGlyphs[name]}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'AppIcons', userSelect: 'none' },
});
