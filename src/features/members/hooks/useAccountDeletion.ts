import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../../shared/application/sessionContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import {
  useApiMutation,
  type MutationStatus,
} from '../../../shared/infrastructure/query/useApiMutation';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

interface AccountDeletion {
  mutation: MutationStatus;
  confirmDeletion: () => void;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation('members');
  const api = useApi();
  const sessionStore = useSessionStore();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();

  const mutation = useApiMutation({
    sendRequest: () => api.deleteAccount(),
    onSuccess: async () => {
      await sessionStore.endSession();
      showToast(t('deleteAccount.done'));
    },
  });

  return {
    mutation,
    confirmDeletion: () =>
      requestConfirmation({
        title: t('deleteAccount.title'),
        message: t('deleteAccount.message'),
        confirmLabel: t('deleteAccount.confirm'),
        isDestructive: true,
        onConfirm: mutation.submitInput,
      }),
  };
}
