import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/spacing';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

const BUTTON_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  accent: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', border: 'outline', content: 'text' },
  danger: { fill: 'surface', border: 'danger', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

export interface ActionButtonProps extends Omit<TouchTargetProps, 'children'> {
  label: string;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function ActionButton({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  style,
  ...targetProps
}: ActionButtonProps): ReactNode {
  const colors = useColors();
  const showsIcons = !useIsLargeText();
  const { fill, border, content } = BUTTON_COLORS[variant];
  return (
    <TouchTarget
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...targetProps}
    >
      {showsIcons && icon && <AppIcon name={icon} color={content} />}
      <AppText variant="button" color={content} align="center">
        {label}
      </AppText>
      {showsIcons && trailingIcon && <AppIcon name={trailingIcon} color={content} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
