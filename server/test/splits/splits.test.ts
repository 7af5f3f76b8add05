import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { readBody, type ApiClient } from '../../dev/api-client.ts';
import { memberships } from '../../src/database/schema/members.ts';
import type { SplitDetail } from '../../src/modules/splits/schemas.ts';
import {
  addTestMember,
  createTestBuilding,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { listInbox } from '../support/notifications.ts';

const context = setUpTestContext();
let building: TestBuilding;
let creator: ApiClient;
let owner: ApiClient;
let tenant: ApiClient;
let split: SplitDetail;
let url: string;

function buildShares(...clients: ApiClient[]) {
  return clients.map(client => ({ userId: client.identity.userId }));
}

function buildSplit(overrides: object = {}) {
  const shares = buildShares(creator, owner, tenant);
  return { title: 'Sweets', total: 10_000, method: 'equal', shares, ...overrides };
}

function settleShare(participant: ApiClient, { actor = creator, settled = true } = {}) {
  return actor.put(`${url}/shares/${participant.identity.userId}`, { settled });
}

async function endMembership(client: ApiClient) {
  await context.database
    .update(memberships)
    .set({ active: false })
    .where(eq(memberships.userId, client.identity.userId));
}

beforeEach(async () => {
  building = await createTestBuilding(context);
  creator = await addTestMember(building, 'owner');
  owner = await addTestMember(building, 'owner', building.flatIds[1]);
  tenant = await addTestMember(building, 'tenant', building.flatIds[2]);
  split = await readBody(creator.post('/splits', buildSplit()));
  url = `/splits/${split.id}`;
});

describe('creating a split', () => {
  it('divides ₹100 among 3 as 33.33, 33.33 and 33.34', () => {
    expect(split.shares.map(share => share.amount)).toEqual([3_333, 3_333, 3_334]);
  });

  it('notifies each other participant of their own share', async () => {
    expect(await listInbox(tenant)).toMatchObject([
      { target: 'split', targetId: split.id, body: 'Sweets · Your share: ₹33.34' },
    ]);
    expect(await listInbox(creator)).toEqual([]);
  });

  it('totals what a member owes and is owed', async () => {
    await owner.post('/splits', buildSplit({ total: 500, shares: buildShares(creator) }));

    expect(await readBody(creator.get('/splits/totals'))).toEqual({
      payableAmount: 500,
      receivableAmount: 6_667,
    });
  });

  it('does not change the corpus', async () => {
    expect(await readBody(owner.get('/finances'))).toMatchObject({ corpusBalance: 0 });
  });

  it('returns the difference of unbalanced custom shares', async () => {
    const shares = [{ userId: owner.identity.userId, amount: 10_001 }];

    const response = await creator.post('/splits', buildSplit({ method: 'custom', shares }));

    expect(response.json()).toMatchObject({ code: 'split_unbalanced', details: { difference: 1 } });
  });

  it.each([
    ['a repeated participant', () => ({ shares: buildShares(owner, owner) }), 'validation_failed'],
    ['the creator alone', () => ({ shares: buildShares(creator) }), 'validation_failed'],
    ['less than 1 paisa each', () => ({ total: 2 }), 'split_total_too_small'],
  ])('rejects %s', async (_name, buildOverrides, expectedCode) => {
    const response = await creator.post('/splits', buildSplit(buildOverrides()));

    expect(response.json().code).toBe(expectedCode);
  });

  it.each([
    ['a caretaker', () => addTestMember(building, 'caretaker')],
    ['a member of another building', async () => (await createTestBuilding(context)).admin],
  ])('rejects %s as a participant', async (_name, createClient) => {
    const shares = buildShares(await createClient());

    const response = await creator.post('/splits', buildSplit({ shares }));

    expect(response.json().code).toBe('split_participant_invalid');
  });
});

describe('reading splits', () => {
  it('hides a split from an admin who is not a participant', async () => {
    expect(await listItems(building.admin, '/splits')).toEqual([]);
    expect((await building.admin.get(url)).statusCode).toBe(404);
  });

  it('lists a split for a creator without a share', async () => {
    await building.admin.post('/splits', buildSplit());

    expect(await listItems(building.admin, '/splits')).toMatchObject([
      { myShare: null, unsettledAmount: 10_000 },
    ]);
  });

  it('lists a split as pending only for those who still owe or are owed', async () => {
    await settleShare(owner);

    const lists = await Promise.all(
      [creator, owner, tenant].map(client => listItems(client, '/splits', { status: 'pending' })),
    );

    expect(lists.map(items => items.length)).toEqual([1, 0, 1]);
  });
});

describe('changing a split', () => {
  it('notifies once when a share is settled twice', async () => {
    await settleShare(owner);
    await settleShare(owner);

    expect(await listInbox(owner)).toMatchObject([
      { title: 'Your share is settled' },
      { title: 'New split' },
    ]);
  });

  it('returns 403 to a participant', async () => {
    const responses = await Promise.all([
      settleShare(owner, { actor: owner }),
      owner.put(url, buildSplit({ version: 1 })),
      owner.delete(url),
    ]);

    expect(responses.map(response => response.statusCode)).toEqual([403, 403, 403]);
  });

  it('rejects an edit and a delete once another share is settled', async () => {
    await settleShare(owner);

    const responses = [
      await creator.put(url, buildSplit({ version: 1 })),
      await creator.delete(url),
    ];

    expect(responses.map(response => response.json().code)).toEqual([
      'split_locked',
      'split_locked',
    ]);
  });

  it('allows a delete after the settlement is undone', async () => {
    await settleShare(owner);
    await settleShare(owner, { settled: false });

    await creator.delete(url);

    expect(await listItems(owner, '/splits')).toEqual([]);
  });

  it('notifies the remaining and the removed participants of an edit', async () => {
    await creator.put(url, buildSplit({ version: 1, shares: buildShares(creator, owner) }));

    expect((await listInbox(owner))[0]).toMatchObject({ body: 'Sweets · Your share: ₹50.00' });
    expect((await listInbox(tenant))[0]).toMatchObject({ title: 'Your share was cancelled' });
  });

  it('notifies nobody of an edit that changes nothing', async () => {
    await readBody(creator.put(url, buildSplit({ version: 1 })));

    expect(await listInbox(owner)).toHaveLength(1);
  });

  it('rejects a stale version', async () => {
    await creator.put(url, buildSplit({ version: 1, total: 600 }));

    const response = await creator.put(url, buildSplit({ version: 1, total: 900 }));

    expect(response.json().code).toBe('version_conflict');
  });
});

describe('after a member leaves', () => {
  const expectedShares = [{ amount: 3_333 }, { amount: 3_333, hasLeft: true }, { amount: 3_334 }];

  it('keeps every share', async () => {
    await endMembership(owner);

    expect(await readBody(tenant.get(url))).toMatchObject({ shares: expectedShares });
  });

  it('keeps every share when the title is edited', async () => {
    await endMembership(owner);

    const response = await creator.put(url, buildSplit({ version: 1, title: 'Laddus' }));

    expect(response.json()).toMatchObject({ title: 'Laddus', shares: expectedShares });
  });

  it('lets a participant settle only their own share once the creator has left', async () => {
    await endMembership(creator);

    expect((await settleShare(owner, { actor: owner })).statusCode).toBe(204);
    expect((await settleShare(tenant, { actor: owner })).statusCode).toBe(403);
  });
});
