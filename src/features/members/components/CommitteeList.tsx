import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Notice } from '../../../shared/ui/components/Notice';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useMembersQuery } from '../hooks/queries';
import { MemberRow } from './MemberRow';

/** Includes former admins without a flat, who appear in no other list. */
export function CommitteeList(): ReactElement {
  const { t } = useTranslation('members');

  return (
    <QueryBoundary query={useMembersQuery()} skeleton={{ rowCount: 3 }}>
      {({ items }) => {
        const admins = items.filter(({ role }) => role === 'admin');
        const formerAdmins = items.filter(
          ({ role, flats }) => role === 'resident' && flats.length === 0,
        );
        return (
          <ScrollContent canRefresh>
            <RowGroup>
              {[...admins, ...formerAdmins].map(member => (
                <MemberRow key={member.userId} member={member} />
              ))}
            </RowGroup>
            <Notice icon={Info} message={t('committee.hint')} />
          </ScrollContent>
        );
      }}
    </QueryBoundary>
  );
}
