import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function WorkoutEditorScreen(): ReactNode {
  return <ScreenLayout header={<ScreenHeader title="WorkoutEditor" />}>{null}</ScreenLayout>;
}
