import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/spacing';

export interface TouchTargetProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: minimum size, pressed feedback and disabled appearance. */
export function TouchTarget({ style, onPress, ...pressableProps }: TouchTargetProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
