import type { PathProps } from 'react-native-svg';

import { getZoneColor } from '@/components/zone/zoneColors';
import type { ThemeColors } from '@/constants/colors';
import { addNextWalk } from '@/domain/week/weekProgress';

import { createArcPath, createTickPath, ZONE_BANDS, type GaugeGeometry } from './gaugeGeometry';

/** A stroke of the gauge's fill. */
export interface GaugeLayer extends PathProps {
  key: string;
  /** A worklet that returns the path for a weekly total. */
  createPath: (totalMetH: number) => string;
}

const NEXT_WALK_MET_H = addNextWalk(0);

/** Returns the zone fills, the next walk and the marker, in drawing order. */
export function createGaugeLayers(
  geometry: GaugeGeometry,
  colors: ThemeColors,
  showsNextWalk: boolean,
): GaugeLayer[] {
  const zoneLayers = ZONE_BANDS.map(({ zone, start, end }): GaugeLayer => ({
    key: zone,
    stroke: colors[getZoneColor(zone)],
    createPath: (totalMetH) => {
      'worklet';
      return createArcPath(geometry, start, Math.min(totalMetH, end));
    },
  }));
  const nextWalkLayer: GaugeLayer = {
    key: 'next-walk',
    stroke: colors.accent,
    strokeDasharray: [3.5, 2],
    createPath: (totalMetH) => {
      'worklet';
      return createArcPath(geometry, totalMetH, totalMetH + NEXT_WALK_MET_H);
    },
  };
  const markerLayer: GaugeLayer = {
    key: 'marker',
    stroke: colors.text,
    strokeWidth: 4,
    strokeLinecap: 'round',
    createPath: (totalMetH) => {
      'worklet';
      return createTickPath(geometry, totalMetH, 4);
    },
  };
  return [...zoneLayers, ...(showsNextWalk ? [nextWalkLayer] : []), markerLayer];
}
