import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { PRODUCT_DISCLAIMER } from '@/domain/education/disclaimers';

export function MedicalDisclaimer(): ReactNode {
  return (
    <AppText>
      {PRODUCT_DISCLAIMER} It gives estimates, not medical advice.{' '}
      <AppText variant="bodyStrong">Ask your care team before you change how you exercise.</AppText>
    </AppText>
  );
}
