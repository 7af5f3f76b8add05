import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlatRate } from '../../../shared/infrastructure/api/generated';
import { Checkbox } from '../../../shared/ui/components/Checkbox';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { SelectAllButton } from '../../../shared/ui/components/SelectAllButton';
import type { Selection } from '../../../shared/ui/hooks/useSelection';
import { CardList } from '../../../shared/ui/layout/CardList';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import { FlatSearchBar, NoFlatsState, useFlatSearch } from '../../flats';

interface FlatChecklistProps {
  flats: FlatRate[];
  selection: Selection;
  renderTrailing?: (flat: FlatRate) => ReactNode;
}

export function FlatChecklist({
  flats,
  selection,
  renderTrailing,
}: FlatChecklistProps): ReactElement {
  const { t } = useTranslation(['dues', 'collections']);
  const search = useFlatSearch(flats);
  const visibleFlats = flats.filter(flat => search.matchesFlat(flat, flat.flatLabel));
  const visibleIds = visibleFlats.map(flat => flat.flatId);

  function renderRow(flat: FlatRate): ReactElement {
    const isSelected = selection.selectedIds.has(flat.flatId);
    const toggleFlat = (): void => selection.toggleId(flat.flatId);
    return (
      <View className={`flex-row ${isSelected ? 'bg-selection' : 'bg-card'}`}>
        <Checkbox
          label={t('collections:selectFlat', { flatLabel: flat.flatLabel })}
          isChecked={isSelected}
          onToggle={toggleFlat}
        />
        <View className="-ml-2 flex-1">
          <ListRow
            title={flat.flatLabel}
            subtitle={flat.ownerName}
            trailing={renderTrailing?.(flat)}
            hasChevron={false}
            onPress={toggleFlat}
          />
        </View>
      </View>
    );
  }

  return (
    <>
      <FlatSearchBar search={search} />
      <CardList
        canRefresh
        items={visibleFlats}
        getKey={flat => flat.flatId}
        renderRow={renderRow}
        header={
          visibleFlats.length > 0 ? (
            <SectionHeader
              title={t('flatCount', { count: visibleFlats.length })}
              action={<SelectAllButton ids={visibleIds} selection={selection} />}
            />
          ) : null
        }
        emptyState={
          flats.length > 0 ? (
            <NoResultsState onClearFilters={search.clearSearch} />
          ) : (
            <NoFlatsState />
          )
        }
      />
    </>
  );
}
