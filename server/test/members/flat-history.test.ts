import { describe, expect, it } from 'vitest';
import { readBody, type ApiClient } from '../../dev/api-client.ts';
import { SECONDS_PER_DAY } from '../../src/common/calendar.ts';
import {
  createTestBuilding,
  createTestUser,
  DUE_AMOUNT,
  generatePhone,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { createInvite, joinWithInvite, replaceListedOwner } from '../support/members.ts';

const context = setUpTestContext();

/** The first flat is partly paid by a payment that was recorded yesterday. */
async function createFlatHistory() {
  const building = await createTestBuilding(context);
  const payment = await recordPayment(building, { amount: DUE_AMOUNT / 2 });
  context.clock.advanceSeconds(SECONDS_PER_DAY);

  async function listPaymentIds(client: ApiClient) {
    const items = await listItems<{ id: string }>(client, '/payments', { flatId: building.flatId });
    return items.map(({ id }) => id);
  }
  return { building, payment, listPaymentIds };
}

async function createOwnedFlatHistory() {
  const history = await createFlatHistory();
  return { ...history, owner: await joinWithInvite(history.building, { role: 'owner' }) };
}

function updateFlat({ admin, flatId }: TestBuilding, changes: object) {
  return readBody(admin.patch(`/flats/${flatId}`, changes));
}

async function joinWithCorrectedNumber(building: TestBuilding) {
  const invitee = await createTestUser(context);
  await updateFlat(building, {
    ownerPhone: invitee.identity.phone,
    ownerChange: 'corrected_number',
  });
  return joinWithInvite(building, { role: 'owner', invitee });
}

describe("a flat's earlier payments", () => {
  it('are visible to its first owner', async () => {
    const { owner, payment, listPaymentIds } = await createOwnedFlatHistory();

    expect(await listPaymentIds(owner)).toEqual([payment.id]);
  });

  it("are visible to the first owner's co-owner", async () => {
    const { building, payment, listPaymentIds } = await createOwnedFlatHistory();

    const coOwner = await joinWithInvite(building, { role: 'owner' });

    expect(await listPaymentIds(coOwner)).toEqual([payment.id]);
  });

  it('are visible to a first owner who joins after their co-owner', async () => {
    const { building, payment, listPaymentIds } = await createFlatHistory();
    const { invitee, redeemCode } = await createInvite(building, { role: 'owner' });
    await joinWithInvite(building, { role: 'owner' });

    await redeemCode();

    expect(await listPaymentIds(invitee)).toEqual([payment.id]);
  });

  it('are hidden from an owner who replaced another', async () => {
    const { building, listPaymentIds } = await createOwnedFlatHistory();

    expect(await listPaymentIds(await replaceListedOwner(building))).toEqual([]);
  });

  it('are hidden from a buyer whose seller never joined', async () => {
    const { building, listPaymentIds } = await createFlatHistory();
    await updateFlat(building, { ownerPhone: generatePhone() });

    expect(await listPaymentIds(await replaceListedOwner(building))).toEqual([]);
  });

  it("are hidden from a buyer who is listed after the seller's number was cleared", async () => {
    const { building, listPaymentIds } = await createFlatHistory();
    await updateFlat(building, { ownerPhone: generatePhone() });
    await updateFlat(building, { ownerPhone: null });

    expect(await listPaymentIds(await replaceListedOwner(building))).toEqual([]);
  });

  it('are visible to a first owner whose number was corrected', async () => {
    const { building, payment, listPaymentIds } = await createOwnedFlatHistory();

    expect(await listPaymentIds(await joinWithCorrectedNumber(building))).toEqual([payment.id]);
  });

  it("are visible from a buyer's first day after their number was corrected", async () => {
    const { building, listPaymentIds } = await createOwnedFlatHistory();
    await replaceListedOwner(building);
    const buyerPayment = await recordPayment(building);
    context.clock.advanceSeconds(SECONDS_PER_DAY);

    const buyer = await joinWithCorrectedNumber(building);

    expect(await listPaymentIds(buyer)).toEqual([buyerPayment.id]);
  });

  it("are hidden from that owner's co-owner", async () => {
    const { building, listPaymentIds } = await createOwnedFlatHistory();
    await replaceListedOwner(building);

    const coOwner = await joinWithInvite(building, { role: 'owner' });

    expect(await listPaymentIds(coOwner)).toEqual([]);
  });

  it('are hidden from an owner who joins after the first one left', async () => {
    const { building, owner, listPaymentIds } = await createOwnedFlatHistory();
    await owner.post('/leave');

    const nextOwner = await joinWithInvite(building, { role: 'owner' });

    expect(await listPaymentIds(nextOwner)).toEqual([]);
  });
});

describe('a tenant', () => {
  it('sees payments from the start of the day they joined', async () => {
    const { building, owner, listPaymentIds } = await createOwnedFlatHistory();
    const todaysPayment = await recordPayment(building);

    const tenant = await joinWithInvite(building, { role: 'tenant', issuer: owner });

    expect(await listPaymentIds(tenant)).toEqual([todaysPayment.id]);
  });

  it('gets 404 for the id of an earlier payment', async () => {
    const { building, owner, payment } = await createOwnedFlatHistory();

    const tenant = await joinWithInvite(building, { role: 'tenant', issuer: owner });

    expect((await tenant.get(`/payments/${payment.id}`)).statusCode).toBe(404);
  });

  it('sees an open due from before they joined', async () => {
    const { building, owner } = await createOwnedFlatHistory();

    const tenant = await joinWithInvite(building, { role: 'tenant', issuer: owner });

    expect(await listItems(tenant, '/dues', { flatId: building.flatId })).toHaveLength(1);
  });

  it('does not see a due that was settled before they joined', async () => {
    const { building, owner } = await createOwnedFlatHistory();
    await recordPayment(building);
    context.clock.advanceSeconds(SECONDS_PER_DAY);

    const tenant = await joinWithInvite(building, { role: 'tenant', issuer: owner });

    expect(await listItems(tenant, '/dues', { flatId: building.flatId })).toEqual([]);
  });
});
