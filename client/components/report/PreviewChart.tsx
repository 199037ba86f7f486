import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { getZoneColor } from '@/components/zone/zoneColors';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { ReportChart } from '@/domain/report/types';
import { useColors } from '@/hooks/useAppearance';

const PLOT_HEIGHT = 150;
const AXIS_WIDTH = 24;
const BAND_LABEL_HEIGHT = 22;

export function PreviewChart({ chart }: { chart: ReportChart }): ReactNode {
  const colors = useColors();
  const { title, legend, description, bars, bands } = chart;
  return (
    <SectionCard title={title}>
      <View accessible role="img" aria-label={description}>
        <View style={styles.plot}>
          {bands.map(({ threshold, fraction }) => (
            <Row
              key={threshold}
              gap="none"
              style={[styles.band, { bottom: fraction * PLOT_HEIGHT - BAND_LABEL_HEIGHT / 2 }]}
            >
              <AppText variant="label" color="textMuted" style={styles.threshold}>
                {threshold}
              </AppText>
              <View style={[styles.line, { backgroundColor: colors.border }]} />
            </Row>
          ))}
          {bars.map(({ label, total, isInProgress }) => (
            <View key={label} style={styles.slot}>
              {total && (
                <View
                  style={[
                    styles.bar,
                    {
                      height: total.fraction * PLOT_HEIGHT,
                      borderColor: colors[getZoneColor(total.zone)],
                      backgroundColor: colors[isInProgress ? 'surface' : getZoneColor(total.zone)],
                    },
                  ]}
                />
              )}
            </View>
          ))}
        </View>
        <Row spaceBetween style={styles.labels}>
          {[bars[0], bars.at(-1)].map((bar) => (
            <AppText
              key={bar?.label}
              variant="label"
              color="textMuted"
              align="center"
              style={{ minWidth: `${100 / bars.length}%` }}
            >
              {bar?.label}
            </AppText>
          ))}
        </Row>
      </View>
      <AppText variant="caption" color="textMuted">
        {legend}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: PLOT_HEIGHT,
    paddingLeft: AXIS_WIDTH,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  band: { position: 'absolute', left: 0, right: 0, height: BAND_LABEL_HEIGHT },
  threshold: { width: AXIS_WIDTH },
  line: { flex: 1, height: 1 },
  slot: { flex: 1, alignItems: 'center' },
  bar: {
    width: '70%',
    maxWidth: 40,
    borderWidth: 2,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
  },
  labels: { marginLeft: AXIS_WIDTH, marginTop: SPACING.xs },
});
