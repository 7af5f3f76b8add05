import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { formatPhone } from '../../../shared/domain/phone';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { JoinCode } from '../../../shared/infrastructure/api/generated';
import { useShareText } from '../../../shared/ui/hooks/useShareText';
import type { Invitee } from '../domain/invitee';

export function useShareInvite(): (joinCode: JoinCode, invitee: Invitee) => Promise<void> {
  const { t } = useTranslation('members');
  const building = useBuilding();
  const { formatDate } = useFormatters();
  const shareText = useShareText();

  return ({ code, expiresAt }, { role, flat, phone }) =>
    shareText(
      t(`invite.message.${role}`, {
        buildingName: building.name,
        flatLabel: flat?.label,
        phone: formatPhone(phone),
        code,
        date: formatDate(getCalendarDate(expiresAt)),
      }),
    );
}
