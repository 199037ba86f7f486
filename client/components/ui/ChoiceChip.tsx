import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

interface ChoiceChipProps extends Omit<TouchTargetProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A boolean makes the chip a radio button. Without it the chip is a plain button. */
  isSelected?: boolean;
  /** Shares the row's width with its siblings. */
  grow?: boolean;
}

export function ChoiceChip({
  label,
  icon,
  isSelected,
  grow,
  style,
  ...targetProps
}: ChoiceChipProps): ReactNode {
  const colors = useColors();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <TouchTarget
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, grow && styles.grow, colorStyle, style]}
      {...targetProps}
    >
      {icon && <AppIcon name={icon} size={20} color={contentColor} />}
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={contentColor}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  grow: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
