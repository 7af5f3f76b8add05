import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { JoinCode } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
  type ApiMutationOptions,
} from '../../../shared/infrastructure/query/useApiMutation';
import type { InviteTarget } from '../domain/invitee';

export interface InviteValues {
  phone: string;
}

/** Issues a code, which replaces any unused code of the same number and target. */
export function useJoinCodeMutation(
  { role, flat }: InviteTarget,
  options: Pick<
    ApiMutationOptions<InviteValues, JoinCode>,
    'onSuccess' | 'onError' | 'errorHandlers'
  >,
): ApiMutation<InviteValues> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };

  return useApiMutation({
    event: 'membershipChanged',
    sendRequest: ({ phone }: InviteValues, headers) =>
      api.createJoinCode({ query, headers, body: { role, phone, flatId: flat?.id } }),
    ...options,
  });
}
