import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount, formatRupees, parseValidAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { ApiError } from '../../../shared/infrastructure/api/ApiError';
import type { Due } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useDueLabel } from '../../payments';

interface DueValues {
  amount: string;
  waived: boolean;
}

function buildDueValues({ amount, waived }: Due): DueValues {
  return { amount: formatRupees(amount), waived };
}

function getDueById(dues: Due[], id: string): Due {
  const due = dues.find(candidate => candidate.id === id);
  if (!due) {
    throw new ApiError('not_found', `Due ${id} is not among the dues of its month`);
  }
  return due;
}

export function useDueForm(due: Due): FormModel<DueValues> & { isWaived: boolean } {
  const { t } = useTranslation('dues');
  const label = useDueLabel()(due);
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues: buildDueValues(due) });
  const { record, reloadRecord } = useEditedRecord({
    form,
    source: due,
    buildValues: buildDueValues,
    fetchLatest: async ({ id, flatId, month }) => {
      const { data } = await api.listDues({ query: { ...query, flatId, month } });
      return { data: getDueById(data.items, id) };
    },
  });

  // Sending `waived: true` again would make an automatic waiver permanent.
  const mutation = useApiMutation({
    event: 'duesChanged',
    reloadRecord,
    sendRequest: ({ amount, waived }: DueValues, headers) =>
      api.updateDue({
        query,
        headers,
        path: { id: due.id },
        body: {
          version: record.version,
          amount: waived ? undefined : parseValidAmount(amount),
          waived: waived === record.waived ? undefined : waived,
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
