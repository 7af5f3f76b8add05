import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../shared/application/AppDependencies';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Building } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import type { FormSubmission } from '../../../shared/ui/forms/FormModel';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

export function useLeaveBuilding(): FormSubmission {
  const { t } = useTranslation('account');
  const api = useApi();
  const { fileStore } = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { id: buildingId, name: buildingName } = useBuilding();

  const mutation = useApiMutation({
    event: 'membershipChanged',
    sendRequest: () => api.leaveBuilding({ query: { buildingId } }),
    onSuccess: () => {
      queryClient.setQueryData<Building[]>(['buildings'], buildings =>
        buildings?.filter(({ id }) => id !== buildingId),
      );
      fileStore.deleteDownloads();
      showToast(t('leave.done', { buildingName }));
    },
  });

  return {
    isDirty: false,
    mutation,
    submitForm: () =>
      requestConfirmation({
        title: t('leave.confirmTitle', { buildingName }),
        message: t('leave.rejoin.text'),
        confirmLabel: t('leave.confirm'),
        isDestructive: true,
        onConfirm: mutation.submitInput,
      }),
  };
}
