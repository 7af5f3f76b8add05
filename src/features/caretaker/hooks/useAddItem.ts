import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../shared/application/ports/FileStore';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import type { NewItem } from '../domain/queueEntry';
import { useCaretakerStore } from './useCaretakerStore';

interface ItemInput {
  item: NewItem;
  photo?: LocalFile;
}

/** Writes an item to the queue. It needs no connection, and fails only if the device cannot write. */
export function useAddItem(onSuccess?: () => void): ApiMutation<ItemInput> {
  const { t } = useTranslation('caretaker');
  const store = useCaretakerStore();
  const showToast = useToast();

  return useApiMutation({
    sendRequest: async ({ item, photo }: ItemInput) => ({ data: await store.addItem(item, photo) }),
    onSuccess,
    onError: () => showToast(t('saveFailed'), 'error'),
  });
}
