import { StyleSheet, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantSpec,
} from '@/constants/typography';

import { useAppearance } from './useAppearance';

const styleCache: Record<string, TextStyle> = {};

function clampFontScale(fontScale: number, maxScale = MAX_FONT_SCALE): number {
  return Math.max(1, Math.min(fontScale, maxScale));
}

export function getFontSize(variant: TextVariant, fontScale: number): number {
  const { fontSize, maxScale }: TextVariantSpec = TEXT_VARIANTS[variant];
  return fontSize * clampFontScale(fontScale, maxScale);
}

function createTextStyle(spec: TextVariantSpec, color: string, fontScale: number): TextStyle {
  const { maxScale, fontSize, lineHeight, ...font } = spec;
  const scale = clampFontScale(fontScale, maxScale);
  return StyleSheet.create({
    text: { ...font, color, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
  }).text;
}

/** Returns a style with the font scale applied. Use it with `allowFontScaling={false}`. */
export function useTextStyle(variant: TextVariant, colorName: ColorName): TextStyle {
  const { colors, fontScale } = useAppearance();
  return getTextStyle(variant, colors[colorName], fontScale);
}

function getTextStyle(variant: TextVariant, color: string, fontScale: number): TextStyle {
  return (styleCache[`${variant} ${color} ${fontScale}`] ??= createTextStyle(
    TEXT_VARIANTS[variant],
    color,
    fontScale,
  ));
}
