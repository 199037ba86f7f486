import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { SPACING } from '@/constants/spacing';
import { getPersonCounts, POPULATION_SIZE, type GroupPercentages } from '@/domain/education/trial';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';

const COLUMN_COUNT = 10;
const CELL_SIZE = 15;
const GRID_SIZE = COLUMN_COUNT * CELL_SIZE;
const DOT_RADIUS = 5.75;
const OUTLINE_WIDTH = 1.2;

/** Returns one path for the dots from `startIndex` to below `endIndex`, to keep the view count low. */
function createDotsPath(startIndex: number, endIndex: number, radius = DOT_RADIUS): string {
  return Array.from({ length: endIndex - startIndex }, (_, offset) => {
    const index = startIndex + offset;
    const left = ((index % COLUMN_COUNT) + 0.5) * CELL_SIZE - radius;
    const centerY = (Math.floor(index / COLUMN_COUNT) + 0.5) * CELL_SIZE;
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${left} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  }).join('');
}

interface GroupGridProps {
  label: string;
  personCount: number;
  /** Dots beyond this count take the accent colour. */
  controlCount: number;
}

function GroupGrid({ label, personCount, controlCount }: GroupGridProps): ReactNode {
  const colors = useColors();
  return (
    <Column grow={!useIsLargeText()} gap="none" style={styles.group}>
      <View style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
          <Path d={createDotsPath(0, controlCount)} fill={colors.textMuted} />
          {personCount > controlCount && (
            <Path d={createDotsPath(controlCount, personCount)} fill={colors.accent} />
          )}
          <Path
            d={createDotsPath(personCount, POPULATION_SIZE, DOT_RADIUS - OUTLINE_WIDTH / 2)}
            fill="none"
            stroke={colors.outline}
            strokeWidth={OUTLINE_WIDTH}
          />
        </Svg>
      </View>
      <AppText variant="bodyStrong">
        {personCount} in {POPULATION_SIZE}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Column>
  );
}

interface OutcomePictogramProps {
  /** Names the outcome in the spoken summary. */
  outcomeLabel: string;
  /** `exercise` must be at least `control`. */
  percentages: GroupPercentages;
}

/** Draws both trial groups as 100 dots each. */
export function OutcomePictogram({ outcomeLabel, percentages }: OutcomePictogramProps): ReactNode {
  const { exercise, control } = getPersonCounts(percentages);
  const Layout = useIsLargeText() ? Column : Row;
  return (
    <Layout
      accessible
      role="img"
      aria-label={`${outcomeLabel}: ${control} in ${POPULATION_SIZE} with advice only, ${exercise} in ${POPULATION_SIZE} with exercise`}
      gap="xl"
    >
      <GroupGrid label="with advice only" personCount={control} controlCount={control} />
      <GroupGrid label="with exercise" personCount={exercise} controlCount={control} />
    </Layout>
  );
}

const styles = StyleSheet.create({
  // Yoga derives a height from aspectRatio before it applies maxWidth, so the parent has the limit.
  group: { maxWidth: 200 },
  grid: { width: '100%', aspectRatio: 1, marginBottom: SPACING.xs },
});
