import { useTranslation } from 'react-i18next';
import { useSession, useSessionStore } from '../../../shared/application/sessionContext';
import { useUnsentItemStore } from '../../../shared/application/unsentItemsContext';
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
  const { t } = useTranslation(['account', 'caretaker']);
  const api = useApi();
  const sessionStore = useSessionStore();
  const userId = useSession()?.userId;
  const unsentItemStore = useUnsentItemStore();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();

  const mutation = useApiMutation({
    sendRequest: () => api.deleteAccount(),
    onSuccess: async () => {
      await sessionStore.endSession();
      if (userId) {
        await unsentItemStore.eraseUserData(userId);
      }
      showToast(t('deleteAccount.done'));
    },
  });

  async function confirmDeletion(): Promise<void> {
    const unsentCount = await unsentItemStore.countUnsentItems();
    const message = t('deleteAccount.message');
    const unsentWarning = t('caretaker:account.deleteWithUnsent', { unsentCount });

    requestConfirmation({
      title: t('deleteAccount.title'),
      message: unsentCount > 0 ? `${unsentWarning}\n\n${message}` : message,
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
      onConfirm: mutation.submitInput,
    });
  }

  return { mutation, confirmDeletion };
}
