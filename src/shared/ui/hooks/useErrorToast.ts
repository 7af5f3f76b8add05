import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { ApiError } from '../../infrastructure/api/ApiError';
import { useToast } from '../overlays/ToastProvider';

/** Reports the failure of an action that has no form to show it in. */
export function useErrorToast(): (error: ApiError) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return error => showToast(getErrorMessage(error), 'error');
}
