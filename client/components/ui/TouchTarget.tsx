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

import { registerTap, registerTapStart } from './tapGuard';

export interface TouchTargetProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Set on a control that is meant to be tapped in quick succession, such as minus and plus. */
  isRepeatable?: boolean;
  onPress: () => void;
}

/** The base of every control: minimum size, pressed and disabled appearance, double-tap guard. */
export function TouchTarget({
  role = 'button',
  style,
  isRepeatable,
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
      testID={isRepeatable ? 'repeatable-control' : undefined}
      onPressIn={registerTapStart}
      onPress={(event) => {
        if (registerTap(event, isRepeatable)) onPress();
      }}
      // Without this handler, VoiceOver synthesizes a touch, which the guard could ignore.
      onAccessibilityTap={pressableProps.disabled ? undefined : () => onPress()}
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
