import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Notice } from '../../../shared/ui/components/Notice';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { buildInvitees } from '../domain/invitee';
import { useMembersQuery } from '../hooks/queries';
import { InviteSection } from './InviteSection';
import { MemberRow } from './MemberRow';

export function CaretakerList(): ReactElement {
  const { t } = useTranslation('members');

  return (
    <QueryBoundary query={useMembersQuery()} skeleton={{ rowCount: 2 }}>
      {({ items, caretakerInvites }) => {
        const caretakers = items.filter(({ role }) => role === 'caretaker');
        return (
          <ScrollContent canRefresh>
            {caretakers.length > 0 && (
              <RowGroup>
                {caretakers.map(member => (
                  <MemberRow key={member.userId} member={member} />
                ))}
              </RowGroup>
            )}
            <InviteSection invitees={buildInvitees({ role: 'caretaker' }, caretakerInvites)} />
            {caretakers.length + caretakerInvites.length === 0 ? (
              <EmptyState
                icon={ShieldUser}
                title={t('caretakers.emptyTitle')}
                message={t('invite.access.caretaker')}
              />
            ) : (
              <Notice icon={EyeOff} message={t('invite.access.caretaker')} />
            )}
          </ScrollContent>
        );
      }}
    </QueryBoundary>
  );
}
