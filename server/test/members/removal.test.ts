import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../../dev/api-client.ts';
import {
  addTestMember,
  createTestBuilding,
  DUE_AMOUNT,
  type TestBuilding,
} from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { getCollection, recordPayment } from '../support/ledger.ts';
import { createInvite, JOIN_REFUSAL, joinWithInvite, listBuildings } from '../support/members.ts';
import { runDeliveryJob } from '../support/notifications.ts';

const context = setUpTestContext();

function getResidentUrl({ flatId }: TestBuilding, { identity }: ApiClient) {
  return `/flats/${flatId}/residents/${identity.userId}`;
}

async function createOwnedBuilding() {
  const building = await createTestBuilding(context);
  return { building, owner: await addTestMember(building, 'owner') };
}

describe.each([
  ['leaving', (_building: TestBuilding, owner: ApiClient) => owner.post('/leave')],
  [
    'removal from the building',
    ({ admin }: TestBuilding, owner: ApiClient) =>
      admin.delete(`/members/${owner.identity.userId}`),
  ],
  [
    'removal from the only flat',
    (building: TestBuilding, owner: ApiClient) =>
      building.admin.delete(getResidentUrl(building, owner)),
  ],
])('%s', (_name, endMembership) => {
  it('ends access at once', async () => {
    const { building, owner } = await createOwnedBuilding();

    await endMembership(building, owner);

    expect((await owner.get('/contacts')).statusCode).toBe(404);
  });

  it('cancels undelivered notifications', async () => {
    const { building, owner } = await createOwnedBuilding();
    await recordPayment(building);

    await endMembership(building, owner);
    await runDeliveryJob(context);

    expect(context.pushGateway.listPushes(owner.identity.userId)).toEqual([]);
  });

  it('revokes the codes issued to the member', async () => {
    const { building, owner } = await createOwnedBuilding();
    const invite = await createInvite(building, {
      role: 'owner',
      invitee: owner,
      flatId: building.flatIds[1],
    });

    await endMembership(building, owner);

    expect((await invite.redeemCode()).json()).toEqual(JOIN_REFUSAL);
  });

  it('revokes the tenant codes issued by the member', async () => {
    const { building, owner } = await createOwnedBuilding();
    const invite = await createInvite(building, { role: 'tenant', issuer: owner });

    await endMembership(building, owner);

    expect((await invite.redeemCode()).json()).toEqual(JOIN_REFUSAL);
  });

  it('leaves the dues with the flat', async () => {
    const { building, owner } = await createOwnedBuilding();

    await endMembership(building, owner);

    expect(await getCollection(building, CURRENT_MONTH)).toMatchObject({
      totalDueAmount: DUE_AMOUNT,
    });
  });
});

describe('POST /leave', () => {
  it('keeps the owner codes that an admin issued', async () => {
    const building = await createTestBuilding(context);
    await addTestMember(building, 'admin');
    const invite = await createInvite(building, { role: 'owner' });

    await building.admin.post('/leave');

    expect((await invite.redeemCode()).statusCode).toBe(200);
  });
});

describe('DELETE /flats/:id/residents/:userId', () => {
  it("keeps the member's other flat", async () => {
    const { building, owner } = await createOwnedBuilding();
    await joinWithInvite(building, { role: 'owner', invitee: owner, flatId: building.flatIds[1] });

    await building.admin.delete(getResidentUrl(building, owner));

    expect(await listBuildings(owner)).toMatchObject([{ flats: [{ label: '102' }] }]);
  });

  it.each([
    ['owner', 'tenant', 204],
    ['owner', 'owner', 403],
    ['tenant', 'owner', 403],
    ['tenant', 'tenant', 403],
  ] as const)(
    'answers role %s removing role %s with %i',
    async (actorRole, targetRole, expectedStatus) => {
      const building = await createTestBuilding(context);
      const actor = await addTestMember(building, actorRole);
      const target = await addTestMember(building, targetRole);

      expect((await actor.delete(getResidentUrl(building, target))).statusCode).toBe(
        expectedStatus,
      );
    },
  );

  it("returns 404 to an owner for a neighbour's tenant", async () => {
    const building = await createTestBuilding(context);
    const neighbour = await addTestMember(building, 'owner', building.flatIds[1]);
    const tenant = await addTestMember(building, 'tenant');

    expect((await neighbour.delete(getResidentUrl(building, tenant))).statusCode).toBe(404);
  });
});
