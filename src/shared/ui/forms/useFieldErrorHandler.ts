import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { ApiError } from '../../infrastructure/api/ApiError';

/** Returns an entry for `errorHandlers` that shows the server's refusal under the field. */
export function useFieldErrorHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldName: FieldPath<Values>,
): (error: ApiError) => void {
  const getErrorMessage = useErrorMessage();
  return error =>
    form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
}
