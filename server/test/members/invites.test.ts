import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY } from '../../src/common/calendar.ts';
import { addTestMember, createTestBuilding, generatePhone } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import {
  createInvite,
  getHousehold,
  JOIN_REFUSAL,
  joinWithInvite,
  listBuildings,
  replaceListedOwner,
} from '../support/members.ts';
import { requestCode } from '../support/sign-in.ts';

const context = setUpTestContext();

describe('tenant codes', () => {
  it("links the invitee to the owner's flat", async () => {
    const building = await createTestBuilding(context);
    const issuer = await addTestMember(building, 'owner');

    const tenant = await joinWithInvite(building, { role: 'tenant', issuer });

    expect(await listBuildings(tenant)).toMatchObject([
      { role: 'resident', flats: [{ label: '101', role: 'tenant' }] },
    ]);
  });

  it("does not list the tenant's number as the owner's", async () => {
    const building = await createTestBuilding(context);

    await createInvite(building, {
      role: 'tenant',
      issuer: await addTestMember(building, 'owner'),
    });

    expect((await getHousehold(building)).ownerPhone).toBeNull();
  });

  it('refuses the number of the inviting owner', async () => {
    const building = await createTestBuilding(context);
    const owner = await addTestMember(building, 'owner');
    const body = { role: 'tenant', flatId: building.flatId, phone: owner.identity.phone };

    expect((await owner.post('/join-codes', body)).json().code).toBe('invitee_is_owner');
  });

  it.each(['owner', 'caretaker'] as const)(
    "refuses another %s's number only on redemption",
    async role => {
      const building = await createTestBuilding(context);
      const issuer = await addTestMember(building, 'owner');
      const invitee = await addTestMember(building, role);

      const invite = await createInvite(building, { role: 'tenant', issuer, invitee });

      expect((await invite.redeemCode()).json()).toEqual(JOIN_REFUSAL);
    },
  );

  it('returns 403 to the owner of another flat', async () => {
    const building = await createTestBuilding(context);
    const neighbour = await addTestMember(building, 'owner', building.flatIds[1]);
    const body = { role: 'tenant', flatId: building.flatId, phone: generatePhone() };

    expect((await neighbour.post('/join-codes', body)).statusCode).toBe(403);
  });
});

describe('caretaker codes', () => {
  it('gives the caretaker role without a flat', async () => {
    const caretaker = await joinWithInvite(await createTestBuilding(context), {
      role: 'caretaker',
    });

    expect(await listBuildings(caretaker)).toMatchObject([{ role: 'caretaker', flats: [] }]);
  });

  it('refuses an invitee who has become a resident since', async () => {
    const building = await createTestBuilding(context);
    const { invitee, redeemCode } = await createInvite(building, { role: 'caretaker' });
    await joinWithInvite(building, { role: 'owner', invitee });

    expect((await redeemCode()).json()).toEqual(JOIN_REFUSAL);
  });
});

describe('POST /join-codes', () => {
  it.each([
    ['owner', 'caretaker', 'invitee_is_resident'],
    ['admin', 'caretaker', 'invitee_is_resident'],
    ['caretaker', 'owner', 'invitee_is_caretaker'],
  ] as const)('refuses to invite a current %s as %s', async (currentRole, role, expectedCode) => {
    const building = await createTestBuilding(context);
    const { phone } = (await addTestMember(building, currentRole)).identity;

    const response = await building.admin.post('/join-codes', {
      role,
      flatId: building.flatId,
      phone,
    });

    expect(response.json().code).toBe(expectedCode);
  });

  it.each([
    ['admin', 'tenant'],
    ['tenant', 'tenant'],
    ['owner', 'owner'],
    ['owner', 'caretaker'],
  ] as const)('returns 403 when role %s invites role %s', async (issuerRole, role) => {
    const building = await createTestBuilding(context);
    const issuer = await addTestMember(building, issuerRole);
    const body = { role, flatId: building.flatId, phone: generatePhone() };

    expect((await issuer.post('/join-codes', body)).statusCode).toBe(403);
  });

  it('returns 400 for an owner code without flatId', async () => {
    const { admin } = await createTestBuilding(context);

    const response = await admin.post('/join-codes', { role: 'owner', phone: generatePhone() });

    expect(response.statusCode).toBe(400);
  });
});

describe('households', () => {
  it("refuses to list a caretaker's number as the owner's", async () => {
    const building = await createTestBuilding(context);
    const ownerPhone = (await addTestMember(building, 'caretaker')).identity.phone;

    const response = await building.admin.patch(`/flats/${building.flatId}`, { ownerPhone });

    expect(response.json().code).toBe('invitee_is_caretaker');
  });

  it('reports that the listed owner has left', async () => {
    const building = await createTestBuilding(context);
    const owner = await joinWithInvite(building, { role: 'owner' });

    await owner.post('/leave');

    expect((await getHousehold(building)).hasListedOwnerLeft).toBe(true);
  });

  it('marks a second owner as a co-owner', async () => {
    const building = await createTestBuilding(context);
    await joinWithInvite(building, { role: 'owner' });

    await joinWithInvite(building, { role: 'owner' });

    expect((await getHousehold(building)).residents).toMatchObject([
      { isCoOwner: false, isUnlistedOwner: false },
      { isCoOwner: true, isUnlistedOwner: false },
    ]);
  });

  it('flags an owner whose number was replaced on the flat list', async () => {
    const building = await createTestBuilding(context);
    await joinWithInvite(building, { role: 'owner' });

    await replaceListedOwner(building);

    expect((await getHousehold(building)).residents).toMatchObject([
      { isUnlistedOwner: true },
      { isUnlistedOwner: false },
    ]);
  });

  it('ends the tenancy of a tenant who becomes the owner', async () => {
    const building = await createTestBuilding(context);

    await replaceListedOwner(building, await addTestMember(building, 'tenant'));

    expect((await getHousehold(building)).residents).toMatchObject([{ role: 'owner' }]);
  });

  it('marks an invite expired after 7 days', async () => {
    const building = await createTestBuilding(context);
    await createInvite(building, { role: 'owner' });

    context.clock.advanceSeconds(7 * SECONDS_PER_DAY);

    expect((await getHousehold(building)).ownerInvites).toMatchObject([{ isExpired: true }]);
  });
});

describe('DELETE /join-codes/:id', () => {
  it('makes the code invalid', async () => {
    const building = await createTestBuilding(context);
    const { redeemCode } = await createInvite(building, { role: 'owner' });
    const [invite] = (await getHousehold(building)).ownerInvites;

    await building.admin.delete(`/join-codes/${invite!.id}`);

    expect((await redeemCode()).json()).toEqual(JOIN_REFUSAL);
  });

  it('returns 403 to a resident for an owner code', async () => {
    const building = await createTestBuilding(context);
    await createInvite(building, { role: 'owner' });
    const [invite] = (await getHousehold(building)).ownerInvites;
    const owner = await addTestMember(building, 'owner');

    expect((await owner.delete(`/join-codes/${invite!.id}`)).statusCode).toBe(403);
  });

  it('leaves a listed foreign number able to receive an SMS', async () => {
    const ownerPhone = '+14155552671';
    const building = await createTestBuilding(context, { flats: [{ number: '1', ownerPhone }] });
    const [invite] = (await getHousehold(building)).ownerInvites;
    await building.admin.delete(`/join-codes/${invite!.id}`);

    await requestCode(context, ownerPhone);

    expect(context.smsSender.findLatestMessage()?.phone).toBe(ownerPhone);
  });
});
