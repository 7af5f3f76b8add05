import { useMemo, useState } from 'react';
import type { Household } from '../../../shared/infrastructure/api/generated';
import type { ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { useFlatSearch, type FlatSearch } from '../../flats';
import { useHouseholdsQuery } from './queries';

export const JOIN_FILTERS = ['all', 'notJoined', 'joined'] as const;

type JoinFilter = (typeof JOIN_FILTERS)[number];

interface HouseholdListModel {
  query: ApiQuery<Household[]>;
  search: FlatSearch;
  filter: JoinFilter;
  householdsByFilter: Record<JoinFilter, Household[]>;
  setFilter: (filter: JoinFilter) => void;
  clearFilters: () => void;
}

export function useHouseholdList(): HouseholdListModel {
  const query = useHouseholdsQuery();
  const search = useFlatSearch(query.data);
  const { matchesFlat } = search;
  const [filter, setFilter] = useState<JoinFilter>('all');

  const householdsByFilter = useMemo(() => {
    const all = (query.data ?? []).filter(household => {
      const residentTexts = household.residents.flatMap(({ name, phone }) => [name ?? '', phone]);
      return [household.label, ...residentTexts].some(text => matchesFlat(household, text));
    });
    return {
      all,
      notJoined: all.filter(({ residents }) => residents.length === 0),
      joined: all.filter(({ residents }) => residents.length > 0),
    };
  }, [query.data, matchesFlat]);

  function clearFilters(): void {
    search.clearSearch();
    setFilter('all');
  }

  return { query, search, filter, householdsByFilter, setFilter, clearFilters };
}
