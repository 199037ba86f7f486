import type { ReactNode } from 'react';

import { DataSafetyFacts } from '@/components/safety/DataSafetyFacts';
import { MedicalDisclaimer } from '@/components/safety/MedicalDisclaimer';
import { FactList, type Fact } from '@/components/ui/FactList';
import { Column } from '@/components/ui/FlexLayout';

import { TopicCard } from './TopicCard';

const CONDITION_FACTS: Fact[] = [
  {
    icon: 'weight-lifter',
    title: 'If you have a stoma',
    text: 'Ask your stoma nurse before you lift anything heavy. There is a risk of hernia.',
  },
  {
    icon: 'shoe-print',
    title: 'If you have nerve damage',
    text: 'It can affect your balance. Cycling or swimming may suit you better than uneven ground.',
  },
];

export function SafetySection(): ReactNode {
  return (
    <>
      <TopicCard title="Your safety">
        <Column gap="lg">
          <MedicalDisclaimer />
          <FactList facts={CONDITION_FACTS} />
        </Column>
      </TopicCard>
      <TopicCard title="Your data">
        <DataSafetyFacts />
      </TopicCard>
    </>
  );
}
