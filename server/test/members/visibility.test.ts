import { beforeAll, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestBuilding,
  generatePhone,
  listItems,
} from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { createInvite, getHousehold } from '../support/members.ts';

const ADMINS = ['admin'];
const FLAT_READERS = ['admin', 'owner', 'tenant'];
const ADMINS_AND_RESIDENTS = ['admin', 'owner', 'tenant', 'neighbour'];

const context = setUpTestContext();
let fixture: Awaited<ReturnType<typeof createFixture>>;

async function createFixture() {
  const building = await createTestBuilding(context);
  const callers = {
    admin: building.admin,
    owner: await addTestMember(building, 'owner'),
    tenant: await addTestMember(building, 'tenant'),
    neighbour: await addTestMember(building, 'owner', building.flatIds[1]),
    caretaker: await addTestMember(building, 'caretaker'),
  };
  await createInvite(building, { role: 'owner' });
  await createInvite(building, { role: 'tenant', issuer: callers.owner });

  const ids: Record<string, string> = {
    flatId: building.flatId,
    userId: callers.tenant.identity.userId,
    paymentId: (await recordPayment(building)).id,
    joinCodeId: (await getHousehold(building)).ownerInvites[0]!.id,
  };
  return { callers, ids, otherAdmin: (await createTestBuilding(context)).admin };
}

function buildUrl(template: string) {
  return template.replace(/:(\w+)/g, (_match, name: string) => fixture.ids[name]!);
}

beforeAll(async () => {
  fixture = await createFixture();
});

describe('read access', () => {
  it.each([
    ['/members', ADMINS],
    ['/households', ADMINS],
    ['/flats/:flatId/household', ADMINS],
    ['/audit', ADMINS],
    ['/overdue', ADMINS],
    ['/payments', ADMINS],
    ['/claims/pending', ADMINS],
    [`/collections?month=${CURRENT_MONTH}`, ADMINS],
    ['/dues?flatId=:flatId', FLAT_READERS],
    ['/flats/:flatId/balance', FLAT_READERS],
    ['/payments?flatId=:flatId', FLAT_READERS],
    ['/payments/:paymentId', FLAT_READERS],
    ['/flats/:flatId/statement', FLAT_READERS],
    ['/claims?flatId=:flatId', FLAT_READERS],
    ['/finances', ADMINS_AND_RESIDENTS],
    ['/contacts', ADMINS_AND_RESIDENTS],
  ])('allows GET %s only to %j', async (template, expectedCallers) => {
    for (const [name, client] of Object.entries(fixture.callers)) {
      const { statusCode } = await client.get(buildUrl(template));

      expect(statusCode, name).toBeOneOf(expectedCallers.includes(name) ? [200] : [403, 404]);
    }
  });
});

describe('an id from another building', () => {
  it.each([
    ['GET', '/flats/:flatId/household'],
    ['GET', '/flats/:flatId/balance'],
    ['GET', '/flats/:flatId/statement'],
    ['GET', '/claims?flatId=:flatId'],
    ['GET', '/dues?flatId=:flatId'],
    ['GET', '/payments?flatId=:flatId'],
    ['GET', '/payments/:paymentId'],
    ['PUT', '/admins/:userId'],
    ['DELETE', '/admins/:userId'],
    ['DELETE', '/members/:userId'],
    ['DELETE', '/flats/:flatId/residents/:userId'],
    ['DELETE', '/join-codes/:joinCodeId'],
  ] as const)('gets 404 on %s %s', async (method, template) => {
    const response = await fixture.otherAdmin.sendRequest({ method, url: buildUrl(template) });

    expect(response.statusCode).toBe(404);
  });

  it('gets 404 on POST /join-codes', async () => {
    const body = { role: 'owner', flatId: fixture.ids.flatId, phone: generatePhone() };

    expect((await fixture.otherAdmin.post('/join-codes', body)).statusCode).toBe(404);
  });
});

describe('GET /tenants', () => {
  it("returns the tenants and tenant codes of the owner's flat", async () => {
    const response = await fixture.callers.owner.get('/tenants');

    expect(response.json()).toMatchObject({
      items: [{ userId: fixture.ids.userId }],
      invites: [{ flatId: fixture.ids.flatId }],
    });
  });

  it.each(['admin', 'tenant', 'neighbour'] as const)('returns nothing to the %s', async caller => {
    const response = await fixture.callers[caller].get('/tenants');

    expect(response.json()).toEqual({ items: [], invites: [] });
  });
});

describe('GET /contacts', () => {
  it('lists only committee names by default', async () => {
    expect(await listItems(fixture.callers.owner, '/contacts')).toMatchObject([
      { name: 'Test Admin', isAdmin: true, phone: null },
    ]);
  });

  it('lists the number of a resident who opted in', async () => {
    const building = await createTestBuilding(context);
    const [owner, tenant] = [
      await addTestMember(building, 'owner'),
      await addTestMember(building, 'tenant'),
    ];

    await owner.patch('/me', { showPhone: true });

    expect(await listItems(tenant, '/contacts')).toMatchObject([
      { isAdmin: true },
      { flatLabels: ['101'], phone: owner.identity.phone },
    ]);
  });

  it('omits a caretaker who opted in', async () => {
    const building = await createTestBuilding(context);
    const caretaker = await addTestMember(building, 'caretaker');

    await caretaker.patch('/me', { showPhone: true });

    expect(await listItems(building.admin, '/contacts')).toMatchObject([{ isAdmin: true }]);
  });
});
