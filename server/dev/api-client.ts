import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { users } from '../src/database/schema/users.ts';
import { getOnlyRow } from '../src/database/sql.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import type { DevApp } from './app.ts';

interface Identity {
  userId: string;
  phone: string;
  sessionToken: string;
  buildingId?: string;
}

type Response = Promise<LightMyRequestResponse>;

const FAR_FUTURE_INSTANT = '2099-01-01T00:00:00.000Z';

/** Calls the API in-process as one user. Used by the demo seed and the tests. */
export class ApiClient {
  constructor(
    private readonly app: DevApp['app'],
    readonly identity: Identity,
  ) {}

  /** Returns a client that adds `buildingId` to every query string. */
  scopeToBuilding(buildingId: string): ApiClient {
    return new ApiClient(this.app, { ...this.identity, buildingId });
  }

  sendRequest(options: Omit<InjectOptions, 'query'> & { query?: object }): Response {
    const { sessionToken, buildingId } = this.identity;
    return this.app.inject({
      ...options,
      query: { ...(buildingId && { buildingId }), ...options.query },
      headers: { authorization: `Bearer ${sessionToken}`, ...options.headers },
    });
  }

  get(url: string, query?: object): Response {
    return this.sendRequest({ method: 'GET', url, query });
  }

  post(url: string, body?: object, headers?: Record<string, string>): Response {
    return this.sendRequest({ method: 'POST', url, body, headers });
  }

  uploadFile(url: string, bytes: Buffer, fileName = 'upload'): Response {
    const body = new FormData();
    body.append('file', new Blob([bytes]), fileName);
    return this.sendRequest({ method: 'POST', url, body });
  }

  put(url: string, body: object): Response {
    return this.sendRequest({ method: 'PUT', url, body });
  }

  patch(url: string, body: object): Response {
    return this.sendRequest({ method: 'PATCH', url, body });
  }

  delete(url: string, body?: object): Response {
    return this.sendRequest({ method: 'DELETE', url, body });
  }
}

/** Returns the JSON body of a successful response, and throws for any other. */
export async function readBody<Body>(pendingResponse: Response): Promise<Body> {
  const response = await pendingResponse;
  if (response.statusCode >= 300) {
    const { method, url } = response.raw.req;
    throw new Error(`${method} ${url} returned ${response.statusCode}: ${response.body}`);
  }
  return (response.body ? response.json() : undefined) as Body;
}

/** Creates a user whose session stays valid wherever the clock is set. */
export async function createUserClient(
  { app, database, clock }: DevApp,
  { phone, name }: { phone: string; name: string | null },
): Promise<ApiClient> {
  const now = clock.getNow();
  const { id: userId } = getOnlyRow(
    await database.insert(users).values({ phone, name, createdAt: now }).returning(),
  );

  const { sessionToken } = await createSession(database, userId, FAR_FUTURE_INSTANT);
  return new ApiClient(app, { userId, phone, sessionToken });
}
