import type { ReactNode } from 'react';

import { EditorField } from './EditorField';
import type { FormHandlers } from './types';

interface OverrideFieldProps extends FormHandlers {
  value: string;
  error: string | undefined;
}

export function OverrideField(props: OverrideFieldProps): ReactNode {
  return (
    <EditorField
      field="metOverride"
      label="Your own MET"
      unit="MET"
      hint="Used instead of calories and the table. Leave it blank if you are not sure."
      {...props}
    />
  );
}
