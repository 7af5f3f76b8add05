import { useState } from 'react';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useSession } from '../../../shared/application/sessionContext';
import { matchesSearch } from '../../../shared/domain/search';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { MemberList } from '../../../shared/infrastructure/api/generated';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { listSuccessors, type Successor } from '../domain/successors';

interface SuccessorSearch {
  query: ApiQuery<MemberList>;
  hasSuccessors: boolean;
  matches: Successor[];
  searchText: string;
  setSearchText: (text: string) => void;
}

export function useSuccessorSearch(): SuccessorSearch {
  const api = useApi();
  const session = useSession();
  const parameters = { buildingId: useBuilding().id };
  const query = useApiQuery(['members', parameters], () => api.listMembers({ query: parameters }));
  const [searchText, setSearchText] = useState('');

  const successors = listSuccessors(query.data?.items ?? [], session?.userId);
  const matches = successors.filter(({ name, flatLabels }) =>
    matchesSearch(searchText, [name, ...flatLabels]),
  );

  return { query, hasSuccessors: successors.length > 0, matches, searchText, setSearchText };
}
