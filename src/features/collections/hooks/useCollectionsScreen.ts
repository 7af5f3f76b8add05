import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Month } from '../../../shared/domain/calendar';
import type { FlatCollection } from '../../../shared/infrastructure/api/generated';
import type { ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { useSelection, type Selection } from '../../../shared/ui/hooks/useSelection';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useFlatSearch, type FlatSearch } from '../../flats';
import { filterByStatus, isCollectable, type StatusFilter } from '../domain/statusFilter';
import { useCollectionsQuery } from './useCollectionsQuery';

/** Another screen passes these to open the current month without filters. */
export type CollectionsParams = { shouldReset: true } | undefined;

export interface CollectionsViewModel {
  query: ApiQuery<FlatCollection[]>;
  month: Month;
  search: FlatSearch;
  statusFilter: StatusFilter;
  selection: Selection;
  /** After the text and block filters. The status chips count these. */
  searchedFlats: FlatCollection[];
  visibleFlats: FlatCollection[];
  /** Includes selected flats that the filters hide. */
  selectedFlats: FlatCollection[];
  changeMonth: (month: Month) => void;
  setStatusFilter: (filter: StatusFilter) => void;
  clearFilters: () => void;
}

export function useCollectionsScreen(params: CollectionsParams): CollectionsViewModel {
  const currentMonth = useCurrentMonth();
  const [selectedMonth, setSelectedMonth] = useState<Month | null>(null);
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const month = selectedMonth ?? currentMonth;
  const query = useCollectionsQuery(month);
  const search = useFlatSearch(query.data);

  const collectableIds = useMemo(
    () => (query.data ?? []).filter(isCollectable).map(flat => flat.flatId),
    [query.data],
  );
  const selection = useSelection(collectableIds);

  const { matchesFlat } = search;
  const searchedFlats = useMemo(
    () => (query.data ?? []).filter(flat => matchesFlat(flat, flat.flatLabel)),
    [query.data, matchesFlat],
  );

  function changeMonth(nextMonth: Month): void {
    setSelectedMonth(nextMonth === currentMonth ? null : nextMonth);
    selection.clearSelection();
  }

  function clearFilters(): void {
    search.clearSearch();
    setStatusFilter('all');
  }

  const applyParams = useEffectEvent((nextParams: CollectionsParams) => {
    if (nextParams?.shouldReset) {
      changeMonth(currentMonth);
      clearFilters();
    }
  });
  useEffect(() => applyParams(params), [params]);

  return {
    query,
    month,
    search,
    statusFilter,
    selection,
    searchedFlats,
    visibleFlats: filterByStatus(searchedFlats, statusFilter),
    selectedFlats: (query.data ?? []).filter(flat => selection.selectedIds.has(flat.flatId)),
    changeMonth,
    setStatusFilter,
    clearFilters,
  };
}
