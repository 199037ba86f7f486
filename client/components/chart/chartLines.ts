import type { StrokeProps } from 'react-native-svg';

import type { ColorName, ThemeColors } from '@/constants/colors';
import { STARTING_LEVEL_LABEL, TARGET_LABEL } from '@/domain/week/chartText';
import type { LineSegment } from '@/domain/week/totalsChart';

export type LineKind = 'target' | 'average' | 'starting-level';

export interface ChartLine extends LineSegment {
  kind: LineKind;
}

export const BREAK_OPACITY = 0.28;

export const LINE_LABELS: Record<LineKind, string> = {
  target: TARGET_LABEL,
  average: 'Average',
  'starting-level': STARTING_LEVEL_LABEL,
};

/** The dash patterns differ, so that the lines do not depend on colour. */
const LINE_STYLES: Record<LineKind, StrokeProps & { color: ColorName }> = {
  target: { color: 'text', strokeWidth: 2, strokeDasharray: [6, 3] },
  average: { color: 'accent', strokeWidth: 4 },
  'starting-level': { color: 'accent', strokeWidth: 2, strokeDasharray: [2, 2] },
};

export function getStrokeProps(kind: LineKind, colors: ThemeColors): StrokeProps {
  const { color, ...strokeProps } = LINE_STYLES[kind];
  return { stroke: colors[color], ...strokeProps };
}
