import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';

/** Displays arithmetic, with a line break allowed only before an operator. */
export function ExpressionText({
  expression,
  testID,
}: {
  expression: string;
  testID?: string;
}): ReactNode {
  return (
    <AppText variant="mono" testID={testID}>
      {expression.replace(/ (?![×÷+])/g, '\u00A0')}{' '}
    </AppText>
  );
}
