import type { ReactNode } from 'react';

import { TagChip } from '@/components/ui/TagChip';
import { ZONE_LABELS, type WeeklyZone } from '@/domain/scoring/zones';

import { getZoneColor } from './zoneColors';

export function ZoneChip({ zone }: { zone: WeeklyZone }): ReactNode {
  return <TagChip label={ZONE_LABELS[zone]} color={getZoneColor(zone)} />;
}
