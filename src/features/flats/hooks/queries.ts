import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Block, Flat, FlatDetail } from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  useListApiQuery,
  type ApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useFlatsQuery(): ApiQuery<Flat[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['flats', query], () => api.listFlats({ query }));
}

export function useFlatQuery(id: string): ApiQuery<FlatDetail> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['flat', { ...query, id }], () => api.getFlat({ query, path: { id } }));
}

export function useBlocksQuery(): ApiQuery<Block[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['blocks', query], () => api.listBlocks({ query }));
}
