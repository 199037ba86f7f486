import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Column } from '@/components/ui/FlexLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { isDateInWeek } from '@/domain/calendar/weeks';
import { BREAK_LABELS, BREAK_REASONS } from '@/domain/week/weekBreak';
import type { PlannedWeek } from '@/domain/week/weekPlan';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/useReportedAction';
import { useSetSnackbar } from '@/hooks/useSnackbar';
import { useAppContext, useToday } from '@/store/selectors';
import { setWeekBreak } from '@/usecases/week/setWeekBreak';

interface BreakDialogProps {
  week: PlannedWeek;
  onClose: () => void;
}

export function BreakDialog({ week, onClose }: BreakDialogProps): ReactNode {
  const context = useAppContext();
  const setSnackbar = useSetSnackbar();
  const { weekStartDate } = week.summary;
  const today = useToday();
  const weekRange = formatWeekRange(weekStartDate, today);
  const [reason, setReason] = useState(week.breakReason);
  const { runAction, hasFailed } = useAsyncAction('setWeekBreak', async () => {
    await setWeekBreak(context, weekStartDate, reason);
    setSnackbar({ text: `${weekRange} is ${reason ? 'marked as' : 'no longer'} a break.` });
    onClose();
  });

  return (
    <ConfirmDialog
      title={`Break: ${weekRange}`}
      message="The week is left out of your averages. Its workouts and total still show."
      confirmLabel="Save"
      isConfirmDisabled={reason === week.breakReason}
      onConfirm={runAction}
      onCancel={onClose}
    >
      <Column role="radiogroup" aria-label="Reason">
        {[...BREAK_REASONS, null].map((option) => (
          <SelectionRow
            key={option}
            role="radio"
            title={option ? BREAK_LABELS[option] : 'No break'}
            isChecked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Column>
      {isDateInWeek(today, weekStartDate) && (
        <AppText variant="caption" color="textMuted">
          For an earlier week, open it from History.
        </AppText>
      )}
      {hasFailed && <InlineNotice tone="error" message={SAVE_FAILURE_MESSAGE} />}
    </ConfirmDialog>
  );
}
