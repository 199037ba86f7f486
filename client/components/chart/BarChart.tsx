import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { getZoneColor } from '@/components/zone/zoneColors';
import { getWeeklyZone } from '@/domain/scoring/zones';
import { describeChart } from '@/domain/week/chartText';
import { getPlotFraction, listTargetSegments, type TotalsChart } from '@/domain/week/totalsChart';
import { useColors } from '@/hooks/useAppearance';

import { ChartLegend } from './ChartLegend';
import { BREAK_OPACITY, getStrokeProps, type ChartLine } from './chartLines';

const PLOT_HEIGHT = 140;
const GRID_LABEL_HEIGHT = 22;
/** Space for half of the highest grid label. */
const PLOT_TOP = GRID_LABEL_HEIGHT / 2;
const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
const AXIS_WIDTH = 24;
/** A total of 0 has this height, which distinguishes it from an interval without data. */
const MIN_BAR_HEIGHT = 2;
const BAR_SLOT_FRACTION = 0.66;
const MAX_BAR_PERCENT = 10;

interface BarChartProps {
  chart: TotalsChart;
  /** Drawn in addition to the targets of `chart`. */
  referenceLines?: ChartLine[];
}

export function BarChart({ chart, referenceLines = [] }: BarChartProps): ReactNode {
  const colors = useColors();
  const { bars, gridLines } = chart;
  const slotPercent = 100 / bars.length;
  const barPercent = Math.min(MAX_BAR_PERCENT, slotPercent * BAR_SLOT_FRACTION);
  const gridValues = gridLines.map(({ valueMetH }) => valueMetH);
  const lines = [
    ...listTargetSegments(chart).map((segment): ChartLine => ({ kind: 'target', ...segment })),
    ...referenceLines,
  ];
  const getY = (valueMetH: number): number =>
    PLOT_BOTTOM - getPlotFraction(chart, valueMetH) * PLOT_HEIGHT;

  function renderBar(totalMetH: number, isOutlined: boolean, index: number): ReactNode {
    const color = colors[getZoneColor(getWeeklyZone(totalMetH))];
    const height = Math.max(MIN_BAR_HEIGHT, PLOT_BOTTOM - getY(totalMetH));
    return (
      <Rect
        x={`${(index + 0.5) * slotPercent - barPercent / 2}%`}
        y={PLOT_BOTTOM - height}
        width={`${barPercent}%`}
        height={height}
        rx={Math.min(3, barPercent)}
        fill={isOutlined ? colors.surface : color}
        {...(isOutlined && { stroke: color, strokeWidth: Math.min(2, barPercent) })}
      />
    );
  }

  return (
    <Column accessible role="img" aria-label={describeChart(chart)}>
      <View style={styles.plot}>
        {gridValues.map((gridValue) => (
          <View key={gridValue} style={[styles.gridLabel, { top: getY(gridValue) - PLOT_TOP }]}>
            <AppText variant="label" color="textMuted">
              {gridValue}
            </AppText>
          </View>
        ))}
        <Svg width="100%" height={PLOT_BOTTOM + 4}>
          {gridValues.map((gridValue) => (
            <Rect
              key={gridValue}
              y={getY(gridValue)}
              width="100%"
              height={1}
              fill={colors.border}
            />
          ))}
          {bars.map(({ date, totalMetH, isOutlined, hasBreak }, index) => (
            <Fragment key={date}>
              {hasBreak && (
                <Rect
                  x={`${index * slotPercent}%`}
                  y={PLOT_TOP}
                  width={`${slotPercent}%`}
                  height={PLOT_HEIGHT}
                  fill={colors.outline}
                  opacity={BREAK_OPACITY}
                />
              )}
              {totalMetH !== null && renderBar(totalMetH, isOutlined, index)}
            </Fragment>
          ))}
          {lines.map(({ kind, valueMetH, startIndex, endIndex }) => (
            <Line
              key={`${kind}-${startIndex}`}
              x1={`${startIndex * slotPercent}%`}
              x2={`${endIndex * slotPercent}%`}
              y1={getY(valueMetH)}
              y2={getY(valueMetH)}
              {...getStrokeProps(kind, colors)}
            />
          ))}
        </Svg>
        <Row spaceBetween>
          {[...new Set([bars[0], bars.at(-1)])].map((bar) => (
            <AppText
              key={bar?.date}
              variant="label"
              color="textMuted"
              align="center"
              style={{ minWidth: `${slotPercent}%` }}
            >
              {bar?.label}
            </AppText>
          ))}
        </Row>
      </View>
      <ChartLegend chart={chart} lines={lines} />
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { paddingLeft: AXIS_WIDTH },
  gridLabel: { position: 'absolute', left: 0, height: GRID_LABEL_HEIGHT, justifyContent: 'center' },
});
