import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { CreateSplitData, Split } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import type { EditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

/** Replaces `split`, or creates a split when it is undefined. */
export function useSaveSplitMutation({
  record: split,
  reloadRecord,
}: EditedRecord<Split | undefined>): ApiMutation<CreateSplitData['body']> {
  const { t } = useTranslation('splits');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();

  return useApiMutation({
    event: 'splitsChanged',
    awaitedResource: 'splits',
    reloadRecord,
    sendRequest: (body: CreateSplitData['body'], headers) =>
      split
        ? api.updateSplit({
            query,
            headers,
            path: { id: split.id },
            body: { ...body, version: split.version },
          })
        : api.createSplit({ query, headers, body }),
    onSuccess: () => closeWithToast(t('form.saved')),
  });
}
