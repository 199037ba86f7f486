import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FieldError } from '@/components/ui/FieldError';
import { formatWeight } from '@/domain/profile/weight';
import type { WeightUsage } from '@/domain/profile/weightEntry';
import { createWeightForm, validateWeightForm, WEIGHT_FIELDS } from '@/domain/profile/weightForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormFields } from '@/hooks/useFormFields';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/useReportedAction';
import { useAppContext, useProfile } from '@/store/selectors';
import { correctPastWeight } from '@/usecases/profile/pastWeights';

import { WeightFields, WeightUnitChoice } from './WeightFields';
import { formatWeightUsageSentence } from './weightUsageText';

interface PastWeightDialogProps {
  usage: WeightUsage;
  onSaved: (confirmation: string) => void;
  onClose: () => void;
}

export function PastWeightDialog({ usage, onSaved, onClose }: PastWeightDialogProps): ReactNode {
  const context = useAppContext();
  const { weightUnit } = useProfile();
  const [form, setForm] = useState(() => createWeightForm(null, weightUnit));
  const result = validateWeightForm(form);
  const fields = useFormFields(WEIGHT_FIELDS, result.ok ? {} : result.error);

  const submission = useAsyncAction('correctPastWeight', async () => {
    if (!fields.validateForm() || !result.ok) return;
    await correctPastWeight(context, usage, result.value);
    onSaved(
      `${formatWeight(usage.weightKg, weightUnit)} is now ${formatWeight(result.value, weightUnit)}. Its workouts have been worked out again.`,
    );
    onClose();
  });

  return (
    <ConfirmDialog
      hasTextField
      title="Correct a past weight"
      message={`${formatWeightUsageSentence(usage, weightUnit)} What did you weigh then?`}
      confirmLabel={submission.isPending ? 'Saving…' : 'Correct weight'}
      isConfirmDisabled={submission.isPending}
      onConfirm={submission.runAction}
      onCancel={() => {
        if (!submission.isPending) onClose();
      }}
    >
      <WeightUnitChoice form={form} onChange={setForm} />
      <WeightFields form={form} onChange={setForm} fields={fields} />
      <FieldError message={submission.hasFailed ? SAVE_FAILURE_MESSAGE : null} />
    </ConfirmDialog>
  );
}
