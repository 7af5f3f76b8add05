import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MutationStatus } from '../../infrastructure/query/useApiMutation';
import { useConfirmation } from '../overlays/ConfirmationProvider';
import { useDiscardQuestion } from '../overlays/useDiscardQuestion';

export interface LeaveGuardOptions {
  isDirty: boolean;
  /** Omitted when the screen passes its input to another screen instead of saving it. */
  mutation?: MutationStatus;
  /** Set on the later steps of a multi-step form, where going back stays on the screen. */
  onStepBack?: () => void;
}

/** The header and Android dispatch `GO_BACK`, and the iOS swipe dispatches `POP`. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Handles the back button, Android back and the iOS swipe while a form has unsaved input. */
export function useLeaveGuard({ isDirty, mutation, onStepBack }: LeaveGuardOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const discardQuestion = useDiscardQuestion();

  const isOutcomeUnknown = mutation?.error?.code === 'server_unreachable';
  const isAlreadySaved = mutation?.error?.code === 'idempotency_key_reused';
  const shouldIntercept =
    isDirty || isOutcomeUnknown || mutation?.isPending || onStepBack !== undefined;

  usePreventRemove(shouldIntercept && !isAlreadySaved, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);

    if (mutation?.hasSucceeded()) {
      leaveScreen();
      return;
    }
    if (mutation?.isPending) {
      return;
    }
    if (onStepBack && BACK_ACTION_TYPES.includes(data.action.type)) {
      onStepBack();
      return;
    }
    requestConfirmation({
      ...discardQuestion,
      ...(isOutcomeUnknown && {
        title: t('unconfirmed.title'),
        message: t('unconfirmed.message'),
        confirmLabel: t('unconfirmed.confirm'),
      }),
      onConfirm: leaveScreen,
    });
  });
}
