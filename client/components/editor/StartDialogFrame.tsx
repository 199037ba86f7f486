import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { DateTimeFrameProps } from '@/services/dateTimePicker/types';

export function StartDialogFrame(props: DateTimeFrameProps): ReactNode {
  return <ConfirmDialog title="When did it start?" confirmLabel="Done" {...props} />;
}
