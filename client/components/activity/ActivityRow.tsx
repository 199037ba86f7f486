import { memo, type ComponentType, type ReactNode } from 'react';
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
  /** Makes each row a button. Must be referentially stable, because rows are memoized. */
  onSelect?: (key: string) => void;
  /** Displayed below the label, in place of the MET. Define it at module level. */
  Details?: ComponentType<{ activity: Activity }>;
}

interface ActivityRowProps extends ActivityRowOptions {
  activity: Activity;
  isSelected: boolean;
}

export const ActivityRow = memo(function ActivityRow({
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
  const content = (
    <>
      {!isLargeText && <AppIcon name={getActivityIconName(activity.key)} color={color} />}
      <View style={[styles.fill, !isStacked && styles.inline]}>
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
      </View>
    </>
  );
  if (!onSelect) return <View style={[styles.inline, styles.row]}>{content}</View>;
  return (
    <TouchTarget
      aria-label={
        Details ? undefined : `${activity.label}, ${metText}${isSelected ? ', selected' : ''}`
      }
      style={[styles.inline, styles.row, isSelected && { backgroundColor: colors.primary }]}
      onPress={() => onSelect(activity.key)}
    >
      {content}
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  row: { marginHorizontal: -SPACING.sm, padding: SPACING.sm, borderRadius: RADIUS.field },
});
