import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { trimToNull } from '../../../shared/domain/text';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

interface RequestValues {
  flatId: string;
  title: string;
  description: string;
  fileId: string | null;
}

export function useRaiseRequestForm(flatId: string): FormModel<RequestValues> {
  const { t } = useTranslation('requests');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm<RequestValues>({
    defaultValues: { flatId, title: '', description: '', fileId: null },
  });

  const mutation = useApiMutation({
    event: 'requestsChanged',
    sendRequest: (values: RequestValues, headers) =>
      api.createRequest({
        query,
        headers,
        body: { ...values, description: trimToNull(values.description) },
      }),
    onSuccess: () => closeWithToast(t('raise.sent')),
  });

  return buildFormModel(form, mutation);
}
