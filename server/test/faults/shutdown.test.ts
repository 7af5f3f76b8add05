import { describe, expect, it, vi } from 'vitest';
import type { ServerProcess } from '../../dev/server-process.ts';
import { createTestBuilding, createTestUser } from '../support/buildings.ts';
import { buildPayment } from '../support/ledger.ts';
import { getServer, setUpCluster } from './support/cluster.ts';
import { sendHttpRequest } from './support/http.ts';
import { lockBuilding, POLL_OPTIONS, waitForBlockedQueries } from './support/locks.ts';

/** Shorter than the long poll, keep-alive and drain timeouts, so that waiting for one fails. */
const TEST_TIMEOUT_MS = 20_000;

const cluster = setUpCluster(2, { LOG_LEVEL: 'info' });

async function waitUntilPortCloses(server: ServerProcess) {
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), POLL_OPTIONS);
}

describe('SIGTERM', { timeout: TEST_TIMEOUT_MS }, () => {
  it('completes a write in progress before the process exits', async () => {
    const server = getServer(cluster, 0);
    const building = await createTestBuilding(cluster.context);
    const lock = await lockBuilding(building);
    const body = buildPayment(building);
    const response = sendHttpRequest(server, {
      caller: building.admin,
      method: 'POST',
      path: '/payments',
      body,
    });
    await waitForBlockedQueries(cluster.context.database, 1);

    const exitCode = server.stop('SIGTERM');
    await waitUntilPortCloses(server);
    await lock.commit();

    expect((await response).status).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('answers an open long poll before the process exits', async () => {
    const server = getServer(cluster, 1);
    const caller = await createTestUser(cluster.context);
    const response = sendHttpRequest(server, {
      caller,
      method: 'GET',
      path: '/notifications/poll?afterId=0',
    });
    await expect.poll(server.getOutput, POLL_OPTIONS).toContain('/notifications/poll');

    const exitCode = await server.stop('SIGTERM');

    expect(await response).toEqual({ status: 200, body: { items: [] } });
    expect(exitCode).toBe(0);
  });
});
