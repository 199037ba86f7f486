import type { ReactNode } from 'react';

import { FactList, type Fact } from '@/components/ui/FactList';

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
    text: 'A report leaves this phone only when you send it. You can delete all your data in Settings.',
  },
  {
    icon: 'cellphone-remove',
    title: 'There is no backup',
    text: 'Your data does not move to a new phone. It is lost if you remove the app. Save a report to keep a record.',
    isWarning: true,
  },
];

export function DataSafetyFacts(): ReactNode {
  return <FactList facts={DATA_SAFETY_FACTS} />;
}
