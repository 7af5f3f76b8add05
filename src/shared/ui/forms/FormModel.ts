import type { Control, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ApiMutation, MutationStatus } from '../../infrastructure/query/useApiMutation';

export interface FormSubmission {
  isDirty: boolean;
  mutation: MutationStatus;
  /** Validates the fields, and focuses the first invalid one or submits. */
  submitForm: () => void;
}

/** What a form's view-model hook returns: `control` for its fields, the rest for `FormScreen`. */
export interface FormModel<Values extends FieldValues> extends FormSubmission {
  control: Control<Values>;
}

export function buildFormModel<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  mutation: ApiMutation<Values>,
): FormModel<Values> {
  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    mutation,
    submitForm: () => form.handleSubmit(values => mutation.submitInput(values))(),
  };
}
