import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './FlexLayout';

interface TagChipProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** A read-only label. */
export function TagChip({ label, icon, color = 'textMuted' }: TagChipProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: useColors().input }]}>
      {icon && <AppIcon name={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.field,
  },
});
