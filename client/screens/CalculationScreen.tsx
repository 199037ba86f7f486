import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function CalculationScreen(): ReactNode {
  return <ScreenLayout header={<ScreenHeader title="Calculation" />}>{null}</ScreenLayout>;
}
