import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import type { FlatCellError } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';

export function useCellErrorMessage(): (error: FlatCellError) => string {
  const { t } = useTranslation('imports');

  return useCallback(
    ({ code }) =>
      t(`flats.cellErrors.${code}`, {
        maxAmount: formatAmount(LIMITS.maxAmount),
        maxLength: LIMITS.maxNameLength,
      }),
    [t],
  );
}
