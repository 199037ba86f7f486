import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { getZoneColor } from '@/components/zone/zoneColors';
import { SCALE_MAX_MET_H, WEEKLY_ZONES, ZONE_THRESHOLDS } from '@/domain/scoring/zones';
import type { WeekSummary } from '@/domain/week/weekSummary';
import { useColors } from '@/hooks/useAppearance';

/** The total on the gauge's scale, with a gap at each zone threshold. */
export function WeekBar({ week }: { week: WeekSummary }): ReactNode {
  const backgroundColor = useColors().surface;
  return (
    <View>
      <ProgressMeter fraction={week.totalMetH / SCALE_MAX_MET_H} color={getZoneColor(week.zone)} />
      {WEEKLY_ZONES.slice(1).map((zone) => (
        <View
          key={zone}
          style={[
            styles.threshold,
            { left: `${(ZONE_THRESHOLDS[zone] / SCALE_MAX_MET_H) * 100}%`, backgroundColor },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  threshold: { position: 'absolute', top: 0, bottom: 0, width: 2 },
});
