import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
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
export function TouchTarget({
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchTargetProps): ReactNode {
  /** react-native-web handles the Space key only for the button role. */
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat && !pressableProps.disabled) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: handleKeyDown })}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
