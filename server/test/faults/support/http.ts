import type { ApiClient } from '../../../dev/api-client.ts';
import type { ServerProcess } from '../../../dev/server-process.ts';

const RESPONSE_TIMEOUT_MS = 40_000;

export interface HttpRequest {
  /** Supplies the session token and `buildingId`. */
  caller?: { identity: Pick<ApiClient['identity'], 'sessionToken' | 'buildingId'> };
  method: string;
  path: string;
  body?: object;
  idempotencyKey?: string;
}

export interface HttpResponse<Body = { code?: string }> {
  status: number;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: Body;
}

export async function sendHttpRequest<Body = { code?: string }>(
  server: ServerProcess,
  { caller, method, path, body, idempotencyKey }: HttpRequest,
): Promise<HttpResponse<Body>> {
  const url = new URL(server.url + path);
  if (caller?.identity.buildingId) {
    url.searchParams.set('buildingId', caller.identity.buildingId);
  }

  const isMultipart = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      ...(caller && { authorization: `Bearer ${caller.identity.sessionToken}` }),
      ...(body && !isMultipart && { 'content-type': 'application/json' }),
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    },
    body: isMultipart ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });

  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
  return { status: response.status, body: responseBody as Body };
}
