import axios, { type AxiosAdapter } from 'axios';
import type { AppDependencies } from '../../application/AppDependencies';
import type { SessionStore } from '../../application/SessionStore';
import { ApiError, convertToApiError } from './ApiError';
import { NilayamApi } from './generated';
import { createClient } from './generated/client';
import { SessionAuthorizer } from './SessionAuthorizer';

type ApiDependencies = Pick<AppDependencies, 'apiUrl' | 'httpAdapter' | 'networkMonitor'>;

const REQUEST_TIMEOUT_MS = 15_000;

/** Every request of the returned client rejects with an `ApiError`, and at once when offline. */
export function createApi(
  { apiUrl, httpAdapter, networkMonitor }: ApiDependencies,
  sessionStore: SessionStore,
): NilayamApi {
  const sendRequest: AxiosAdapter = async request => {
    if (!networkMonitor.isOnline()) {
      throw new ApiError('offline', `Request to ${request.url} was not sent: device is offline`);
    }
    if (request.data === undefined) {
      // axios labels an empty POST as a form, which the server refuses.
      request.headers.setContentType(false, true);
    }
    return axios
      .request({ ...request, adapter: httpAdapter ?? 'xhr' })
      .catch(error => Promise.reject(convertToApiError(error)));
  };

  function buildApi(adapter: AxiosAdapter): NilayamApi {
    const config = { baseURL: apiUrl, adapter, timeout: REQUEST_TIMEOUT_MS, throwOnError: true };
    return new NilayamApi({ client: createClient(config) });
  }

  const authorizer = new SessionAuthorizer(buildApi(sendRequest), sessionStore);

  return buildApi(request =>
    authorizer.sendWithSessionToken(sessionToken => {
      request.headers.setAuthorization(sessionToken ? `Bearer ${sessionToken}` : false, true);
      return sendRequest(request);
    }),
  );
}
