import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function AboutScreen(): ReactNode {
  return <ScreenLayout header={<ScreenHeader title="About" />}>{null}</ScreenLayout>;
}
