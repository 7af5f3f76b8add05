import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../shared/application/sessionContext';
import { joinDetails } from '../../../shared/domain/text';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { SearchableList } from '../../../shared/ui/layout/SearchableList';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useMembersQuery } from '../../members';
import { listSuccessors, type Successor } from '../domain/successors';

function SuccessorRow({ successor }: { successor: Successor }): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const { name, isAdmin, flatLabels } = successor;

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(isAdmin ? t('roles.admin') : null, flatLabels.join(', '))}
      leading={<Avatar name={name} />}
      onPress={() => navigation.navigate('ReviewHandover', { successor })}
    />
  );
}

function NoSuccessorsState(): ReactElement {
  const { t } = useTranslation('handover');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={UsersRound}
      title={t('successor.emptyTitle')}
      message={t('successor.emptyMessage')}
      action={{ label: t('successor.invite'), onPress: () => navigation.navigate('Members') }}
    />
  );
}

export function ChooseSuccessorScreen(): ReactElement {
  const { t } = useTranslation(['handover', 'members']);
  const session = useSession();

  return (
    <Screen header={<ScreenHeader title={t('successor.title')} />}>
      <QueryBoundary query={useMembersQuery()}>
        {({ items }) => (
          <SearchableList
            canRefresh
            items={listSuccessors(items, session?.userId)}
            getKey={successor => successor.userId}
            searchPlaceholder={t('members:searchPlaceholder')}
            getSearchValues={({ name, flatLabels }) => [name, ...flatLabels]}
            renderRow={successor => <SuccessorRow successor={successor} />}
            emptyState={<NoSuccessorsState />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
