import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { EMERGENCY_ADVICE } from '@/domain/education/safetyAdvice';
import { useColors } from '@/hooks/useAppearance';

interface EmergencyCardProps {
  headingLevel: 2 | 3;
  children: ReactNode;
}

export function EmergencyCard({ headingLevel, children }: EmergencyCardProps): ReactNode {
  const colors = useColors();
  return (
    <SectionCard style={{ borderColor: colors.danger }}>
      <AppText variant="heading" color="danger" headingLevel={headingLevel}>
        {EMERGENCY_ADVICE.title}
      </AppText>
      {children}
    </SectionCard>
  );
}
