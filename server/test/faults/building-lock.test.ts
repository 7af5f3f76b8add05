import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../../dev/api-client.ts';
import { DEFAULT_POOL_SIZE } from '../../src/database/connection.ts';
import { memberships } from '../../src/database/schema/members.ts';
import {
  addTestMember,
  createTestBuilding,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { buildPayment, recordPayment } from '../support/ledger.ts';
import { lockBuilding, waitForBlockedQueries } from './support/locks.ts';

const context = setUpTestContext();

/** Commits `statement`, with the caller's user id as $1, while their POST waits for the lock. */
async function postDuringMembershipChange(
  building: TestBuilding,
  { caller, path, statement }: { caller: ApiClient; path: string; statement: string },
) {
  const lock = await lockBuilding(building);

  async function changeMembership() {
    await waitForBlockedQueries(context.database, 1);
    await lock.client.query(statement, [caller.identity.userId]);
    await lock.commit();
  }
  const [response] = await Promise.all([
    caller.post(path, buildPayment(building)),
    changeMembership(),
  ]);
  return response;
}

describe('a write that waits for the building lock', () => {
  it.each([
    [404, 'removed', 'update memberships set active = false where user_id = $1'],
    [403, 'demoted', "update memberships set role = 'resident' where user_id = $1"],
  ])('returns %i if its admin is %s meanwhile', async (expectedStatus, _change, statement) => {
    const building = await createTestBuilding(context);
    const caller = await addTestMember(building, 'admin');

    const response = await postDuringMembershipChange(building, {
      caller,
      path: '/payments',
      statement,
    });

    expect(response.statusCode).toBe(expectedStatus);
    expect(await listItems(building.admin, '/payments')).toEqual([]);
  });

  it('returns 403 if an owner of two flats is removed from its flat meanwhile', async () => {
    const building = await createTestBuilding(context);
    const caller = await addTestMember(building, 'owner');
    await context.database.insert(memberships).values({
      buildingId: building.id,
      userId: caller.identity.userId,
      role: 'owner',
      flatId: building.flatIds[1],
      joinedAt: context.clock.getNow(),
    });
    const statement = `update memberships set active = false where user_id = $1 and flat_id = '${building.flatId}'`;

    const response = await postDuringMembershipChange(building, {
      caller,
      path: '/claims',
      statement,
    });

    expect(response.statusCode).toBe(403);
  });

  it('leaves pooled connections for other buildings', async () => {
    const lockedBuilding = await createTestBuilding(context);
    const otherBuilding = await createTestBuilding(context);
    const lock = await lockBuilding(lockedBuilding);
    const blockedWrites = Array.from({ length: 3 * DEFAULT_POOL_SIZE }, () =>
      recordPayment(lockedBuilding),
    );
    await waitForBlockedQueries(context.database, 1);

    const response = await otherBuilding.admin.post('/payments', buildPayment(otherBuilding));
    await lock.commit();

    expect(response.statusCode).toBe(201);
    await expect(Promise.all(blockedWrites)).resolves.toHaveLength(blockedWrites.length);
  });
});
