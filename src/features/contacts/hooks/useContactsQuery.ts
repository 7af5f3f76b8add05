import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Contact } from '../../../shared/infrastructure/api/generated';
import { useListApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';

export function useContactsQuery(): ApiQuery<Contact[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['contacts', query], () => api.listContacts({ query }));
}
