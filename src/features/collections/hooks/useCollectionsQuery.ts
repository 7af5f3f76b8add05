import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { FlatCollection } from '../../../shared/infrastructure/api/generated';
import { useListApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';

export function useCollectionsQuery(month: Month): ApiQuery<FlatCollection[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, month };
  return useListApiQuery(['collections', query], () => api.listCollections({ query }));
}
