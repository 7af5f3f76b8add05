import axios, { type AxiosAdapter } from 'axios';
import type { AppDependencies } from '../../application/AppDependencies';
import { ApiError, convertToApiError } from './ApiError';
import { NilayamApi } from './generated';
import { createClient } from './generated/client';
import type { SessionAuthorizer } from './SessionAuthorizer';

const REQUEST_TIMEOUT_MS = 15_000;

export function assertOnline({ networkMonitor }: AppDependencies): void {
  if (!networkMonitor.isOnline()) {
    throw new ApiError('offline', 'Request was not sent: the device is offline');
  }
}

/**
 * Every request of the returned client rejects with an `ApiError`, and at once when offline.
 * Without `authorizer`, requests carry no session token.
 */
export function createApi(
  dependencies: AppDependencies,
  authorizer?: SessionAuthorizer,
): NilayamApi {
  const { apiUrl, httpAdapter = 'xhr' } = dependencies;

  const sendRequest: AxiosAdapter = async request => {
    assertOnline(dependencies);
    if (request.data === undefined) {
      // axios labels an empty POST as a form, which the server refuses.
      request.headers.setContentType(false, true);
    }
    return axios
      .request({ ...request, adapter: httpAdapter })
      .catch(error => Promise.reject(convertToApiError(error)));
  };

  const adapter: AxiosAdapter = request =>
    authorizer?.sendWithSessionToken(sessionToken => {
      request.headers.setAuthorization(sessionToken ? `Bearer ${sessionToken}` : false, true);
      return sendRequest(request);
    }) ?? sendRequest(request);

  const config = { baseURL: apiUrl, adapter, timeout: REQUEST_TIMEOUT_MS, throwOnError: true };
  return new NilayamApi({ client: createClient(config) });
}
