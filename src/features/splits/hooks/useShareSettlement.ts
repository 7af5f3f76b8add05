import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { SplitShare } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { useParticipantLabels } from './useParticipantLabels';

/** The input is the share's new `settled` value. */
export function useShareSettlement(splitId: string, share: SplitShare): ApiMutation<boolean> {
  const { t } = useTranslation('splits');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const { name } = useParticipantLabels(share);
  const showToast = useToast();

  return useApiMutation({
    event: 'splitsChanged',
    sendRequest: (settled: boolean) =>
      api.setShareSettled({
        query,
        path: { id: splitId, userId: share.userId },
        body: { settled },
      }),
    onSuccess: (_result, settled) =>
      showToast(settled ? t('settle.settled', { name }) : t('settle.reopened', { name })),
    onError: useErrorToast(),
  });
}
