import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { expect } from 'vitest';
import { getServer, type Cluster } from '../support/cluster.ts';
import { sendHttpRequest, type HttpRequest, type HttpResponse } from '../support/http.ts';

const MAX_ATTEMPT_COUNT = 50;
const RETRY_DELAY_MS = 25;
const DUPLICATE_INTERVAL = 10;
const LOG_EXCERPT_LENGTH = 3_000;

/** The refusals of a write whose record another admin changed first. */
const CONFLICT_STATUSES = [404, 409];

/** Alternates between the servers, and retries a failure with the same `Idempotency-Key`. */
export class RetryingClient {
  readonly counts = { acknowledged: 0, refused: 0, retried: 0, duplicated: 0 };
  private requestCount = 0;

  constructor(private readonly cluster: Cluster) {}

  async sendRequest<Body>(request: HttpRequest): Promise<HttpResponse<Body>> {
    const requestIndex = this.requestCount++;
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      const server = getServer(this.cluster, requestIndex + attemptIndex);
      const response = await sendHttpRequest<Body>(server, request).catch(() => undefined);
      if (response && response.status < 500) {
        return response;
      }
      this.counts.retried += 1;
      await waitForTimeout(RETRY_DELAY_MS);
    }

    const logs = this.cluster.servers.map(server => server.getOutput().slice(-LOG_EXCERPT_LENGTH));
    const summary = `${request.method} ${request.path} failed ${MAX_ATTEMPT_COUNT} times`;
    throw new Error([summary, ...logs].join('\nServer log:\n'));
  }

  /** Sends every tenth acknowledged write again, as if its response had been lost. */
  async sendWrite<Body>(write: HttpRequest): Promise<Body | undefined> {
    const request = { ...write, idempotencyKey: randomUUID() };
    const response = await this.sendRequest<Body>(request);
    if (CONFLICT_STATUSES.includes(response.status)) {
      this.counts.refused += 1;
      return undefined;
    }
    expect(response.status, `${write.path}: ${JSON.stringify(response.body)}`).toBeLessThan(300);

    this.counts.acknowledged += 1;
    if (this.counts.acknowledged % DUPLICATE_INTERVAL === 0) {
      this.counts.duplicated += 1;
      expect(await this.sendRequest(request)).toEqual(response);
    }
    return response.body;
  }
}
