import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { trimToNull } from '../../../shared/domain/text';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';

interface UpiIdValues {
  upiId: string;
}

interface UpiIdFormModel extends FormModel<UpiIdValues> {
  requestRemoval: () => void;
}

export function useUpiIdForm(savedUpiId: string | null): UpiIdFormModel {
  const { t } = useTranslation('claims');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const requestConfirmation = useConfirmation();
  // An unedited field follows the server, so saving it never restores a cached ID.
  const form = useForm<UpiIdValues>({
    values: { upiId: savedUpiId ?? '' },
    resetOptions: { keepDirtyValues: true },
  });

  const mutation = useApiMutation({
    event: 'settingsChanged',
    sendRequest: ({ upiId }: UpiIdValues) =>
      api.updateSettings({ query, body: { upiId: trimToNull(upiId) } }),
    onSuccess: ({ upiId }) =>
      closeWithToast(upiId ? t('upiId.saved', { upiId }) : t('upiId.removed')),
  });

  return {
    ...buildFormModel(form, mutation),
    requestRemoval: () =>
      requestConfirmation({
        title: t('upiId.removeTitle'),
        message: t('upiId.removeMessage'),
        confirmLabel: t('upiId.remove'),
        isDestructive: true,
        onConfirm: () => mutation.submitInput({ upiId: '' }),
      }),
  };
}
