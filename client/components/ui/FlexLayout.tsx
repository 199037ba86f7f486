import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '@/constants/spacing';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the remaining space of the parent. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  spaceBetween?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...viewProps }: ColumnProps): ReactNode {
  return <View style={[gapStyles[gap], grow && styles.grow, style]} {...viewProps} />;
}

export function Row({ wrap, spaceBetween, style, ...columnProps }: RowProps): ReactNode {
  return (
    <Column
      style={[styles.row, wrap && styles.wrap, spaceBetween && styles.spaceBetween, style]}
      {...columnProps}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});
