import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function ProtocolScreen(): ReactNode {
  return <ScreenLayout header={<ScreenHeader title="Protocol" />}>{null}</ScreenLayout>;
}
