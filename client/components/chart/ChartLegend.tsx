import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { getZoneColor } from '@/components/zone/zoneColors';
import { SPACING } from '@/constants/spacing';
import { getWeeklyZone, WEEKLY_ZONES, ZONE_LABELS } from '@/domain/scoring/zones';
import { BREAK_LEGEND_LABEL, getClippingNote, getOutlineLabel } from '@/domain/week/chartText';
import type { TotalsChart } from '@/domain/week/totalsChart';
import { useColors } from '@/hooks/useAppearance';

import { BREAK_OPACITY, getStrokeProps, LINE_LABELS, type ChartLine } from './chartLines';

const SWATCH_SIZE = 12;
const LINE_SWATCH_WIDTH = 15;

function LegendEntry({ label, children }: { label: string; children?: ReactNode }): ReactNode {
  return (
    <Row gap="xs" style={styles.entry}>
      {children}
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Row>
  );
}

/** Names only what the chart contains. */
export function ChartLegend({
  chart,
  lines,
}: {
  chart: TotalsChart;
  lines: ChartLine[];
}): ReactNode {
  const colors = useColors();
  const zones = new Set(
    chart.bars.map(({ totalMetH }) => totalMetH !== null && getWeeklyZone(totalMetH)),
  );
  const outlineLabel = getOutlineLabel(chart);
  const clippingNote = getClippingNote(chart);
  return (
    <Row wrap gap="none" style={styles.legend}>
      {WEEKLY_ZONES.filter((zone) => zones.has(zone)).map((zone) => (
        <LegendEntry key={zone} label={ZONE_LABELS[zone]}>
          <View style={[styles.swatch, { backgroundColor: colors[getZoneColor(zone)] }]} />
        </LegendEntry>
      ))}
      {outlineLabel && (
        <LegendEntry label={outlineLabel}>
          <View style={[styles.swatch, styles.outline, { borderColor: colors.textMuted }]} />
        </LegendEntry>
      )}
      {chart.bars.some(({ hasBreak }) => hasBreak) && (
        <LegendEntry label={BREAK_LEGEND_LABEL}>
          <View
            style={[styles.swatch, { backgroundColor: colors.outline, opacity: BREAK_OPACITY }]}
          />
        </LegendEntry>
      )}
      {Array.from(new Set(lines.map(({ kind }) => kind)), (kind) => (
        <LegendEntry key={kind} label={LINE_LABELS[kind]}>
          <Svg width={LINE_SWATCH_WIDTH} height={SWATCH_SIZE}>
            <Line x2="100%" y1="50%" y2="50%" {...getStrokeProps(kind, colors)} />
          </Svg>
        </LegendEntry>
      ))}
      {clippingNote && <LegendEntry label={clippingNote} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md },
  entry: { maxWidth: '100%' },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 3 },
  outline: { borderWidth: 2 },
});
