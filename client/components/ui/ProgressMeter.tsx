import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

interface ProgressMeterProps {
  /** Values above 1 fill the track. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: adjacent text states the value. */
export function ProgressMeter({ fraction, color = 'textMuted' }: ProgressMeterProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors.input }]}>
      <View
        style={[
          styles.track,
          { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 12, borderRadius: RADIUS.bar } });
