import { describe, expect, it, vi } from 'vitest';
import type { ApiClient } from '../../dev/api-client.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { listBuildings } from '../support/members.ts';
import { listInbox } from '../support/notifications.ts';
import { createHandover, sendHandover } from './support.ts';

const IDEMPOTENCY_HEADERS = { 'idempotency-key': '5b0c6f0e-7a53-4c0b-9d55-3f1f4f6f2a10' };

const context = setUpTestContext();

async function createParties() {
  const building = await createTestBuilding(context);
  return { building, admin: building.admin, owner: await addTestMember(building, 'owner') };
}

function listRoles(...clients: ApiClient[]) {
  return Promise.all(clients.map(async client => (await listBuildings(client))[0]?.role));
}

/** Holds each handover after its report is rendered, until two have got that far. */
function synchronizeTwoHandovers() {
  const writeFile = vi.spyOn(context.fileStorage, 'writeFile');
  writeFile.mockImplementation(() =>
    vi.waitFor(() => expect(writeFile).toHaveBeenCalledTimes(2), 30_000),
  );
}

describe('POST /handover', () => {
  it('makes the member an admin and the caller a resident', async () => {
    const { admin, owner } = await createParties();

    await createHandover(admin, owner);

    expect(await listRoles(admin, owner)).toEqual(['resident', 'admin']);
  });

  it('notifies residents but not caretakers', async () => {
    const { building, admin, owner } = await createParties();
    const tenant = await addTestMember(building, 'tenant');
    const caretaker = await addTestMember(building, 'caretaker');

    await createHandover(admin, owner);

    expect(await listInbox(tenant)).toMatchObject([
      { body: "Test owner now looks after the building's accounts." },
    ]);
    expect(await listInbox(caretaker)).toEqual([]);
  });

  it('returns the first result when the former admin repeats the request', async () => {
    const { admin, owner } = await createParties();
    const firstResponse = await sendHandover(admin, owner, IDEMPOTENCY_HEADERS);

    const response = await sendHandover(admin, owner, IDEMPOTENCY_HEADERS);

    expect([response.statusCode, response.json()]).toEqual([201, firstResponse.json()]);
  });

  it('returns one result for a request and its concurrent repeat', async () => {
    const { admin, owner } = await createParties();
    synchronizeTwoHandovers();

    const [firstResponse, secondResponse] = await Promise.all([
      sendHandover(admin, owner, IDEMPOTENCY_HEADERS),
      sendHandover(admin, owner, IDEMPOTENCY_HEADERS),
    ]);

    expect([secondResponse.statusCode, secondResponse.json()]).toEqual([201, firstResponse.json()]);
  });

  it("returns 403 for the former admin's key with another successor", async () => {
    const { building, admin, owner } = await createParties();
    const tenant = await addTestMember(building, 'tenant');
    await sendHandover(admin, owner, IDEMPOTENCY_HEADERS);

    expect((await sendHandover(admin, tenant, IDEMPOTENCY_HEADERS)).statusCode).toBe(403);
  });

  it('returns 403 for a resident', async () => {
    const { building, owner } = await createParties();

    const response = await sendHandover(owner, await addTestMember(building, 'tenant'));

    expect(response.statusCode).toBe(403);
  });

  it('refuses the caller as successor', async () => {
    const { admin } = await createParties();

    expect((await sendHandover(admin, admin)).json().code).toBe('handover_to_self');
  });

  it('refuses a caretaker as successor', async () => {
    const { building, admin } = await createParties();

    const response = await sendHandover(admin, await addTestMember(building, 'caretaker'));

    expect(response.json().code).toBe('member_is_caretaker');
  });

  it('returns 404 for a member of another building', async () => {
    const { admin } = await createParties();
    const { owner } = await createParties();

    expect((await sendHandover(admin, owner)).statusCode).toBe(404);
  });

  it('keeps the roles when the report cannot be stored', async () => {
    const { admin, owner } = await createParties();
    vi.spyOn(context.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    const response = await sendHandover(admin, owner);

    expect(response.json().code).toBe('file_storage_failed');
    expect(await listRoles(admin, owner)).toEqual(['admin', 'resident']);
  });

  it('keeps the roles when a payment is recorded after the summary was read', async () => {
    const { building, admin, owner } = await createParties();
    const { booksVersion } = (await admin.get('/handover/summary')).json();
    await recordPayment(building);

    const response = await admin.post('/handover', {
      toUserId: owner.identity.userId,
      booksVersion,
    });

    expect(response.json().code).toBe('handover_books_changed');
    expect(await listRoles(admin, owner)).toEqual(['admin', 'resident']);
  });

  it('keeps the roles when a payment is recorded after the report was rendered', async () => {
    const { building, admin, owner } = await createParties();
    vi.spyOn(context.fileStorage, 'writeFile').mockImplementation(async () => {
      await recordPayment(building);
    });

    const response = await sendHandover(admin, owner);

    expect(response.json().code).toBe('handover_books_changed');
    expect(await listRoles(admin, owner)).toEqual(['admin', 'resident']);
  });

  it("completes one of an admin's two concurrent handovers", async () => {
    const { building, admin, owner } = await createParties();
    const tenant = await addTestMember(building, 'tenant');
    synchronizeTwoHandovers();

    const responses = await Promise.all([sendHandover(admin, owner), sendHandover(admin, tenant)]);

    expect(responses.map(response => response.statusCode).sort()).toEqual([201, 403]);
    expect((await listRoles(admin, owner, tenant)).sort()).toEqual([
      'admin',
      'resident',
      'resident',
    ]);
  });

  it("completes one of two admins' concurrent handovers", async () => {
    const { building, admin, owner } = await createParties();
    const secondAdmin = await addTestMember(building, 'admin');
    synchronizeTwoHandovers();

    const responses = await Promise.all([
      sendHandover(admin, owner),
      sendHandover(secondAdmin, owner),
    ]);

    expect(responses.map(response => response.statusCode).sort()).toEqual([201, 409]);
    expect(await listItems(owner, '/handovers')).toHaveLength(1);
  });
});

describe('past handovers', () => {
  it('stay available to both parties after a later handover', async () => {
    const { building, admin, owner } = await createParties();
    const { reportFileId } = await createHandover(admin, owner);
    const tenant = await addTestMember(building, 'tenant');

    await createHandover(owner, tenant);
    await runJobsOn(context, '2027-06-01');

    for (const client of [admin, owner, tenant]) {
      expect((await client.get(`/files/${reportFileId}`)).statusCode).toBe(200);
    }
    expect(await listItems(admin, '/handovers')).toMatchObject([
      { reportFileId: null },
      { reportFileId },
    ]);
  });

  it('show another resident the names but not the report', async () => {
    const { building, admin, owner } = await createParties();
    const tenant = await addTestMember(building, 'tenant');

    const { reportFileId } = await createHandover(admin, owner);

    expect(await listItems(tenant, '/handovers')).toMatchObject([
      { fromUserName: 'Test Admin', toUserName: 'Test owner', reportFileId: null },
    ]);
    expect((await tenant.get(`/files/${reportFileId}`)).statusCode).toBe(404);
  });
});
