import type { ReactNode } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { getZoneColor } from '@/components/zone/zoneColors';
import { TEXT_VARIANTS } from '@/constants/typography';
import { addNextWalk } from '@/domain/weekProgress';
import { getZoneInterval, SCALE_MAX_MET_H, WEEKLY_ZONES } from '@/domain/zones';
import { useColors } from '@/hooks/useAppearance';
import { useHasPainted } from '@/hooks/useHasPainted';

import { AnimatedTotalPath } from './AnimatedTotalPath';
import {
  BAND_WIDTH,
  createArcPath,
  createTickPath,
  getGaugePoint,
  type GaugeGeometry,
} from './gaugeGeometry';
import { StaticTotalPath } from './StaticTotalPath';

const END_LABEL_HEIGHT = 22;
const THRESHOLD_LABEL_OFFSET = 25;
const ZONE_BANDS = WEEKLY_ZONES.map((zone) => ({ zone, ...getZoneInterval(zone) }));
const THRESHOLDS = ZONE_BANDS.slice(1).map(({ start }) => start);
const NEXT_WALK_MET_H = addNextWalk(0);

interface GaugeArcProps {
  geometry: GaugeGeometry;
  totalMetH: number;
  showsNextWalk: boolean;
}

export function GaugeArc({ geometry, totalMetH, showsNextWalk }: GaugeArcProps): ReactNode {
  const colors = useColors();
  // Evaluating Reanimated is the largest avoidable cost of launch, so the first frame omits it.
  const TotalPath = useHasPainted() ? AnimatedTotalPath : StaticTotalPath;
  const { centerX, centerY, radius } = geometry;
  const { fontFamily, fontSize } = TEXT_VARIANTS.label;
  const labels = [
    { text: '0', x: centerX - radius, y: centerY + fontSize },
    ...THRESHOLDS.map((metHours) => ({
      text: String(metHours),
      ...getGaugePoint(geometry, metHours, THRESHOLD_LABEL_OFFSET),
    })),
    { text: `${SCALE_MAX_MET_H}+`, x: centerX + radius, y: centerY + fontSize },
  ];

  return (
    <Svg
      width={centerX * 2}
      height={centerY + END_LABEL_HEIGHT}
      fill="none"
      strokeWidth={BAND_WIDTH}
    >
      {ZONE_BANDS.map(({ zone, start, end }) => (
        <Path
          key={zone}
          d={createArcPath(geometry, start, end)}
          stroke={colors[getZoneColor(zone)]}
          strokeOpacity={0.25}
        />
      ))}
      {ZONE_BANDS.map(({ zone, start, end }) => (
        <TotalPath
          key={zone}
          totalMetH={totalMetH}
          stroke={colors[getZoneColor(zone)]}
          createPath={(value) => {
            'worklet';
            return createArcPath(geometry, start, Math.min(value, end));
          }}
        />
      ))}
      {THRESHOLDS.map((metHours) => (
        <Path
          key={metHours}
          d={createTickPath(geometry, metHours, 0.5)}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
      {showsNextWalk && (
        <TotalPath
          totalMetH={totalMetH}
          stroke={colors.accent}
          strokeDasharray={[3.5, 2]}
          createPath={(value) => {
            'worklet';
            return createArcPath(geometry, value, value + NEXT_WALK_MET_H);
          }}
        />
      )}
      <TotalPath
        totalMetH={totalMetH}
        stroke={colors.text}
        strokeWidth={4}
        strokeLinecap="round"
        createPath={(value) => {
          'worklet';
          return createTickPath(geometry, value, 4);
        }}
      />
      {labels.map(({ text, x, y }) => (
        <SvgText
          key={text}
          x={x}
          y={y + fontSize / 3}
          textAnchor="middle"
          fill={colors.textMuted}
          fontFamily={fontFamily}
          fontSize={fontSize}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}
