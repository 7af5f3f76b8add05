import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { INDIA_CALLING_CODE } from '../../../shared/domain/phone';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Flat } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useFieldErrorHandler } from '../../../shared/ui/forms/useFieldErrorHandler';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

interface OwnerValues {
  ownerName: string;
  ownerPhone: string;
}

export function useReplaceOwnerForm(flat: Flat): FormModel<OwnerValues> {
  const { t } = useTranslation('members');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm<OwnerValues>({
    defaultValues: { ownerName: '', ownerPhone: INDIA_CALLING_CODE },
  });

  const mutation = useApiMutation({
    event: 'flatsChanged',
    sendRequest: (values: OwnerValues) =>
      api.updateFlat({
        query,
        path: { id: flat.id },
        body: { ...values, ownerChange: 'new_owner' },
      }),
    onSuccess: ({ ownerName }) => closeWithToast(t('replaceOwner.done', { name: ownerName })),
    errorHandlers: { invitee_is_caretaker: useFieldErrorHandler(form, 'ownerPhone') },
  });

  function submitInput(values: OwnerValues): void {
    if (values.ownerPhone === flat.ownerPhone) {
      form.setError('ownerPhone', { message: t('replaceOwner.sameNumber') }, { shouldFocus: true });
    } else {
      mutation.submitInput(values);
    }
  }

  return buildFormModel(form, { ...mutation, submitInput });
}
