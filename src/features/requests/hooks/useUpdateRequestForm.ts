import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { MaintenanceRequest } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { buildUpdateBody, buildUpdateValues, type UpdateValues } from '../domain/updateValues';

export function useUpdateRequestForm(request: MaintenanceRequest): FormModel<UpdateValues> {
  const { t } = useTranslation('requests');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues: buildUpdateValues(request, useToday()) });

  const mutation = useApiMutation({
    event: 'requestsChanged',
    sendRequest: (values: UpdateValues, headers) =>
      api.updateRequest({
        query,
        headers,
        path: { id: request.id },
        body: buildUpdateBody(request, values),
      }),
    onSuccess: () => closeWithToast(t('update.saved')),
  });

  return buildFormModel(form, mutation);
}
