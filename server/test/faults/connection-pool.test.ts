import { isNull } from 'drizzle-orm';
import type pg from 'pg';
import { describe, expect, it } from 'vitest';
import { connectDatabase } from '../../src/database/connection.ts';
import { notifications } from '../../src/database/schema/notifications.ts';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import { buildPayment, recordPayment } from '../support/ledger.ts';
import { getServer, setUpCluster, terminateConnections } from './support/cluster.ts';
import { sendHttpRequest } from './support/http.ts';
import { POLL_OPTIONS } from './support/locks.ts';

const cluster = setUpCluster(1, { DATABASE_POOL_SIZE: '5' });

function countUndeliveredNotifications() {
  return cluster.context.database.$count(notifications, isNull(notifications.deliveredAt));
}

/** Payments that notify five owners, and the removals that delete those owners' notifications. */
async function buildConflictingRequests() {
  const building = await createTestBuilding(cluster.context);
  const { admin: caller } = building;
  const payment = { caller, method: 'POST', path: '/payments', body: buildPayment(building) };
  const requests = [];
  for (let ownerIndex = 0; ownerIndex < 5; ownerIndex += 1) {
    const { userId } = (await addTestMember(building, 'owner')).identity;
    requests.push(payment, payment, { caller, method: 'DELETE', path: `/members/${userId}` });
  }
  return requests;
}

describe('the connection pool', () => {
  it('releases a connection that ends before BEGIN', async () => {
    const database = connectDatabase(cluster.deployment.databaseUrl, 1);
    database.$client.once('acquire', (client: pg.Client) => void client.end());
    await expect(
      database.transaction(transaction => transaction.execute('select')),
    ).rejects.toThrow();

    const { rowCount } = await database.transaction(transaction => transaction.execute('select'));
    await database.$client.end();

    expect(rowCount).toBe(1);
  });

  it('serves writes and the delivery job at its minimum size', async () => {
    const requests = await Promise.all(Array.from({ length: 6 }, buildConflictingRequests));

    const responses = await Promise.all(
      requests.flat().map(request => sendHttpRequest(getServer(cluster), request)),
    );

    expect(responses.filter(response => response.status >= 300)).toEqual([]);
    await expect.poll(countUndeliveredNotifications, POLL_OPTIONS).toBe(0);
  });

  it('lets the job worker continue after its connections are terminated', async () => {
    const building = await createTestBuilding(cluster.context);
    await addTestMember(building, 'owner');
    await terminateConnections(cluster);

    await recordPayment(building);

    await expect.poll(countUndeliveredNotifications, POLL_OPTIONS).toBe(0);
  });
});
