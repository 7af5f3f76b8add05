import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Flat } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { FlatSearchBar } from '../components/FlatSearchBar';
import { NoFlatsState } from '../components/NoFlatsState';
import { useFlatsScreen } from '../hooks/useFlatsScreen';

function FlatRow({ flat }: { flat: Flat }): ReactElement {
  const { t } = useTranslation('flats');
  const navigation = useNavigation();

  return (
    <ListRow
      title={flat.label}
      subtitle={flat.ownerName ?? t('noOwner')}
      leading={<IconTile icon={DoorClosed} />}
      onPress={() => navigation.navigate('Flat', { flatId: flat.id })}
    />
  );
}

export function FlatsScreen(): ReactElement {
  const { t } = useTranslation(['flats', 'imports']);
  const navigation = useNavigation();
  const { query, search, activeCount, archivedCount, ...viewModel } = useFlatsScreen();
  const hasFlats = activeCount > 0 || viewModel.isShowingArchived;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={query.data && t('flatCount', { count: activeCount })}
          action={
            <PillButton
              icon={Building}
              label={t('blocks.title')}
              onPress={() => navigation.navigate('Blocks')}
            />
          }
        />
      }
      footer={
        hasFlats && (
          <View className="flex-row flex-wrap gap-3">
            <View className="grow">
              <Button
                variant="secondary"
                icon={FileUp}
                label={t('imports:flats.shortTitle')}
                onPress={() => navigation.navigate('ImportFlats')}
              />
            </View>
            <View className="grow">
              <Button
                icon={Plus}
                label={t('add.title')}
                onPress={() => navigation.navigate('AddFlats')}
              />
            </View>
          </View>
        )
      }
    >
      <QueryBoundary query={query}>
        {() => (
          <>
            {hasFlats && <FlatSearchBar search={search} />}
            {archivedCount > 0 && (
              <FilterChips
                label={t('title')}
                options={[
                  { value: false, label: `${t('active')} ${activeCount}` },
                  { value: true, label: `${t('archived')} ${archivedCount}` },
                ]}
                value={viewModel.isShowingArchived}
                onChange={viewModel.setIsShowingArchived}
              />
            )}
            <CardList
              items={viewModel.visibleFlats}
              getKey={flat => flat.id}
              renderRow={flat => <FlatRow flat={flat} />}
              emptyState={
                hasFlats ? <NoResultsState onClearFilters={search.clearSearch} /> : <NoFlatsState />
              }
              canRefresh
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
