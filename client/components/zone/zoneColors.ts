import type { ColorName } from '@/constants/colors';
import type { WeeklyZone } from '@/domain/scoring/zones';

export function getZoneColor(zone: WeeklyZone): ColorName {
  return `zone${zone}`;
}
