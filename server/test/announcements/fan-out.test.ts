import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { memberships } from '../../src/database/schema/members.ts';
import { notifications } from '../../src/database/schema/notifications.ts';
import { users } from '../../src/database/schema/users.ts';
import { insertRows } from '../../src/database/sql.ts';
import { createTestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';

const context = setUpTestContext();

async function publishToResidents(residentCount: number) {
  const { database, clock } = context;
  const { id: buildingId, admin, flatId } = await createTestBuilding(context);
  const now = clock.getNow();
  const residents = Array.from({ length: residentCount }, () => ({
    id: randomUUID(),
    createdAt: now,
  }));
  await insertRows(database, users, residents);
  await insertRows(
    database,
    memberships,
    residents.map(({ id }) => ({
      buildingId,
      flatId,
      userId: id,
      role: 'owner' as const,
      joinedAt: now,
    })),
  );

  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await readBody(admin.post('/announcements', { title: 'Lift service', body: 'On Monday.' }));
  const statementCount = querySpy.mock.calls.length;
  querySpy.mockRestore();

  const notificationCount = await database.$count(
    notifications,
    eq(notifications.buildingId, buildingId),
  );
  return { statementCount, notificationCount };
}

it('runs as many SQL statements for 4,000 residents as for one', async () => {
  const { statementCount } = await publishToResidents(1);

  const result = await publishToResidents(4_000);

  expect(statementCount).toBeGreaterThan(0);
  expect(result).toEqual({ statementCount, notificationCount: 4_000 });
});
