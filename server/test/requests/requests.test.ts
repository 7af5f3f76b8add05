import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readBody, type ApiClient } from '../../dev/api-client.ts';
import { runBuildingTransaction } from '../../src/database/building-transaction.ts';
import { memberships } from '../../src/database/schema/members.ts';
import { createRequest } from '../../src/modules/requests/create-request.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { uploadPhoto } from '../support/files.ts';
import { joinWithInvite } from '../support/members.ts';
import { listInbox } from '../support/notifications.ts';
import { setUpRequestFixture } from './fixture.ts';

const NO_ACCESS = { listedCount: 0, detailStatus: 404, photoStatus: 404 };
const FULL_ACCESS = { listedCount: 1, detailStatus: 200, photoStatus: 200 };
const CAPTURED_AT = '2027-01-11T18:20:00.000Z';

const context = setUpTestContext();
const fixture = setUpRequestFixture(context);

async function getAccess(client: ApiClient) {
  return {
    listedCount: (await listItems(client, '/requests')).length,
    detailStatus: (await client.get(fixture.url)).statusCode,
    photoStatus: (await client.get(`/files/${fixture.fileId}`)).statusCode,
  };
}

describe('raising a request', () => {
  it('notifies the admins', async () => {
    expect(await listInbox(fixture.admin)).toMatchObject([
      { target: 'request', targetId: fixture.id, title: 'New request', body: '101: Tap leaks' },
    ]);
  });

  it.each(['owner', 'admin'] as const)(
    "returns 404 to an %s for another member's flat",
    async role => {
      const response = await fixture[role].post('/requests', {
        flatId: fixture.building.flatIds[1],
        title: 'Noise',
      });

      expect(response.statusCode).toBe(404);
    },
  );

  it("returns 404 for another user's upload", async () => {
    const { owner, admin, building } = fixture;
    const fileId = await uploadPhoto(admin);

    const response = await owner.post('/requests', {
      flatId: building.flatId,
      title: 'Noise',
      fileId,
    });

    expect(response.statusCode).toBe(404);
  });
});

describe('reading a request', () => {
  it('is allowed for an admin and another resident of the flat', async () => {
    expect(await getAccess(fixture.admin)).toEqual(FULL_ACCESS);
    expect(await getAccess(await addTestMember(fixture.building, 'owner'))).toEqual(FULL_ACCESS);
  });

  it.each(['owner', 'resident'] as const)('is denied for role %s outside the flat', async role => {
    const neighbour = await addTestMember(fixture.building, role, fixture.building.flatIds[1]);

    expect(await getAccess(neighbour)).toEqual(NO_ACCESS);
  });

  it('is denied for a tenant who joined later', async () => {
    const tenant = await addTestMember(fixture.building, 'tenant');
    await context.database
      .update(memberships)
      .set({ historyStartsAt: '2027-01-13T00:00:00.000Z' })
      .where(eq(memberships.userId, tenant.identity.userId));

    expect(await getAccess(tenant)).toEqual(NO_ACCESS);
  });

  it('is denied for the admin of another building', async () => {
    expect(await getAccess((await createTestBuilding(context)).admin)).toEqual(NO_ACCESS);
  });
});

describe('updating a request', () => {
  it('adds each state and note to the timeline', async () => {
    await fixture.patchRequest({ state: 'in_progress', note: 'Plumber at 5' });
    await fixture.patchRequest({ note: 'Part ordered' });

    expect((await fixture.getDetail()).events).toMatchObject([
      { kind: 'updated', state: 'in_progress', note: 'Part ordered' },
      { kind: 'state_changed', note: 'Plumber at 5', actorName: 'Test Admin' },
      { kind: 'raised', state: 'open', actorName: 'Test owner' },
    ]);
  });

  it('notifies the author', async () => {
    await fixture.patchRequest({ state: 'done', note: 'Washer replaced' });

    expect(await listInbox(fixture.owner)).toMatchObject([
      { title: 'Work is done', body: 'Tap leaks: Washer replaced' },
    ]);
  });

  it('does not notify an author who has moved to another flat', async () => {
    const { admin, building, owner, url } = fixture;
    await joinWithInvite(building, { role: 'owner', invitee: owner, flatId: building.flatIds[1] });
    await admin.delete(`/flats/${building.flatId}/residents/${owner.identity.userId}`);

    await readBody(admin.patch(url, { version: 1, note: 'Visit on Monday' }));

    expect(await listInbox(owner)).toEqual([]);
  });

  it('moves the request between the lists and counts of the board', async () => {
    await fixture.patchRequest({ state: 'done' });

    expect(await listItems(fixture.admin, '/requests', { state: 'open' })).toEqual([]);
    expect(await readBody(fixture.admin.get('/requests/counts'))).toEqual({
      open: 0,
      in_progress: 0,
      done: 1,
      closed: 0,
    });
  });

  it('notifies nobody when nothing changes', async () => {
    await readBody(fixture.patchRequest({ state: 'open', cost: null }));

    expect(await listInbox(fixture.owner)).toEqual([]);
  });

  it('returns 409 for a stale version', async () => {
    await fixture.patchRequest({ state: 'done' });

    const response = await fixture.patchRequest({ version: 1, state: 'closed' });

    expect(response.statusCode).toBe(409);
  });

  it('returns 404 for a vendor that is not in the building', async () => {
    expect((await fixture.patchRequest({ vendorId: fixture.id })).statusCode).toBe(404);
  });
});

describe("a caretaker's report", () => {
  async function createReport() {
    const caretaker = await addTestMember(fixture.building, 'caretaker');
    const fileId = await uploadPhoto(caretaker);
    const request = await runBuildingTransaction(
      context,
      { buildingId: fixture.building.id, actorId: caretaker.identity.userId },
      writeContext =>
        createRequest(writeContext, {
          source: 'caretaker',
          title: 'Pump is noisy',
          fileId,
          createdAt: CAPTURED_AT,
        }),
    );
    return { caretaker, fileId, url: `/requests/${request.id}` };
  }

  it('has no flat and keeps its capture time', async () => {
    const { url } = await createReport();

    expect(await readBody(fixture.admin.get(url))).toMatchObject({
      source: 'caretaker',
      flatLabel: null,
      createdAt: CAPTURED_AT,
      events: [{ at: CAPTURED_AT }],
    });
  });

  it('notifies the caretaker of the state only', async () => {
    const { caretaker, url } = await createReport();

    await readBody(
      fixture.admin.patch(url, { version: 1, state: 'done', note: 'Paid ₹500', cost: 50_000 }),
    );
    await readBody(fixture.admin.patch(url, { version: 2, cost: 60_000 }));

    expect(await listInbox(caretaker)).toMatchObject([
      { title: 'The problem you reported', body: 'Work is done' },
    ]);
  });

  it("lets the caretaker download their own photo and not a resident's", async () => {
    const { caretaker, fileId } = await createReport();

    expect((await caretaker.get(`/files/${fileId}`)).statusCode).toBe(200);
    expect((await caretaker.get(`/files/${fixture.fileId}`)).statusCode).toBe(404);
  });
});
