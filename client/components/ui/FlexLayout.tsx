import type { ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { SPACING, type SpacingName } from '@/constants/spacing';

interface ColumnProps extends ViewProps {
  ref?: Ref<View>;
  gap?: SpacingName;
  /** Takes the remaining space of the parent. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  spaceBetween?: boolean;
}

function renderFlexView(
  { gap = 'sm', grow, style, 'aria-live': ariaLive, ...viewProps }: ColumnProps,
  rowStyle?: StyleProp<ViewStyle>,
): ReactNode {
  return (
    <View
      // TalkBack would repeat the message of `useAnnouncement`.
      aria-live={Platform.OS === 'android' ? undefined : ariaLive}
      style={[gapStyles[gap], grow && styles.grow, rowStyle, style]}
      {...viewProps}
    />
  );
}

export function Column(props: ColumnProps): ReactNode {
  return renderFlexView(props);
}

export function Row({ wrap, spaceBetween, ...props }: RowProps): ReactNode {
  return renderFlexView(props, [
    styles.row,
    wrap && styles.wrap,
    spaceBetween && styles.spaceBetween,
  ]);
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
