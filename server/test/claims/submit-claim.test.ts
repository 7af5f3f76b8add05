import { describe, expect, it } from 'vitest';
import { addTestMember, createTestBuilding, DUE_AMOUNT } from '../support/buildings.ts';
import { setUpTestContext, TODAY } from '../support/context.ts';
import { getBalance } from '../support/ledger.ts';
import { listInbox } from '../support/notifications.ts';
import {
  confirmClaims,
  createBuildingWithOwner,
  listPendingClaims,
  postClaim,
  submitClaim,
} from './support.ts';

const context = setUpTestContext();

describe('POST /claims', () => {
  it('stores a pending claim dated today and leaves the balance unchanged', async () => {
    const building = await createBuildingWithOwner(context);

    const claim = await submitClaim(building);

    expect(claim).toMatchObject({ state: 'pending', paidOn: TODAY, ref: null, flatLabel: '101' });
    expect(await getBalance(building)).toMatchObject({ unpaidAmount: DUE_AMOUNT });
  });

  it('notifies the admins', async () => {
    const building = await createBuildingWithOwner(context);

    await submitClaim(building);

    expect(await listInbox(building.admin)).toMatchObject([
      { target: 'claims', body: '101 marked ₹2,000.00 as paid.' },
    ]);
  });

  it('stores one claim for a repeated Idempotency-Key', async () => {
    const building = await createBuildingWithOwner(context);

    await Promise.all([1, 2].map(() => postClaim(building, {}, { 'idempotency-key': 'claim-1' })));

    expect(await listPendingClaims(building.admin)).toHaveLength(1);
  });

  it.each([
    [{ paidOn: '2027-01-13' }, 'date_in_future'],
    [{ paidOn: '2026-12-31' }, 'date_before_start_month'],
    [{ month: '2027-02' }, 'month_out_of_range'],
    [{ amount: 0 }, 'validation_failed'],
    [{ ref: 'a\0b' }, 'validation_failed'],
  ])('refuses %j with %s', async (overrides, expectedCode) => {
    const response = await postClaim(await createBuildingWithOwner(context), overrides);

    expect([response.statusCode, response.json().code]).toEqual([400, expectedCode]);
  });

  it("returns 404 for a neighbour's flat", async () => {
    const building = await createBuildingWithOwner(context);

    expect((await postClaim(building, { flatId: building.flatIds[1] })).statusCode).toBe(404);
  });

  it('returns 404 for a flat of another building', async () => {
    const { flatId } = await createTestBuilding(context);

    expect((await postClaim(await createBuildingWithOwner(context), { flatId })).statusCode).toBe(
      404,
    );
  });

  it('returns 404 to an admin who is not a resident of the flat', async () => {
    const { admin, flatId } = await createTestBuilding(context);

    expect((await postClaim({ owner: admin, flatId })).statusCode).toBe(404);
  });
});

describe('POST /claims/{id}/withdraw', () => {
  it('makes a later confirmation fail', async () => {
    const building = await createBuildingWithOwner(context);
    const claim = await submitClaim(building);

    await building.owner.post(`/claims/${claim.id}/withdraw`);

    expect(await confirmClaims(building.admin, [claim])).toMatchObject([
      { status: 'failed', errorCode: 'claim_withdrawn' },
    ]);
  });

  it('returns 409 for a confirmed claim', async () => {
    const building = await createBuildingWithOwner(context);
    const claim = await submitClaim(building);
    await confirmClaims(building.admin, [claim]);

    const response = await building.owner.post(`/claims/${claim.id}/withdraw`);

    expect([response.statusCode, response.json().code]).toEqual([409, 'claim_confirmed']);
  });

  it('returns 404 to a resident who is not the author', async () => {
    const building = await createBuildingWithOwner(context);
    const tenant = await addTestMember(building, 'tenant');
    const claim = await submitClaim(building);

    expect((await tenant.post(`/claims/${claim.id}/withdraw`)).statusCode).toBe(404);
  });
});
