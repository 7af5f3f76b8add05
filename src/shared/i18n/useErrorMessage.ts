import { useTranslation } from 'react-i18next';
import type { ApiError, ApiErrorCode } from '../infrastructure/api/ApiError';

type CodedError = { code: ApiErrorCode; details?: ApiError['details'] };

/** A code that was added to the server after this release gets the text of `internal_error`. */
export function useErrorMessage(): (error: CodedError) => string {
  const { t } = useTranslation('errors');

  return ({ code, details }) => {
    const retryAfterMinutes = Math.ceil(Number(details?.retryAfterSeconds ?? 0) / 60);
    return t(code, {
      defaultValue: t('internal_error'),
      replace: { ...details, retryAfterMinutes },
    });
  };
}
