import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { ZONE_LABELS, type WeeklyZone } from '@/domain/scoring/zones';

import { getZoneColor } from './zoneColors';

export function ZoneName({ zone, ...textProps }: AppTextProps & { zone: WeeklyZone }): ReactNode {
  return (
    <AppText variant="bodyStrong" color={getZoneColor(zone)} {...textProps}>
      {ZONE_LABELS[zone]}
    </AppText>
  );
}
