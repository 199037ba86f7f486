import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADIUS } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppIcon, type IconName } from './AppIcon';

export function IconBadge({ name, color }: { name: IconName; color?: ColorName }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().input }]}>
      <AppIcon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
