import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useFieldErrorHandler } from '../../../shared/ui/forms/useFieldErrorHandler';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { useOpenBuilding } from './useOpenBuilding';

interface JoinValues {
  code: string;
}

export function useJoinForm(): FormModel<JoinValues> {
  const { t } = useTranslation('buildings');
  const api = useApi();
  const openBuilding = useOpenBuilding();
  const showToast = useToast();
  const form = useForm<JoinValues>({ defaultValues: { code: '' } });

  const mutation = useApiMutation({
    event: 'membershipChanged',
    sendRequest: (body: JoinValues, headers) => api.joinBuilding({ body, headers }),
    onSuccess: building => {
      showToast(t('join.joined', { name: building.name }));
      return openBuilding(building);
    },
    errorHandlers: { join_code_invalid: useFieldErrorHandler(form, 'code') },
  });

  return buildFormModel(form, mutation);
}
