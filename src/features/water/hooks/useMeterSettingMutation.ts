import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

export function useMeterSettingMutation(): ApiMutation<boolean> {
  const { t } = useTranslation('water');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const showToast = useToast();

  return useApiMutation({
    event: 'waterChanged',
    sendRequest: (hasMeters: boolean) => api.updateWaterSettings({ query, body: { hasMeters } }),
    onSuccess: ({ hasMeters }) =>
      showToast(hasMeters ? t('method.meteredSaved') : t('method.equalSaved')),
    onError: useErrorToast(),
  });
}
