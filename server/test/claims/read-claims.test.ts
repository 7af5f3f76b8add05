import { describe, expect, it } from 'vitest';
import { DUE_AMOUNT, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import {
  confirmClaims,
  createBuildingWithOwner,
  listPendingClaims,
  rejectClaims,
  submitClaim,
} from './support.ts';

const context = setUpTestContext();

describe('GET /claims/pending', () => {
  it('marks only the claim that a payment followed', async () => {
    const building = await createBuildingWithOwner(context);
    await submitClaim(building);
    await recordPayment(building);
    await submitClaim(building);

    expect(await listPendingClaims(building.admin)).toMatchObject([
      { isPaidSince: false },
      { isPaidSince: true },
    ]);
  });

  it('ignores a later payment of another flat', async () => {
    const building = await createBuildingWithOwner(context);
    await submitClaim(building);
    await recordPayment(building, { flatId: building.flatIds[1] });

    expect(await listPendingClaims(building.admin)).toMatchObject([{ isPaidSince: false }]);
  });

  it.each([
    ['2027-01-04', null],
    ['2027-01-05', 1],
    ['2027-01-11', 1],
    ['2027-01-12', null],
  ])('matches an equal payment dated %s as receipt %s', async (paidOn, matchingReceiptNumber) => {
    const building = await createBuildingWithOwner(context);
    await recordPayment(building, { paidOn, ref: 'UTR7' });
    await submitClaim(building, { paidOn: '2027-01-08', ref: 'UTR1' });

    expect(await listPendingClaims(building.admin)).toMatchObject([{ matchingReceiptNumber }]);
  });

  it('marks a claim whose ref is already recorded', async () => {
    const building = await createBuildingWithOwner(context);
    await recordPayment(building, { ref: 'UTR1' });
    await submitClaim(building, { ref: 'UTR1' });

    expect(await listPendingClaims(building.admin)).toMatchObject([{ isRefRecorded: true }]);
  });
});

describe('GET /claims', () => {
  it('pages through the resolved claims, newest first', async () => {
    const building = await createBuildingWithOwner(context);
    const { admin } = building;
    await confirmClaims(admin, [await submitClaim(building)]);
    await rejectClaims(admin, [await submitClaim(building)]);
    await submitClaim(building);

    const query = { state: 'resolved', limit: 1 };
    const firstPage = (await admin.get('/claims', query)).json();
    const secondPage = (
      await admin.get('/claims', { ...query, cursor: firstPage.nextCursor })
    ).json();

    expect(firstPage.items).toMatchObject([{ state: 'rejected' }]);
    expect(secondPage).toMatchObject({ items: [{ state: 'confirmed' }], nextCursor: null });
  });

  it("lists the claims of a resident's flat", async () => {
    const building = await createBuildingWithOwner(context);
    const claim = await submitClaim(building);

    expect(await listItems(building.owner, '/claims', { flatId: building.flatId })).toEqual([
      claim,
    ]);
  });

  it("returns 404 to a resident for a neighbour's flat", async () => {
    const { owner, flatIds } = await createBuildingWithOwner(context);

    expect((await owner.get('/claims', { flatId: flatIds[1] })).statusCode).toBe(404);
  });

  it('returns 403 to a resident without flatId', async () => {
    const { owner } = await createBuildingWithOwner(context);

    expect((await owner.get('/claims')).statusCode).toBe(403);
  });

  it('returns 404 to an admin for a flat of another building', async () => {
    const { admin } = await createBuildingWithOwner(context);
    const { flatId } = await submitClaim(await createBuildingWithOwner(context));

    expect((await admin.get('/claims', { flatId })).statusCode).toBe(404);
  });
});

describe('GET /home/admin', () => {
  it('counts and sums only the pending claims', async () => {
    const building = await createBuildingWithOwner(context);
    await rejectClaims(building.admin, [await submitClaim(building, { amount: 100 })]);
    await submitClaim(building);

    const { pendingClaims } = (await building.admin.get('/home/admin')).json();

    expect(pendingClaims).toEqual({ claimCount: 1, amount: DUE_AMOUNT });
  });
});
