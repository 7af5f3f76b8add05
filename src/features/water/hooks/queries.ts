import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  FlatWaterShare,
  PreviewWaterBillData,
  WaterBill,
  WaterBillDetail,
  WaterMonth,
  WaterPreview,
} from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export type WaterCost = PreviewWaterBillData['body'];

/** Without `month`, the server chooses the month that is to be billed next. */
export function useWaterMonthQuery(month: Month | undefined): ApiQuery<WaterMonth> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, month };
  return useApiQuery(['water', { ...query, view: 'month' }], () => api.getWaterMonth({ query }), {
    staleTime: 0,
  });
}

export function useWaterPreviewQuery(body: WaterCost): ApiQuery<WaterPreview> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(
    ['preview', { ...query, ...body, view: 'water' }],
    () => api.previewWaterBill({ query, body }),
    { staleTime: 0 },
  );
}

export function useWaterBillsQuery(): PagedApiQuery<WaterBill> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return usePagedApiQuery(['water', { ...query, view: 'bills' }], cursor =>
    api.listWaterBills({ query: { ...query, cursor } }),
  );
}

export function useWaterBillQuery(id: string): ApiQuery<WaterBillDetail> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['water', { ...query, id }], () => api.getWaterBill({ query, path: { id } }));
}

/** Cached as `dues`, because each share has the payment state of its due. */
export function useFlatWaterSharesQuery(flatId: string): PagedApiQuery<FlatWaterShare> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, flatId };
  return usePagedApiQuery(['dues', { ...query, view: 'water' }], cursor =>
    api.listFlatWaterShares({ query: { ...query, cursor } }),
  );
}
