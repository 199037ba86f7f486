import type { ReactNode } from 'react';

import { EmergencyCard } from '@/components/safety/EmergencyCard';
import { MedicalDisclaimer } from '@/components/safety/MedicalDisclaimer';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import {
  EMERGENCY_ADVICE,
  PRECAUTION_ADVICE,
  URGENT_ADVICE,
  type SafetyGroup,
} from '@/domain/education/safetyAdvice';

import { TopicCard } from './TopicCard';

function StatementList({ group }: { group: SafetyGroup }): ReactNode {
  return (
    <Column role="list" gap="lg">
      {group.statements.map(({ subject, advice, source }) => (
        <Column key={subject} role="listitem" gap="none">
          <AppText variant="bodyStrong">{subject}</AppText>
          {advice !== undefined && <AppText>{advice}</AppText>}
          <AppText variant="caption" color="textMuted">
            Source: {source}
          </AppText>
        </Column>
      ))}
    </Column>
  );
}

export function SafetySection(): ReactNode {
  return (
    <>
      <EmergencyCard headingLevel={3}>
        <StatementList group={EMERGENCY_ADVICE} />
      </EmergencyCard>
      {[URGENT_ADVICE, PRECAUTION_ADVICE].map((group) => (
        <TopicCard key={group.title} title={group.title}>
          <StatementList group={group} />
        </TopicCard>
      ))}
      <TopicCard title="What this app cannot do">
        <MedicalDisclaimer />
        <AppText>
          These lists are not complete. If anything worries you, call your care team.
        </AppText>
      </TopicCard>
    </>
  );
}
