import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount, sumAmounts } from '../../../shared/domain/money';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { SelectAllButton } from '../../../shared/ui/components/SelectAllButton';
import { CardList } from '../../../shared/ui/layout/CardList';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import { FlatSearchBar } from '../../flats';
import { filterByStatus, isCollectable, STATUS_FILTERS } from '../domain/statusFilter';
import type { CollectionsViewModel } from '../hooks/useCollectionsScreen';
import { CollectionRow } from './CollectionRow';

function SelectAllHeader({ visibleFlats, selection }: CollectionsViewModel): ReactElement | null {
  const { t } = useTranslation('collections');
  const flats = visibleFlats.filter(isCollectable);
  if (flats.length === 0) {
    return null;
  }

  const flatIds = flats.map(flat => flat.flatId);
  const amount = formatAmount(sumAmounts(flats, flat => flat.remainingAmount));
  return (
    <View className="-mt-2 px-5">
      <SectionHeader
        title={t('toCollect', { amount })}
        action={<SelectAllButton ids={flatIds} selection={selection} />}
      />
    </View>
  );
}

export function CollectionList(viewModel: CollectionsViewModel): ReactElement {
  const { t } = useTranslation('collections');
  const { month, selection } = viewModel;
  const statusOptions = STATUS_FILTERS.map(filter => ({
    value: filter,
    label: `${t(`statuses.${filter}`)} ${filterByStatus(viewModel.searchedFlats, filter).length}`,
  }));

  const filters = (
    <View className="-mx-5">
      <FlatSearchBar search={viewModel.search} />
      <FilterChips
        label={t('status')}
        options={statusOptions}
        value={viewModel.statusFilter}
        onChange={viewModel.setStatusFilter}
      />
      <SelectAllHeader {...viewModel} />
    </View>
  );

  return (
    <CardList
      header={filters}
      items={viewModel.visibleFlats}
      getKey={flat => flat.flatId}
      renderRow={flat => (
        <CollectionRow
          flat={flat}
          month={month}
          isSelected={selection.selectedIds.has(flat.flatId)}
          onToggle={selection.toggleId}
        />
      )}
      emptyState={<NoResultsState onClearFilters={viewModel.clearFilters} />}
      canRefresh
    />
  );
}
