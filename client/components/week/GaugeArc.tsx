import { useMemo, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useAppearance';
import { useHasPainted } from '@/hooks/useHasPainted';

import { AnimatedGaugeFill } from './AnimatedGaugeFill';
import { BAND_WIDTH, createGaugeGeometry, getGaugePoint } from './gaugeGeometry';
import { createGaugeLayers } from './gaugeLayers';
import { GaugeScale } from './GaugeScale';

const END_LABEL_HEIGHT = 22;

interface GaugeArcProps {
  width: number;
  totalMetH: number;
  targetMetH: number | null;
  showsNextWalk: boolean;
}

/** The same shape as the icon of `TargetStatus`, which is its legend. */
function TargetMarker({ x, y }: { x: number; y: number }): ReactNode {
  const { surface, text } = useColors();
  return (
    <>
      <Circle
        testID="gauge-target"
        cx={x}
        cy={y}
        r={9}
        fill={surface}
        stroke={text}
        strokeWidth={2}
      />
      <Circle cx={x} cy={y} r={3.5} fill={text} />
    </>
  );
}

export function GaugeArc({
  width,
  totalMetH,
  targetMetH,
  showsNextWalk,
}: GaugeArcProps): ReactNode {
  const colors = useColors();
  const geometry = useMemo(() => createGaugeGeometry(width), [width]);
  const layers = useMemo(
    () => createGaugeLayers(geometry, colors, showsNextWalk),
    [geometry, colors, showsNextWalk],
  );
  // Evaluating Reanimated is the largest avoidable cost of launch, so the first frame is static.
  const isAnimated = useHasPainted();
  return (
    <Svg
      width={width}
      height={geometry.centerY + END_LABEL_HEIGHT}
      fill="none"
      strokeWidth={BAND_WIDTH}
    >
      <GaugeScale geometry={geometry} />
      {isAnimated ? (
        <AnimatedGaugeFill layers={layers} totalMetH={totalMetH} />
      ) : (
        layers.map(({ key, createPath, ...pathProps }) => (
          <Path key={key} d={createPath(totalMetH)} {...pathProps} />
        ))
      )}
      {targetMetH !== null && <TargetMarker {...getGaugePoint(geometry, targetMetH, 0)} />}
    </Svg>
  );
}
