import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function OnboardingScreen(): ReactNode {
  return <ScreenLayout header={<ScreenHeader title="Onboarding" />}>{null}</ScreenLayout>;
}
