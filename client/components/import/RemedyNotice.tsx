import type { ComponentProps, ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';

import type { AccessCondition } from './importText';
import { useAccessRemedy } from './useAccessRemedy';

interface RemedyNoticeProps extends Pick<ComponentProps<typeof InlineNotice>, 'tone' | 'actions'> {
  condition: AccessCondition;
}

/** `actions` follow the link that resolves `condition`. */
export function RemedyNotice({ condition, tone, actions = [] }: RemedyNoticeProps): ReactNode {
  const remedy = useAccessRemedy(condition);
  return (
    <InlineNotice tone={tone} message={remedy.message} actions={[...remedy.actions, ...actions]} />
  );
}
