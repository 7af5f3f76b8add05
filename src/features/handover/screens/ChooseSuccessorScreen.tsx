import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import type { Successor } from '../domain/successors';
import { useSuccessorSearch } from '../hooks/useSuccessorSearch';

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
  const { query, hasSuccessors, matches, searchText, setSearchText } = useSuccessorSearch();

  return (
    <Screen header={<ScreenHeader title={t('successor.title')} />}>
      {hasSuccessors && (
        <View className="px-5 pb-3">
          <SearchInput
            placeholder={t('members:searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
      )}
      <QueryBoundary query={query}>
        {() => (
          <CardList
            canRefresh
            items={matches}
            getKey={successor => successor.userId}
            renderRow={successor => <SuccessorRow successor={successor} />}
            emptyState={
              hasSuccessors ? (
                <NoResultsState onClearFilters={() => setSearchText('')} />
              ) : (
                <NoSuccessorsState />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
