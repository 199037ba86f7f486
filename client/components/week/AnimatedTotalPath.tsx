import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { TotalPathProps } from './StaticTotalPath';

const ANIMATION_DURATION_MS = 900;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Moves to each new total. `withTiming` follows the system's reduced-motion setting by default. */
export function AnimatedTotalPath({
  totalMetH,
  createPath,
  ...pathProps
}: TotalPathProps): ReactNode {
  const total = useSharedValue(totalMetH);
  useEffect(
    () => total.set(withTiming(totalMetH, { duration: ANIMATION_DURATION_MS })),
    [total, totalMetH],
  );
  const animatedProps = useAnimatedProps(() => ({ d: createPath(total.get()) }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}
