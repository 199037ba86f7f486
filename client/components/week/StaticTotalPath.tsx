import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

export interface TotalPathProps extends PathProps {
  totalMetH: number;
  /** A worklet that returns the path for a total. */
  createPath: (totalMetH: number) => string;
}

export function StaticTotalPath({
  totalMetH,
  createPath,
  ...pathProps
}: TotalPathProps): ReactNode {
  return <Path d={createPath(totalMetH)} {...pathProps} />;
}
