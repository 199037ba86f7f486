import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ZoneName } from '@/components/zone/ZoneName';
import { SPACING } from '@/constants/spacing';
import { formatMetHours } from '@/domain/scoring/rounding';
import {
  formatTotalWithZone,
  getWeeklyZone,
  isRoundedUpToThreshold,
  ROUNDED_UP_PREFIX,
} from '@/domain/scoring/zones';
import { useAppearance } from '@/hooks/useAppearance';

import { GaugeArc } from './GaugeArc';

const MAX_GAUGE_WIDTH = 326;
/** Below this width the unit and the zone name do not fit inside the arc. */
const MIN_INLINE_WIDTH = 290;

interface WeekGaugeProps {
  totalMetH: number;
  targetMetH?: number | null;
  showsNextWalk: boolean;
  testIdPrefix: string;
}

export const WeekGauge = memo(function WeekGauge({
  totalMetH,
  targetMetH = null,
  showsNextWalk,
  testIdPrefix,
}: WeekGaugeProps): ReactNode {
  // The screen and the card each have one margin on both sides.
  const width = Math.min(useWindowDimensions().width - 4 * SPACING.lg, MAX_GAUGE_WIDTH);
  const isInline = useAppearance().fontScale <= 1 && width >= MIN_INLINE_WIDTH;
  const zone = getWeeklyZone(totalMetH);
  const isRoundedUp = isRoundedUpToThreshold(totalMetH, targetMetH);
  const totalText = formatMetHours(totalMetH);
  const isFullSize = width === MAX_GAUGE_WIDTH && !isRoundedUp && totalText.length <= 4;
  const targetText = targetMetH === null ? '' : `, target ${targetMetH}`;
  const caption = (
    <>
      <AppText variant="caption" color="textMuted">
        MET-hours
      </AppText>
      <ZoneName testID={`${testIdPrefix}-zone`} zone={zone} variant="subtitle" align="center" />
    </>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Weekly gauge: ${formatTotalWithZone(totalMetH, targetMetH)}${targetText}`}
      style={styles.gauge}
    >
      <View>
        <GaugeArc
          width={width}
          totalMetH={totalMetH}
          targetMetH={targetMetH}
          showsNextWalk={showsNextWalk}
        />
        <View style={[styles.center, !isInline && styles.raisedCenter]}>
          {isRoundedUp && (
            <AppText variant="labelStrong" color="textMuted">
              {ROUNDED_UP_PREFIX}
            </AppText>
          )}
          <AppText
            testID={`${testIdPrefix}-total`}
            variant={isFullSize ? 'display' : 'figureLarge'}
            style={styles.total}
          >
            {totalText}
          </AppText>
          {isInline && caption}
        </View>
      </View>
      {!isInline && caption}
    </View>
  );
});

const styles = StyleSheet.create({
  gauge: { alignItems: 'center' },
  center: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  raisedCenter: { bottom: SPACING.lg },
  total: { marginBottom: -SPACING.xs },
});
