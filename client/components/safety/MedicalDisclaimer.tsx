import type { ReactNode } from 'react';

import { FactList, type Fact } from '@/components/ui/FactList';
import { PRODUCT_DISCLAIMER } from '@/domain/education/disclaimers';

const DISCLAIMER_FACTS: Fact[] = [
  {
    icon: 'school-outline',
    title: 'Not medical advice',
    text: `${PRODUCT_DISCLAIMER} Its figures are estimates.`,
  },
  {
    icon: 'account-heart-outline',
    title: 'Ask your care team first',
    text: 'Talk to them before you change how you exercise. This matters most after surgery on your abdomen, with a stoma, or with nerve damage (neuropathy).',
  },
  {
    icon: 'hand-back-right-outline',
    title: 'Know when to stop',
    text: 'Stop and get medical help if you have chest pain or a racing heart. Do the same if you feel dizzy, find it hard to breathe, or have unusual bone or muscle pain.',
    isWarning: true,
  },
];

export function MedicalDisclaimer(): ReactNode {
  return <FactList facts={DISCLAIMER_FACTS} />;
}
