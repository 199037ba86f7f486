import type { ReactNode } from 'react';

import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext } from '@/store/selectors';
import { disconnectHealthSource } from '@/usecases/import/connectHealthSource';

import { RemedyNotice } from './RemedyNotice';
import { useAccessProblem } from './useAccessProblem';

/** Offers the remedy while import is on and the health store cannot be read, or may not be. */
export function HealthAccessNotice(): ReactNode {
  const context = useAppContext();
  const problem = useAccessProblem();
  const turnOffImport = useReportedAction('disconnectHealthSource', () =>
    disconnectHealthSource(context),
  );

  if (!problem) return null;
  return (
    <RemedyNotice
      condition={problem}
      tone={problem === 'unconfirmed' ? 'info' : 'warning'}
      actions={[{ label: 'Turn off import', onPress: turnOffImport }]}
    />
  );
}
