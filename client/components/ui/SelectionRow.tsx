import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Column } from './FlexLayout';
import { TouchTarget } from './TouchTarget';

const SELECTION_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} satisfies Record<string, Record<string, IconName>>;

interface SelectionRowProps {
  role: keyof typeof SELECTION_ICONS;
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A full-width checkbox or radio button. */
export function SelectionRow({
  role,
  title,
  subtitle,
  isChecked,
  onPress,
}: SelectionRowProps): ReactNode {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: isChecked ? colors.primary : colors.outline,
  };
  return (
    <TouchTarget
      role={role}
      aria-checked={isChecked}
      style={[styles.row, colorStyle]}
      onPress={onPress}
    >
      <AppIcon name={SELECTION_ICONS[role][isChecked ? 'checked' : 'unchecked']} size={28} />
      <Column grow gap="none">
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
