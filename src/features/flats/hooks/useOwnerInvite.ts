import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { formatPhone } from '../../../shared/domain/phone';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { FlatDetail, JoinCode } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useShareText } from '../../../shared/ui/hooks/useShareText';

interface OwnerInvite {
  isIssuing: boolean;
  issueCode: () => void;
  shareCode: (joinCode: JoinCode) => void;
}

export function useOwnerInvite(flat: FlatDetail, phone: string): OwnerInvite {
  const { t } = useTranslation('flats');
  const api = useApi();
  const building = useBuilding();
  const { formatDate } = useFormatters();
  const shareText = useShareText();

  const mutation = useApiMutation({
    event: 'membershipChanged',
    sendRequest: (_input: void, headers) =>
      api.createJoinCode({
        query: { buildingId: building.id },
        headers,
        body: { role: 'owner', flatId: flat.id, phone },
      }),
    onError: useErrorToast(),
  });

  return {
    isIssuing: mutation.isPending,
    issueCode: mutation.submitInput,
    shareCode: ({ code, expiresAt }) =>
      shareText(
        t('ownerCode.invite', {
          buildingName: building.name,
          flatLabel: flat.label,
          phone: formatPhone(phone),
          code,
          date: formatDate(getCalendarDate(expiresAt)),
        }),
      ),
  };
}
