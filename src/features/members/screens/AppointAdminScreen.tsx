import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BuildingMember } from '../../../shared/infrastructure/api/generated';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { SearchableList } from '../../../shared/ui/layout/SearchableList';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { MemberRow } from '../components/MemberRow';
import { useAdminRoleChange } from '../hooks/membershipChanges';
import { useMembersQuery } from '../hooks/queries';

function CandidateRow({ member }: { member: BuildingMember }): ReactElement {
  const navigation = useNavigation();
  const { confirmChange } = useAdminRoleChange(member, navigation.goBack);
  return <MemberRow member={member} onPress={confirmChange} />;
}

export function AppointAdminScreen(): ReactElement {
  const { t } = useTranslation(['members', 'buildings']);
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader title={t('committee.add')} subtitle={t('committee.addHint')} />}>
      <QueryBoundary query={useMembersQuery()}>
        {({ items }) => (
          <SearchableList
            canRefresh
            items={items.filter(({ role }) => role === 'resident')}
            getKey={member => member.userId}
            searchPlaceholder={t('searchPlaceholder')}
            getSearchValues={({ name, flats }) => [name, ...flats.map(flat => flat.label)]}
            renderRow={member => <CandidateRow member={member} />}
            emptyState={
              <EmptyState
                icon={UsersRound}
                title={t('committee.noCandidatesTitle')}
                message={t('committee.noCandidatesMessage')}
                action={{
                  label: t('buildings:setup.owners'),
                  onPress: () =>
                    navigation.navigate('Members', { section: 'flats' }, { pop: true }),
                }}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
