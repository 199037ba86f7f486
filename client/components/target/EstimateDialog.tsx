import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { NumberField } from '@/components/ui/NumberField';
import type { InputErrorCode } from '@/domain/result';
import { formatMetHours } from '@/domain/scoring/rounding';
import { parseWeeklyWalking, WEEKLY_WALKING_RANGE_MINUTES } from '@/domain/week/startingLevel';
import { calculateWalkingMetHours, calculateWalkingMinutes } from '@/domain/week/weekProgress';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { bindField, useFormFields } from '@/hooks/useFormFields';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/useReportedAction';

interface EstimateDialogProps {
  storedMetH: number | null;
  /** Rejects if the write fails. */
  onSave: (levelMetH: number) => Promise<void>;
  onClose: () => void;
}

function getErrorMessage(error: InputErrorCode): string {
  const { min, max } = WEEKLY_WALKING_RANGE_MINUTES;
  return error === 'out-of-range'
    ? `Enter between ${min} and ${max} minutes.`
    : 'Enter whole minutes, such as 90 for an hour and a half.';
}

export function EstimateDialog({ storedMetH, onSave, onClose }: EstimateDialogProps): ReactNode {
  const initialText = storedMetH === null ? '' : String(calculateWalkingMinutes(storedMetH));
  const [text, setText] = useState(initialText);
  const minutes = parseWeeklyWalking(text);
  const levelMetH = minutes.ok ? calculateWalkingMetHours(minutes.value) : null;
  const { visibleErrors, controller, validateForm } = useFormFields(['minutes'], {
    minutes: minutes.ok ? undefined : getErrorMessage(minutes.error),
  });
  const { runAction, hasFailed } = useAsyncAction('setStartingLevel', async () => {
    if (!validateForm() || levelMetH === null) return;
    // `initialText` is rounded to whole minutes, so saving it would change the stored level.
    if (text !== initialText) await onSave(levelMetH);
    onClose();
  });

  return (
    <ConfirmDialog
      hasTextField
      title="Your own estimate"
      message="Think of a usual week before you started."
      confirmLabel="Save starting level"
      onConfirm={runAction}
      onCancel={onClose}
    >
      <NumberField
        label="Minutes of walking a week"
        unit="minutes"
        keyboardType="number-pad"
        value={text}
        error={visibleErrors.minutes}
        hint={
          levelMetH === null
            ? 'Enter 0 if you did none.'
            : `That is ${formatMetHours(levelMetH)} MET-hours a week.`
        }
        {...bindField(controller, 'minutes', setText)}
        onSubmitEditing={runAction}
      />
      {hasFailed && <InlineNotice tone="error" message={SAVE_FAILURE_MESSAGE} />}
    </ConfirmDialog>
  );
}
