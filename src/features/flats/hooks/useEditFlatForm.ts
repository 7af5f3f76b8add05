import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { pickChangedFields } from '../../../shared/domain/changes';
import { INDIA_CALLING_CODE, isPhoneEmpty } from '../../../shared/domain/phone';
import { trimToNull } from '../../../shared/domain/text';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Flat } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useFieldErrorHandler } from '../../../shared/ui/forms/useFieldErrorHandler';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

interface FlatValues {
  blockId: string | null;
  number: string;
  ownerName: string;
  ownerPhone: string;
}

export function useEditFlatForm(flat: Flat): FormModel<FlatValues> {
  const { t } = useTranslation('flats');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm<FlatValues>({
    defaultValues: {
      blockId: flat.blockId,
      number: flat.number,
      ownerName: flat.ownerName ?? '',
      ownerPhone: flat.ownerPhone ?? INDIA_CALLING_CODE,
    },
  });

  const mutation = useApiMutation({
    event: 'flatsChanged',
    sendRequest: (values: FlatValues) => {
      const ownerName = trimToNull(values.ownerName);
      const ownerPhone = isPhoneEmpty(values.ownerPhone) ? null : values.ownerPhone;
      return api.updateFlat({
        query,
        path: { id: flat.id },
        body: pickChangedFields(flat, { ...values, ownerName, ownerPhone }),
      });
    },
    onSuccess: ({ label }) => closeWithToast(t('outcomes.saved', { label })),
    errorHandlers: { flat_number_duplicate: useFieldErrorHandler(form, 'number') },
  });

  return buildFormModel(form, mutation);
}
