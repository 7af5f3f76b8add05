import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/ui/components/Section';
import type { Invitee } from '../domain/invitee';
import { InviteCard } from './InviteCard';

export function InviteSection({ invitees }: { invitees: Invitee[] }): ReactElement | null {
  const { t } = useTranslation('members');
  if (invitees.length === 0) {
    return null;
  }

  return (
    <Section title={t('invite.waiting')}>
      {invitees.map(invitee => (
        <InviteCard key={invitee.phone} invitee={invitee} />
      ))}
    </Section>
  );
}
