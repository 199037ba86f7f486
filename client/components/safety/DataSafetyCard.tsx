import type { ReactNode } from 'react';

import { FactList, type Fact } from '@/components/ui/FactList';
import { SectionCard } from '@/components/ui/SectionCard';

const DATA_SAFETY_FACTS: Fact[] = [
  {
    icon: 'lock-outline',
    title: 'Kept on this phone',
    text: 'Your data is encrypted. Only this phone holds the key.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'No account, no tracking',
    text: 'Briskweek never connects to the internet.',
  },
  {
    icon: 'share-variant-outline',
    title: 'You choose what to share',
    text: 'Nothing leaves this phone unless you send it. You can delete all your data in Settings.',
  },
  {
    icon: 'cellphone-remove',
    title: 'Keep your own backup',
    text: 'Save one in Settings, locked with a password. Without it, your data is lost if you change phone or remove the app.',
    isWarning: true,
  },
];

export function DataSafetyCard(): ReactNode {
  return (
    <SectionCard>
      <FactList facts={DATA_SAFETY_FACTS} />
    </SectionCard>
  );
}
