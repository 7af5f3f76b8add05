import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { AuditEntry } from '../../../shared/infrastructure/api/generated';
import {
  usePagedApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useRecordHistoryQuery(entityId: string): PagedApiQuery<AuditEntry> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, entityId };
  return usePagedApiQuery(['auditEntries', query], cursor =>
    api.listAuditEntries({ query: { ...query, cursor } }),
  );
}
