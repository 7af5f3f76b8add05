import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  AuditActor,
  AuditEntry,
  AuditGroup,
  ListAuditEntriesData,
  ListAuditGroupsData,
} from '../../../shared/infrastructure/api/generated';
import {
  useListApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export type AuditFilter = Pick<ListAuditGroupsData['query'], 'entity' | 'byUser'>;
export type AuditEntryFilter = Omit<ListAuditEntriesData['query'], 'buildingId'>;

export function useAuditEntriesQuery(filter: AuditEntryFilter): PagedApiQuery<AuditEntry> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, ...filter };
  return usePagedApiQuery(['auditEntries', query], cursor =>
    api.listAuditEntries({ query: { ...query, cursor } }),
  );
}

export function useAuditGroupsQuery(filter: AuditFilter): PagedApiQuery<AuditGroup> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, ...filter };
  return usePagedApiQuery(['auditEntries', { ...query, view: 'groups' }], cursor =>
    api.listAuditGroups({ query: { ...query, cursor } }),
  );
}

export function useAuditActorsQuery(): ApiQuery<AuditActor[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['auditEntries', { ...query, view: 'actors' }], () =>
    api.listAuditActors({ query }),
  );
}
