import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../shared/application/AppDependencies';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { formatPhone } from '../../../shared/domain/phone';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { JoinCode } from '../../../shared/infrastructure/api/generated';
import { useShareText } from '../../../shared/ui/hooks/useShareText';
import type { Invitee } from '../domain/invitee';

export function useShareInvite(): (joinCode: JoinCode, invitee: Invitee) => Promise<void> {
  const { t } = useTranslation('members');
  const { appInstallUrl } = useDependencies();
  const building = useBuilding();
  const { formatDate } = useFormatters();
  const shareText = useShareText();

  return ({ code, expiresAt }, { role, flat, phone }) => {
    const date = formatDate(getCalendarDate(expiresAt));
    // The code comes last, where `extractJoinCode` expects it.
    const paragraphs = [
      t(`invite.message.${role}`, { buildingName: building.name, flatLabel: flat?.label }),
      appInstallUrl ? t('invite.installLink', { url: appInstallUrl }) : t('invite.installHint'),
      t('invite.instructions', { phone: formatPhone(phone), date }),
      code,
    ];
    return shareText(paragraphs.join('\n\n'));
  };
}
