import { useTranslation } from 'react-i18next';
import {
  useApiMutation,
  type IdempotencyHeaders,
} from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

interface MembershipChangeOptions {
  /** Selects the texts under `changes` in the `members` namespace. */
  kind:
    | 'grantAdmin'
    | 'revokeAdmin'
    | 'stepDown'
    | 'removeMember'
    | 'removeFromFlat'
    | 'reissueCode'
    | 'revokeCode';
  textValues: Record<string, string>;
  sendRequest: (headers: IdempotencyHeaders) => Promise<{ data: unknown }>;
  onSuccess?: () => void;
}

export interface MembershipChange {
  label: string;
  isPending: boolean;
  confirmChange: () => void;
}

/** A write that is confirmed in a sheet and reported in a toast. */
export function useMembershipChange({
  kind,
  textValues,
  sendRequest,
  onSuccess,
}: MembershipChangeOptions): MembershipChange {
  const { t } = useTranslation('members');
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const textOptions = { replace: textValues };

  const mutation = useApiMutation({
    event: 'membershipChanged',
    sendRequest: (_input: void, headers) => sendRequest(headers),
    onSuccess: () => {
      showToast(t(`changes.${kind}.done`, textOptions));
      onSuccess?.();
    },
    onError: useErrorToast(),
  });

  const label = t(`changes.${kind}.action`);
  return {
    label,
    isPending: mutation.isPending,
    confirmChange: () =>
      requestConfirmation({
        title: t(`changes.${kind}.title`, textOptions),
        message: t(`changes.${kind}.message`, textOptions),
        confirmLabel: label,
        isDestructive: kind !== 'grantAdmin' && kind !== 'reissueCode',
        onConfirm: mutation.submitInput,
      }),
  };
}
