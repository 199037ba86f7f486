import type { FormErrors, FormEvaluation } from '@/domain/workout/workoutEvaluation';
import type { FormFieldName, WorkoutForm } from '@/domain/workout/workoutForm';
import type { FieldController } from '@/hooks/useFormFields';

export type UpdateForm = (update: (form: WorkoutForm) => WorkoutForm) => void;
export type FocusTarget = FormFieldName | 'detailsToggle';

/** Both are referentially stable, so that a keystroke renders only its own field. */
export interface FormHandlers {
  controller: FieldController<FocusTarget>;
  updateForm: UpdateForm;
}

export interface FormSectionProps extends FormHandlers {
  form: WorkoutForm;
  evaluation: FormEvaluation;
  visibleErrors: FormErrors;
}
