import { useCallback, useState } from 'react';

import type { FormErrors } from '@/domain/workout/workoutEvaluation';
import { setFieldText, type TextFieldName } from '@/domain/workout/workoutForm';

import type { UpdateForm } from './useWorkoutForm';

interface VisibleErrors {
  visibleErrors: FormErrors;
  changeText: (field: TextFieldName, text: string) => void;
  revealErrors: () => void;
}

/** Hides the error of the field being typed in, until `revealErrors` runs on blur or on Save. */
export function useVisibleErrors(errors: FormErrors, updateForm: UpdateForm): VisibleErrors {
  const [typingField, setTypingField] = useState<TextFieldName | null>(null);
  return {
    visibleErrors: typingField ? { ...errors, [typingField]: undefined } : errors,
    changeText: useCallback(
      (field, text) => {
        setTypingField(field);
        updateForm((form) => setFieldText(form, field, text));
      },
      [updateForm],
    ),
    revealErrors: useCallback(() => setTypingField(null), []),
  };
}
