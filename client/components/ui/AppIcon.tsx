import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useAppearance';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_SOURCES = MaterialCommunityIcons.font;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function AppIcon({ name, size = 24, color = 'text' }: AppIconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
