import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

interface GradientFillProps {
  variant: 'screen' | 'card' | 'tintedCard';
}

/** The background of its parent. Memoized, because the parent renders on each keystroke. */
export const GradientFill = memo(function GradientFill({ variant }: GradientFillProps): ReactNode {
  const { backgroundStart, backgroundEnd, surface, surfaceEnd, surfaceAccent } = useColors();
  const gradients = {
    screen: { colors: [backgroundStart, backgroundEnd] },
    card: { colors: [surface, surfaceEnd] },
    tintedCard: {
      colors: [surfaceAccent, surface, surfaceEnd],
      start: { x: 0, y: 0 },
      end: { x: 1, y: 1 },
    },
  } as const;
  return (
    <LinearGradient
      style={[StyleSheet.absoluteFill, variant !== 'screen' && styles.card]}
      {...gradients[variant]}
    />
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card - 1, pointerEvents: 'none' },
});
