import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Profile } from '../../../shared/infrastructure/api/generated';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';

export function useProfileQuery(): ApiQuery<Profile> {
  const api = useApi();
  return useApiQuery(['profile'], () => api.getProfile());
}
