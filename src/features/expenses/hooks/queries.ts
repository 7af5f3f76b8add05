import { useQuery } from '@tanstack/react-query';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  Expense,
  ExpenseDetail,
  ExpenseSummary,
  ListExpensesData,
  RepeatCandidate,
} from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

type ExpenseFilters = Pick<ListExpensesData['query'], 'month' | 'category' | 'search' | 'state'>;

/** Large enough that a usual month is one page. */
const PAGE_SIZE = 100;

export function useExpensesQuery(filters: ExpenseFilters): PagedApiQuery<Expense> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, limit: PAGE_SIZE, ...filters };
  // Search results depend on typed input, so they use a resource that is not persisted.
  const resource = filters.search ? 'preview' : 'expenses';
  return usePagedApiQuery([resource, { ...query, view: 'monthExpenses' }], cursor =>
    api.listExpenses({ query: { ...query, cursor } }),
  );
}

export function useExpenseSummaryQuery(month: Month): ApiQuery<ExpenseSummary> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, month };
  return useApiQuery(['expenses', { ...query, view: 'summary' }], () =>
    api.getExpenseSummary({ query }),
  );
}

export function useExpenseQuery(id: string): ApiQuery<ExpenseDetail> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['expenses', { ...query, id }], () => api.getExpense({ query, path: { id } }));
}

/** Discarded when its screen closes, so that a form never starts from outdated statuses. */
export function useRepeatCandidatesQuery(month: Month): ApiQuery<RepeatCandidate[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, month };
  return useQuery({
    queryKey: ['preview', { ...query, view: 'repeatCandidates' }],
    queryFn: async () => (await api.listRepeatCandidates({ query })).data.items,
    gcTime: 0,
  });
}
