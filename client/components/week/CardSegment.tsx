import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

/** Exceeds the corner radius plus the shadow's extent, so that neither shows at a clipped edge. */
const CLIPPED_HEIGHT = 2 * RADIUS.card;

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * One cell of a virtualized list whose cells together look like a `SectionCard`. Each clips a card
 * that extends beyond the edges it shares. The first and last include the gap to the next card.
 */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const { surface, border, shadow } = useColors();
  const backgroundStyle = {
    top: isFirst ? SPACING.md : -CLIPPED_HEIGHT,
    bottom: isLast ? SPACING.md : -CLIPPED_HEIGHT,
    backgroundColor: surface,
    borderColor: border,
    boxShadow: `0 4px 10px ${shadow}`,
  };
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <View style={styles.clip}>
        <View style={[styles.background, backgroundStyle]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  first: { paddingTop: SPACING.md + SPACING.lg },
  last: { paddingBottom: SPACING.md + SPACING.lg },
  // Wider than the card, so that its shadow is inside the clipped area.
  clip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACING.lg,
    right: -SPACING.lg,
    overflow: 'hidden',
  },
  background: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
