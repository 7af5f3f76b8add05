import type { StaticScreenProps } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../shared/application/sessionContext';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { formatPhone } from '../../../shared/domain/phone';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { BuildingMember } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { CallButton } from '../../../shared/ui/components/CallButton';
import { RowGroup } from '../../../shared/ui/components/Card';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { getDisplayName } from '../domain/getDisplayName';
import { useAdminRoleChange, useMemberRemoval } from '../hooks/membershipChanges';
import { useMembersQuery } from '../hooks/queries';
import { useRoleText } from '../hooks/useRoleText';

function MemberActions({ member }: { member: BuildingMember }): ReactElement {
  const isCurrentUser = useSession()?.userId === member.userId;
  const roleChange = useAdminRoleChange(member);
  const removal = useMemberRemoval(member);

  return (
    <>
      {member.role !== 'caretaker' && (
        <Button
          variant="secondary"
          icon={UserRoundCog}
          label={roleChange.label}
          isLoading={roleChange.isPending}
          onPress={roleChange.confirmChange}
        />
      )}
      {!isCurrentUser && (
        <Button
          variant="destructiveOutline"
          icon={UserRoundMinus}
          label={removal.label}
          isLoading={removal.isPending}
          onPress={removal.confirmChange}
        />
      )}
    </>
  );
}

function MemberDetails({ member }: { member: BuildingMember }): ReactElement {
  const { t } = useTranslation('members');
  const { formatDate } = useFormatters();
  const getRoleText = useRoleText();
  const name = getDisplayName(member);

  return (
    <ScrollContent canRefresh>
      <SummaryCard icon={UserRound} tone="accent" title={name} subtitle={getRoleText(member)}>
        {member.flats.map(flat => (
          <DetailRow key={flat.id} label={t(`roles.${flat.role}`)} value={flat.label} />
        ))}
        <DetailRow
          label={t('member.joinedOn')}
          value={formatDate(getCalendarDate(member.joinedAt))}
        />
      </SummaryCard>
      <RowGroup>
        <ListRow
          title={formatPhone(member.phone)}
          leading={<IconTile icon={Smartphone} />}
          trailing={<CallButton name={name} phone={member.phone} />}
        />
      </RowGroup>
      <MemberActions member={member} />
    </ScrollContent>
  );
}

export function MemberScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const { t } = useTranslation('members');

  return (
    <Screen header={<ScreenHeader title={t('member.title')} />}>
      <QueryBoundary query={useMembersQuery()} skeleton={{ hasSummary: true, rowCount: 1 }}>
        {({ items }) => {
          const member = items.find(({ userId }) => userId === route.params.userId);
          return member ? (
            <MemberDetails member={member} />
          ) : (
            <EmptyState
              icon={UserRoundMinus}
              title={t('member.removedTitle')}
              message={t('member.removedMessage')}
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
