import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../shared/application/sessionContext';
import { formatPhone } from '../../../shared/domain/phone';
import { joinDetails } from '../../../shared/domain/text';
import type { Contact } from '../../../shared/infrastructure/api/generated';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { CallButton } from '../../../shared/ui/components/CallButton';
import { ListRow } from '../../../shared/ui/components/ListRow';

export function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation('contacts');
  const isCurrentUser = useSession()?.userId === contact.userId;
  const { phone } = contact;
  const name = contact.name ?? t('unnamed');
  const roleText = joinDetails(contact.isAdmin && t('committee'), contact.flatLabels.join(', '));
  const phoneText = phone ? formatPhone(phone) : t('numberHidden');

  return (
    <ListRow
      title={name}
      subtitle={`${roleText}\n${phoneText}`.trim()}
      leading={<Avatar name={name} />}
      trailing={phone && !isCurrentUser ? <CallButton name={name} phone={phone} /> : null}
    />
  );
}
