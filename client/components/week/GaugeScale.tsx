import { memo, type ReactNode } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';

import { getZoneColor } from '@/components/zone/zoneColors';
import { TEXT_VARIANTS } from '@/constants/typography';
import { SCALE_MAX_MET_H, WEEKLY_ZONES, ZONE_THRESHOLDS } from '@/domain/scoring/zones';
import { useColors } from '@/hooks/useAppearance';

import { createArcPath, getGaugePoint, ZONE_BANDS, type GaugeGeometry } from './gaugeGeometry';

const THRESHOLD_LABEL_OFFSET = 25;

/** The unfilled zone bands and their labels. */
export const GaugeScale = memo(function GaugeScale({
  geometry,
}: {
  geometry: GaugeGeometry;
}): ReactNode {
  const colors = useColors();
  const { centerX, centerY, radius } = geometry;
  const { fontFamily, fontSize } = TEXT_VARIANTS.label;
  const labels = [
    { text: '0', x: centerX - radius, y: centerY + fontSize },
    ...WEEKLY_ZONES.slice(1).map((zone) => ({
      text: String(ZONE_THRESHOLDS[zone]),
      ...getGaugePoint(geometry, ZONE_THRESHOLDS[zone], THRESHOLD_LABEL_OFFSET),
    })),
    { text: `${SCALE_MAX_MET_H}+`, x: centerX + radius, y: centerY + fontSize },
  ];
  return (
    <>
      {ZONE_BANDS.map(({ zone, start, end }) => (
        <Path
          key={zone}
          d={createArcPath(geometry, start, end)}
          stroke={colors[getZoneColor(zone)]}
          strokeOpacity={0.25}
        />
      ))}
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
    </>
  );
});
