import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { getCalendarMonth } from '../../src/common/calendar.ts';
import {
  addTestMember,
  createTestBuilding,
  createTestUser,
  generatePhone,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { listDuesOfKind } from '../support/dues.ts';
import { buildPayment } from '../support/ledger.ts';
import { listBuildings } from '../support/members.ts';
import { getServer, setUpCluster } from './support/cluster.ts';
import { sendHttpRequest, type HttpRequest, type HttpResponse } from './support/http.ts';
import { lockBuilding, waitForBlockedQueries } from './support/locks.ts';

const cluster = setUpCluster(2);

function sendConcurrently(requests: HttpRequest[]) {
  return Promise.all(
    requests.map((request, index) => sendHttpRequest(getServer(cluster, index), request)),
  );
}

/** Releases the building's lock only when the requests of both processes wait for it. */
async function raceForBuildingLock(building: TestBuilding, requests: [HttpRequest, HttpRequest]) {
  const lock = await lockBuilding(building);
  const responses = sendConcurrently(requests);
  await waitForBlockedQueries(building.context.database, requests.length);
  await lock.commit();
  return responses;
}

/** The error code of each response, or `accepted`, in alphabetical order. */
function listOutcomes(responses: HttpResponse[]) {
  return responses.map(({ status, body }) => (status < 300 ? 'accepted' : body.code)).sort();
}

async function receiveSmsCode() {
  const phone = generatePhone();
  await sendConcurrently([{ method: 'POST', path: '/auth/sms/request', body: { phone } }]);
  return { phone, code: cluster.deployment.smsGateway.latestCodes.get(phone)! };
}

describe('two server processes', () => {
  it('apply each migration once when they start together on an empty database', async () => {
    const { rowCount } = await cluster.context.database.execute(
      sql`select from drizzle.__drizzle_migrations`,
    );

    expect(rowCount).toBe(journal.entries.length);
  });

  it('record one payment for one Idempotency-Key', async () => {
    const building = await createTestBuilding(cluster.context);
    const body = buildPayment(building);
    const request = {
      caller: building.admin,
      method: 'POST',
      path: '/payments',
      body,
      idempotencyKey: 'key',
    };

    const [firstResponse, secondResponse] = await raceForBuildingLock(building, [request, request]);

    expect(secondResponse).toEqual(firstResponse);
    expect(await listItems(building.admin, '/payments')).toHaveLength(1);
  });

  it('redeem a join code once', async () => {
    const building = await createTestBuilding(cluster.context);
    const caller = await createTestUser(cluster.context);
    const invite = { role: 'owner', flatId: building.flatId, phone: caller.identity.phone };
    const { code } = await readBody<{ code: string }>(building.admin.post('/join-codes', invite));
    const request = { caller, method: 'POST', path: '/join', body: { code } };

    const responses = await raceForBuildingLock(building, [request, request]);

    expect(listOutcomes(responses)).toEqual(['accepted', 'join_code_invalid']);
  });

  it('record one payment for a claim that two admins confirm', async () => {
    const building = await createTestBuilding(cluster.context);
    const owner = await addTestMember(building, 'owner');
    const claim = await readBody<{ id: string }>(owner.post('/claims', buildPayment(building)));
    const request = { method: 'POST', path: '/claims/confirm', body: { claimIds: [claim.id] } };

    await raceForBuildingLock(building, [
      { ...request, caller: building.admin },
      { ...request, caller: await addTestMember(building, 'admin') },
    ]);

    expect(await listItems(building.admin, '/payments')).toHaveLength(1);
  });

  it('accept an SMS code once', async () => {
    const request = { method: 'POST', path: '/auth/sms/verify', body: await receiveSmsCode() };

    const responses = await sendConcurrently(Array<HttpRequest>(6).fill(request));

    expect(listOutcomes(responses)).toEqual([
      'accepted',
      ...Array<string>(5).fill('sms_code_invalid'),
    ]);
  });

  it('lock a number at the fifth of twelve concurrent wrong codes', async () => {
    const { phone, code } = await receiveSmsCode();
    const body = { phone, code: code === '000000' ? '000001' : '000000' };

    const responses = await sendConcurrently(
      Array<HttpRequest>(12).fill({ method: 'POST', path: '/auth/sms/verify', body }),
    );

    expect(listOutcomes(responses)).toEqual([
      ...Array<string>(8).fill('phone_locked'),
      ...Array<string>(4).fill('sms_code_invalid'),
    ]);
  });

  it('keep one of the last two admins when both leave', async () => {
    const building = await createTestBuilding(cluster.context);

    const responses = await raceForBuildingLock(building, [
      { method: 'POST', path: '/leave', caller: building.admin },
      { method: 'POST', path: '/leave', caller: await addTestMember(building, 'admin') },
    ]);

    expect(listOutcomes(responses)).toEqual(['accepted', 'last_admin']);
  });

  it("post a month's water bill once", async () => {
    const building = await createTestBuilding(cluster.context);
    const { admin: caller } = building;
    const cost = { month: getCalendarMonth(cluster.context.clock.getNow()), totalCost: 300_000 };
    await readBody(caller.put('/water/settings', { hasMeters: false }));
    const { previewHash } = await readBody<{ previewHash: string }>(
      caller.post('/water/preview', cost),
    );
    const request = { caller, method: 'POST', path: '/water/post', body: { ...cost, previewHash } };

    const responses = await raceForBuildingLock(building, [request, request]);

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
    expect(await listDuesOfKind(building, 'water')).toHaveLength(1);
  });

  it('complete one of two handovers by the same admin', async () => {
    const building = await createTestBuilding(cluster.context);
    const firstOwner = await addTestMember(building, 'owner');
    const secondOwner = await addTestMember(building, 'owner');
    const request = { caller: building.admin, method: 'POST', path: '/handover' };

    const responses = await raceForBuildingLock(building, [
      { ...request, body: { toUserId: firstOwner.identity.userId } },
      { ...request, body: { toUserId: secondOwner.identity.userId } },
    ]);

    const buildings = await Promise.all(
      [building.admin, firstOwner, secondOwner].map(listBuildings),
    );
    expect(listOutcomes(responses)).toEqual(['accepted', 'forbidden']);
    expect(buildings.flat().filter(({ role }) => role === 'admin')).toHaveLength(1);
  });
});
