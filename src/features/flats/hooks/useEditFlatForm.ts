import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Flat, OwnerChange } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useFieldErrorHandler } from '../../../shared/ui/forms/useFieldErrorHandler';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useDisclosure, type Disclosure } from '../../../shared/ui/hooks/useDisclosure';
import {
  buildFlatChanges,
  buildFlatValues,
  isPossibleSale,
  type FlatValues,
} from '../domain/flatValues';

interface EditFlatFormModel extends FormModel<FlatValues> {
  ownerChangeSheet: Disclosure;
  submitOwnerChange: (ownerChange: OwnerChange) => void;
}

export function useEditFlatForm(flat: Flat): EditFlatFormModel {
  const { t } = useTranslation('flats');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const ownerChangeSheet = useDisclosure();
  const form = useForm({ defaultValues: buildFlatValues(flat) });

  const mutation = useApiMutation({
    event: 'flatsChanged',
    sendRequest: (values: FlatValues) =>
      api.updateFlat({ query, path: { id: flat.id }, body: buildFlatChanges(flat, values) }),
    onSuccess: ({ label }) => closeWithToast(t('outcomes.saved', { label })),
    errorHandlers: {
      flat_number_duplicate: useFieldErrorHandler(form, 'number'),
      invitee_is_caretaker: useFieldErrorHandler(form, 'ownerPhone'),
    },
  });

  function submitInput(values: FlatValues): void {
    if (isPossibleSale(flat, values)) {
      ownerChangeSheet.open();
    } else {
      mutation.submitInput(values);
    }
  }

  return {
    ...buildFormModel(form, { ...mutation, submitInput }),
    ownerChangeSheet,
    submitOwnerChange: ownerChange => mutation.submitInput({ ...form.getValues(), ownerChange }),
  };
}
