import { getZoneInterval, SCALE_MAX_MET_H, WEEKLY_ZONES } from '@/domain/scoring/zones';

/** A semicircle, in points. */
export interface GaugeGeometry {
  centerX: number;
  centerY: number;
  radius: number;
}

export const BAND_WIDTH = 21;
/** Space between the band's centre line and the edge of the drawing, for the labels. */
const LABEL_MARGIN = 35;
/** About 2 pt. Each band ends this far before the next one starts. */
const BAND_GAP_MET_H = 0.18;

export const ZONE_BANDS = WEEKLY_ZONES.map((zone) => {
  const { start, end } = getZoneInterval(zone);
  return { zone, start, end: end === SCALE_MAX_MET_H ? end : end - BAND_GAP_MET_H };
});

export function createGaugeGeometry(width: number): GaugeGeometry {
  return { centerX: width / 2, centerY: width / 2, radius: width / 2 - LABEL_MARGIN };
}

/** Returns the point for `metHours` at `radialOffset` outside the band's centre line. */
export function getGaugePoint(
  geometry: GaugeGeometry,
  metHours: number,
  radialOffset: number,
): { x: number; y: number } {
  'worklet';
  const angle = (Math.PI * Math.min(metHours, SCALE_MAX_MET_H)) / SCALE_MAX_MET_H;
  const radius = geometry.radius + radialOffset;
  return {
    x: geometry.centerX - radius * Math.cos(angle),
    y: geometry.centerY - radius * Math.sin(angle),
  };
}

/** Returns an SVG path that draws nothing when `endMetH` does not exceed `startMetH`. */
export function createArcPath(geometry: GaugeGeometry, startMetH: number, endMetH: number): string {
  'worklet';
  const start = getGaugePoint(geometry, startMetH, 0);
  if (Math.min(endMetH, SCALE_MAX_MET_H) <= startMetH) return `M ${start.x} ${start.y}`;
  const end = getGaugePoint(geometry, endMetH, 0);
  return `M ${start.x} ${start.y} A ${geometry.radius} ${geometry.radius} 0 0 1 ${end.x} ${end.y}`;
}

/** Returns an SVG path across the band at `metHours`, extending `overhang` beyond each edge. */
export function createTickPath(
  geometry: GaugeGeometry,
  metHours: number,
  overhang: number,
): string {
  'worklet';
  const inner = getGaugePoint(geometry, metHours, -BAND_WIDTH / 2 - overhang);
  const outer = getGaugePoint(geometry, metHours, BAND_WIDTH / 2 + overhang);
  return `M ${inner.x} ${inner.y} L ${outer.x} ${outer.y}`;
}
