import { memo, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { Activity } from '@/domain/activity/activities';
import { formatMet } from '@/domain/scoring/rounding';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';

import { getActivityIconName } from './activityIcons';

export interface ActivityRowOptions {
  /** Must be referentially stable, because rows are memoized. */
  onSelect: (key: string) => void;
  /** Displayed below the label, in place of the MET. Define it at module level. */
  Details?: ComponentType<{ activity: Activity }>;
}

interface ActivityRowProps extends ActivityRowOptions {
  ref?: Ref<View>;
  activity: Activity;
  isSelected: boolean;
}

export const ActivityRow = memo(function ActivityRow({
  ref,
  activity,
  isSelected,
  onSelect,
  Details,
}: ActivityRowProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'onPrimary' : 'text';
  const metText = `${formatMet(activity.met)} MET`;
  const isStacked = isLargeText || Details !== undefined;
  const text = (
    <>
      <AppText
        variant={isSelected || Details ? 'bodyStrong' : 'body'}
        color={color}
        style={!isStacked && styles.fill}
      >
        {activity.label}
      </AppText>
      {Details ? (
        <Details activity={activity} />
      ) : (
        <AppText variant="mono" color={isSelected ? color : 'textMuted'}>
          {metText}
        </AppText>
      )}
    </>
  );
  return (
    <TouchTarget
      ref={ref}
      aria-label={
        Details ? undefined : `${activity.label}, ${metText}${isSelected ? ', selected' : ''}`
      }
      style={[styles.row, isSelected && { backgroundColor: colors.primary }]}
      onPress={() => onSelect(activity.key)}
    >
      {!isLargeText && <AppIcon name={getActivityIconName(activity.key)} color={color} />}
      {isStacked ? <View style={styles.fill}>{text}</View> : text}
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
