import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { useCalculatorActivity } from './CalculatorActivityProvider';

export function ActivitySelect(): ReactNode {
  const colors = useColors();
  const { activity, openPicker } = useCalculatorActivity();
  return (
    <TouchTarget
      aria-label={`Activity: ${activity.label}`}
      style={[styles.select, { backgroundColor: colors.input, borderColor: colors.outline }]}
      onPress={openPicker}
    >
      <AppText variant="bodyStrong">{activity.label}</AppText>
      <AppIcon name="chevron-down" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  select: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
