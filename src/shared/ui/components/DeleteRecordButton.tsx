import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { BusinessEvent } from '../../infrastructure/query/cacheKeys';
import { useApiMutation, type IdempotencyHeaders } from '../../infrastructure/query/useApiMutation';
import { useErrorToast } from '../hooks/useErrorToast';
import { useConfirmation } from '../overlays/ConfirmationProvider';
import { useToast } from '../overlays/ToastProvider';
import { Button } from './Button';

interface DeleteRecordButtonProps {
  label: string;
  /** `message` names the consequence. */
  confirmation: { title: string; message: string };
  successMessage: string;
  event: BusinessEvent;
  sendRequest: (headers: IdempotencyHeaders) => Promise<{ data: unknown }>;
}

/** Asks for confirmation, deletes the record of a detail screen, and closes that screen. */
export function DeleteRecordButton({
  label,
  confirmation,
  successMessage,
  event,
  sendRequest,
}: DeleteRecordButtonProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();

  const mutation = useApiMutation({
    event,
    sendRequest: (_input: void, headers) => sendRequest(headers),
    onSuccess: () => {
      // The user can leave the screen while the request is pending.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      showToast(successMessage);
    },
    onError: useErrorToast(),
  });

  return (
    <Button
      variant="destructiveOutline"
      icon={Trash}
      label={label}
      isLoading={mutation.isPending}
      onPress={() =>
        requestConfirmation({
          ...confirmation,
          confirmLabel: label,
          isDestructive: true,
          onConfirm: mutation.submitInput,
        })
      }
    />
  );
}
