import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { MaintenanceRequest } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { buildUpdateBody, buildUpdateValues, type UpdateValues } from '../domain/updateValues';

interface UpdateRequestFormModel extends FormModel<UpdateValues> {
  hasLinkedExpense: boolean;
}

export function useUpdateRequestForm(request: MaintenanceRequest): UpdateRequestFormModel {
  const { t } = useTranslation('requests');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const today = useToday();
  const form = useForm({ defaultValues: buildUpdateValues(request, today) });
  const { record, reloadRecord } = useEditedRecord({
    form,
    source: request,
    buildValues: stored => buildUpdateValues(stored, today),
    fetchLatest: ({ id }) => api.getRequest({ query, path: { id } }),
  });

  const mutation = useApiMutation({
    event: 'requestsChanged',
    awaitedResource: 'requests',
    reloadRecord,
    sendRequest: (values: UpdateValues, headers) =>
      api.updateRequest({
        query,
        headers,
        path: { id: request.id },
        body: buildUpdateBody(record, values),
      }),
    onSuccess: () => closeWithToast(t('update.saved')),
  });

  return { ...buildFormModel(form, mutation), hasLinkedExpense: record.expense !== null };
}
