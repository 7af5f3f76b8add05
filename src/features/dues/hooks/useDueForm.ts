import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount, formatRupees, parseValidAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Due } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useDueLabel } from '../../payments';

interface DueValues {
  amount: string;
  waived: boolean;
}

export function useDueForm(due: Due): FormModel<DueValues> & { isWaived: boolean } {
  const { t } = useTranslation('dues');
  const label = useDueLabel()(due);
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm<DueValues>({
    values: { amount: formatRupees(due.amount), waived: due.waived },
    resetOptions: { keepDirtyValues: true },
  });

  // Sending `waived: true` again would make an automatic waiver permanent.
  const mutation = useApiMutation({
    event: 'duesChanged',
    sendRequest: ({ amount, waived }: DueValues, headers) =>
      api.updateDue({
        query,
        headers,
        path: { id: due.id },
        body: {
          version: due.version,
          amount: waived ? undefined : parseValidAmount(amount),
          waived: waived === due.waived ? undefined : waived,
        },
      }),
    onSuccess: ({ waived, amount }) =>
      closeWithToast(
        t(waived ? 'edit.waived' : 'edit.saved', { label, amount: formatAmount(amount) }),
      ),
  });

  return {
    ...buildFormModel(form, mutation),
    isWaived: useWatch({ control: form.control, name: 'waived' }),
  };
}
