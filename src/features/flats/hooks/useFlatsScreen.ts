import { useState } from 'react';
import type { Flat } from '../../../shared/infrastructure/api/generated';
import type { ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { useFlatsQuery } from './queries';
import { useFlatSearch, type FlatSearch } from './useFlatSearch';

interface FlatsViewModel {
  query: ApiQuery<Flat[]>;
  search: FlatSearch;
  visibleFlats: Flat[];
  activeCount: number;
  archivedCount: number;
  isShowingArchived: boolean;
  setIsShowingArchived: (isShowingArchived: boolean) => void;
}

export function useFlatsScreen(): FlatsViewModel {
  const query = useFlatsQuery();
  const search = useFlatSearch(query.data);
  const [isArchiveSelected, setIsShowingArchived] = useState(false);

  const flats = query.data ?? [];
  const archivedCount = flats.filter(flat => flat.archived).length;
  const isShowingArchived = isArchiveSelected && archivedCount > 0;

  return {
    query,
    search,
    visibleFlats: flats.filter(
      flat => flat.archived === isShowingArchived && search.matchesFlat(flat, flat.label),
    ),
    activeCount: flats.length - archivedCount,
    archivedCount,
    isShowingArchived,
    setIsShowingArchived,
  };
}
