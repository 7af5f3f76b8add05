import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  AuditActor,
  AuditEntry,
  ListAuditEntriesData,
} from '../../../shared/infrastructure/api/generated';
import {
  useListApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export type AuditFilter = Pick<ListAuditEntriesData['query'], 'entity' | 'entityId' | 'byUser'>;

export function useAuditEntriesQuery(filter: AuditFilter): PagedApiQuery<AuditEntry> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, ...filter };
  return usePagedApiQuery(['auditEntries', query], cursor =>
    api.listAuditEntries({ query: { ...query, cursor } }),
  );
}

export function useAuditActorsQuery(): ApiQuery<AuditActor[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['auditEntries', { ...query, view: 'actors' }], () =>
    api.listAuditActors({ query }),
  );
}
