import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  Claim,
  Due,
  FlatBalance,
  Payment,
  PaymentDetail,
  PaymentPreview,
  PreviewPaymentData,
} from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import {
  useApiQuery,
  useListApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export type PreviewedPayment = Omit<PreviewPaymentData['query'], 'buildingId'>;

export function useFlatBalanceQuery(id: string): ApiQuery<FlatBalance> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(
    ['flatBalance', { ...query, id }],
    () => api.getFlatBalance({ query, path: { id } }),
    { staleTime: 0 },
  );
}

export function useMonthDuesQuery(flatId: string, month: Month): ApiQuery<Due[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, flatId, month };
  return useApiQuery(
    ['dues', query],
    async () => ({ data: (await api.listDues({ query })).data.items }),
    { staleTime: 0 },
  );
}

export function usePendingFlatClaimsQuery(flatId: string): ApiQuery<Claim[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, flatId, state: 'pending' as const };
  return useListApiQuery(['claims', query], () => api.listClaims({ query }));
}

export function usePaymentQuery(id: string): ApiQuery<PaymentDetail> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['payment', { ...query, id }], () => api.getPayment({ query, path: { id } }));
}

/** Without `flatId`, lists the payments of every flat. */
export function usePaymentHistoryQuery(flatId: string | undefined): PagedApiQuery<Payment> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, flatId };
  return usePagedApiQuery(['payments', query], cursor =>
    api.listPayments({ query: { ...query, cursor } }),
  );
}

export function usePaymentPreviewQuery(payment: PreviewedPayment): ApiQuery<PaymentPreview> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, ...payment };
  return useApiQuery(
    ['preview', { ...query, view: 'payment' }],
    () => api.previewPayment({ query }),
    {
      enabled: payment.amount > 0 && payment.amount <= LIMITS.maxAmount,
      staleTime: 0,
    },
  );
}
