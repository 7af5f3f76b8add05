import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../../shared/application/sessionContext';
import { useUnsentItemStore } from '../../../shared/application/unsentItemsContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation('auth');
  const api = useApi();
  const sessionStore = useSessionStore();
  const unsentItemStore = useUnsentItemStore();
  const requestConfirmation = useConfirmation();

  async function signOut(): Promise<void> {
    // An unreadable keychain entry must not prevent signing out, which deletes it.
    const refreshToken = await sessionStore.getRefreshToken().catch(() => null);
    await sessionStore.endSession();

    // Sign-out also works offline: the device has erased its tokens, and the server expires them.
    if (refreshToken) {
      await api.revokeSession({ body: { refreshToken }, throwOnError: false });
    }
  }

  return async () => {
    const unsentCount = await unsentItemStore.countUnsentItems();
    const hasUnsentItems = unsentCount > 0;

    requestConfirmation({
      title: hasUnsentItems ? t('signOut.unsentTitle') : t('signOut.title'),
      message: hasUnsentItems ? t('signOut.unsentMessage', { unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
      onConfirm: signOut,
    });
  };
}
