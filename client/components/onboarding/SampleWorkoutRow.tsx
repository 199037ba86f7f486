import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { getZoneColor } from '@/components/zone/zoneColors';
import { ZoneName } from '@/components/zone/ZoneName';
import { RADIUS, SPACING } from '@/constants/spacing';
import { getActivity } from '@/domain/activity/activities';
import { formatShortWeekday } from '@/domain/calendar/dateFormats';
import { SAMPLE_WEEK_TOTAL_MET_H, type SampleWorkout } from '@/domain/education/sampleWeek';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatWeeklyTotal, ZONE_LABELS } from '@/domain/scoring/zones';
import { useColors } from '@/hooks/useAppearance';

export const BAR_ANIMATION_MS = 600;

interface SampleWorkoutRowProps {
  workout: SampleWorkout;
  isRevealed: boolean;
}

function getTrackPercentage(metHours: number): `${number}%` {
  return `${(100 * metHours) / SAMPLE_WEEK_TOTAL_MET_H}%`;
}

/** The bar starts where the previous workout's bar ends. */
export function SampleWorkoutRow({ workout, isRevealed }: SampleWorkoutRowProps): ReactNode {
  const colors = useColors();
  const { date, activityType, durationMin, metHours, runningTotalMetH, zone } = workout;
  const name = `${formatShortWeekday(date)} · ${getActivity(activityType).label}, ${durationMin}\u00A0min`;
  const barStyle = {
    left: getTrackPercentage(runningTotalMetH - metHours),
    width: getTrackPercentage(metHours),
    backgroundColor: colors[getZoneColor(zone)],
  };
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: isRevealed ? withTiming(1, { duration: BAR_ANIMATION_MS }) : 0 }],
  }));

  return (
    <Column
      accessible
      role="img"
      aria-label={`${name}, adds ${formatMetHours(metHours)} MET-hours. The week reaches ${formatWeeklyTotal(runningTotalMetH)}, ${ZONE_LABELS[zone]} zone.`}
      gap="xs"
    >
      <Row wrap spaceBetween gap="none" style={styles.labels}>
        <AppText variant="caption">{name}</AppText>
        <AppText variant="monoSmall" style={!isRevealed && styles.transparent}>
          +{formatMetHours(metHours)} <ZoneName zone={zone} variant="captionStrong" />
        </AppText>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.input }]}>
        <Animated.View testID="sample-bar" style={[styles.bar, barStyle, scaleStyle]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { columnGap: SPACING.sm },
  transparent: { opacity: 0 },
  bar: { height: 10, borderRadius: RADIUS.bar, transformOrigin: 'left' },
});
