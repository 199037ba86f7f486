import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useAppearance';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_SOURCES = MaterialCommunityIcons.font;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Decorative: the adjacent text or the enclosing control carries the accessible name. `App` loads
 * the font once, so this omits the library component's font check in every instance.
 */
export function AppIcon({ name, size = 24, color = 'text' }: AppIconProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
