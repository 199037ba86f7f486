import { memo, useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { GaugeLayer } from './gaugeLayers';

const ANIMATION_DURATION_MS = 900;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const AnimatedLayer = memo(function AnimatedLayer({
  total,
  createPath,
  ...pathProps
}: Omit<GaugeLayer, 'key'> & { total: SharedValue<number> }): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: createPath(total.get()) }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
});

interface AnimatedGaugeFillProps {
  layers: GaugeLayer[];
  totalMetH: number;
}

/** Moves to each new total. `withTiming` follows the system's reduced-motion setting by default. */
export function AnimatedGaugeFill({ layers, totalMetH }: AnimatedGaugeFillProps): ReactNode {
  const total = useSharedValue(totalMetH);
  useEffect(
    () => total.set(withTiming(totalMetH, { duration: ANIMATION_DURATION_MS })),
    [total, totalMetH],
  );
  return layers.map(({ key, ...layer }) => <AnimatedLayer key={key} total={total} {...layer} />);
}
