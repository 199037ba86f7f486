import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { RADIUS, SPACING } from '@/constants/spacing';
import { getActivity, WALKING_KEY } from '@/domain/activity/activities';
import { calculateMetHours, MINUTES_PER_HOUR, RESTING_MET } from '@/domain/scoring/met';
import { formatMet, formatMetHours } from '@/domain/scoring/rounding';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';

const WALKING_MET = getActivity(WALKING_KEY).met;
const BARS = [
  { label: 'Sitting', met: RESTING_MET },
  ...[WALKING_KEY, 'cycling', 'running'].map(getActivity),
];
const MAX_BAR_MET = Math.max(...BARS.map(({ met }) => met));
const BARS_SUMMARY = BARS.map(({ label, met }) => `${label} ${formatMet(met)} MET`).join(', ');

function MetBar({ label, met }: { label: string; met: number }): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.inline}>
      <AppText variant="caption" color="textMuted" style={!isLargeText && styles.label}>
        {label}
      </AppText>
      <Row grow={!isLargeText}>
        <View style={[styles.bar, { flexGrow: met, backgroundColor: colors.textMuted }]} />
        <AppText variant="monoSmall">{formatMet(met)}</AppText>
        <View style={{ flexGrow: MAX_BAR_MET - met }} />
      </Row>
    </View>
  );
}

export function MetDefinitionCard(): ReactNode {
  return (
    <SectionCard isTinted gap="xs">
      <AppText variant="heading" headingLevel={2}>
        How hard × how long
      </AppText>
      <AppText>
        A MET measures effort. Sitting still is {RESTING_MET}&nbsp;MET. A walk takes {WALKING_MET}{' '}
        times that energy, so an hour of walking is{' '}
        {formatMetHours(calculateMetHours(WALKING_MET, MINUTES_PER_HOUR))} MET-hours. The app adds
        these up over your week.
      </AppText>
      <Column accessible role="img" aria-label={BARS_SUMMARY} style={styles.chart}>
        {BARS.map(({ label, met }) => (
          <MetBar key={label} label={label} met={met} />
        ))}
      </Column>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: SPACING.xs },
  inline: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 76 },
  bar: { height: 14, borderRadius: RADIUS.bar },
});
