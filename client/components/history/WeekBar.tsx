import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { getZoneColor } from '@/components/zone/zoneColors';
import { SCALE_MAX_MET_H, WEEKLY_ZONES, ZONE_THRESHOLDS } from '@/domain/scoring/zones';
import type { HistoryWeek } from '@/domain/week/history';
import { useColors } from '@/hooks/useAppearance';

function getOffset(valueMetH: number): `${number}%` {
  return `${(valueMetH / SCALE_MAX_MET_H) * 100}%`;
}

/** The total on the gauge's scale, with a gap at each zone threshold and a tick at the target. */
export function WeekBar({ week }: { week: HistoryWeek }): ReactNode {
  const colors = useColors();
  return (
    <View>
      <ProgressMeter fraction={week.totalMetH / SCALE_MAX_MET_H} color={getZoneColor(week.zone)} />
      {WEEKLY_ZONES.slice(1).map((zone) => (
        <View
          key={zone}
          style={[
            styles.threshold,
            { left: getOffset(ZONE_THRESHOLDS[zone]), backgroundColor: colors.surface },
          ]}
        />
      ))}
      {week.targetMetH !== null && (
        <View
          style={[
            styles.target,
            { left: getOffset(week.targetMetH), backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  threshold: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  target: { position: 'absolute', top: -3, bottom: -3, width: 3, marginLeft: -1, borderRadius: 2 },
});
