import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { IncomeEntry } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import {
  buildIncomeBody,
  buildIncomeValues,
  buildNewIncomeValues,
  type IncomeValues,
} from '../domain/incomeValues';

/** Updates `entry` if it is given, and creates an entry otherwise. */
export function useIncomeForm(entry?: IncomeEntry): FormModel<IncomeValues> {
  const { t } = useTranslation('income');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const today = useToday();
  const closeWithToast = useCloseWithToast();
  const form = useForm({
    defaultValues: entry ? buildIncomeValues(entry) : buildNewIncomeValues(today),
  });
  const { record, reloadRecord } = useEditedRecord({
    form,
    source: entry,
    buildValues: buildIncomeValues,
    fetchLatest: ({ id }) => api.getIncomeEntry({ query, path: { id } }),
  });

  const mutation = useApiMutation({
    event: 'incomeChanged',
    awaitedResource: 'income',
    reloadRecord,
    sendRequest: (values: IncomeValues, headers) => {
      const body = buildIncomeBody(values);
      return record
        ? api.updateIncomeEntry({
            query,
            headers,
            path: { id: record.id },
            body: { ...body, version: record.version },
          })
        : api.createIncomeEntry({ query, headers, body });
    },
    onSuccess: ({ amount }) => closeWithToast(t('saved', { amount: formatAmount(amount) })),
  });

  return buildFormModel(form, mutation);
}
