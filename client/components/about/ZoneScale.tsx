import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { getZoneColor } from '@/components/zone/zoneColors';
import { RADIUS } from '@/constants/spacing';
import {
  getZoneInterval,
  listZoneRanges,
  SCALE_MAX_MET_H,
  WEEKLY_ZONES,
} from '@/domain/scoring/zones';
import { useColors } from '@/hooks/useAppearance';

export function ZoneScale(): ReactNode {
  const colors = useColors();
  return (
    <Row
      accessible
      role="img"
      aria-label={`Scale of MET-hours a week: ${listZoneRanges().join(', ')}`}
      style={styles.scale}
    >
      {WEEKLY_ZONES.map((zone) => {
        const { start, end } = getZoneInterval(zone);
        return (
          <Column key={zone} gap="xs" style={{ flex: end - start }}>
            <View style={[styles.band, { backgroundColor: colors[getZoneColor(zone)] }]} />
            <Row spaceBetween gap="none">
              <AppText variant="label" color="textMuted">
                {start}
              </AppText>
              {end === SCALE_MAX_MET_H && (
                <AppText variant="label" color="textMuted">
                  {end}+
                </AppText>
              )}
            </Row>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 2 },
  band: { height: 20, borderRadius: RADIUS.bar },
});
