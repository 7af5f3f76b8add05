import { describe, expect, it } from 'vitest';
import { addTestMember, DUE_AMOUNT, listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { getStatuses, recordPayment } from '../support/ledger.ts';
import { listInbox, runDeliveryJob } from '../support/notifications.ts';
import { confirmClaims, createBuildingWithOwner, rejectClaims, submitClaim } from './support.ts';

const context = setUpTestContext();

describe('POST /claims/confirm', () => {
  it("records a UPI payment with the claim's date and ref", async () => {
    const building = await createBuildingWithOwner(context);
    const fields = { paidOn: '2027-01-09', ref: '700912340087' };

    const [result] = await confirmClaims(building.admin, [await submitClaim(building, fields)]);

    expect(await listItems(building.admin, '/payments')).toMatchObject([
      { ...fields, id: result?.paymentId, method: 'upi', amount: DUE_AMOUNT },
    ]);
    expect(await getStatuses(building, [CURRENT_MONTH])).toEqual(['paid']);
  });

  it('sends one push to the author and one to each other resident', async () => {
    const building = await createBuildingWithOwner(context);
    const tenant = await addTestMember(building, 'tenant');

    await confirmClaims(building.admin, [await submitClaim(building)]);
    await runDeliveryJob(context);

    const pushes = [building.owner, tenant].map(({ identity }) =>
      context.pushGateway.listPushes(identity.userId),
    );
    expect(pushes).toMatchObject([
      [{ title: 'Payment confirmed' }],
      [{ title: 'Payment received' }],
    ]);
  });

  it('records one payment when two admins confirm at once', async () => {
    const building = await createBuildingWithOwner(context);
    const admins = [building.admin, await addTestMember(building, 'admin')];
    const claim = await submitClaim(building);

    const results = await Promise.all(admins.map(admin => confirmClaims(admin, [claim])));

    expect(
      results
        .flat()
        .map(result => result.status)
        .sort(),
    ).toEqual(['confirmed', 'failed']);
    expect(await listItems(building.admin, '/payments')).toHaveLength(1);
  });

  it('fails only the claim whose ref is on a payment of its flat, ignoring case', async () => {
    const building = await createBuildingWithOwner(context);
    await recordPayment(building, { ref: 'UTR1' });
    await recordPayment(building, { ref: 'UTR2', flatId: building.flatIds[1] });
    const claims = [
      await submitClaim(building, { ref: 'utr1' }),
      await submitClaim(building, { ref: 'UTR2' }),
    ];

    expect(await confirmClaims(building.admin, claims)).toMatchObject([
      { status: 'failed', errorCode: 'claim_reference_recorded' },
      { status: 'confirmed' },
    ]);
  });

  it.each([
    ['UTR1', 'failed'],
    [null, 'confirmed'],
  ])('gives the second of two claims with ref %s the status %s', async (ref, expectedStatus) => {
    const building = await createBuildingWithOwner(context);
    const claims = [await submitClaim(building, { ref }), await submitClaim(building, { ref })];

    expect(await confirmClaims(building.admin, claims)).toMatchObject([
      { status: 'confirmed' },
      { status: expectedStatus },
    ]);
  });

  it('accepts the ref of a deleted payment', async () => {
    const building = await createBuildingWithOwner(context);
    const { id, version } = await recordPayment(building, { ref: 'UTR1' });
    await building.admin.delete(`/payments/${id}`, { version, reason: 'Wrong amount' });
    const claim = await submitClaim(building, { ref: 'UTR1' });

    expect(await confirmClaims(building.admin, [claim])).toMatchObject([{ status: 'confirmed' }]);
  });
});

describe('POST /claims/reject', () => {
  it('notifies the author with the reason and records no payment', async () => {
    const building = await createBuildingWithOwner(context);

    await rejectClaims(building.admin, [await submitClaim(building)], 'Not in the bank');

    expect(await listInbox(building.owner)).toMatchObject([
      { body: '₹2,000.00 for 101. Not in the bank', target: 'dues', targetId: building.flatId },
    ]);
    expect(await listItems(building.admin, '/payments')).toEqual([]);
  });

  it('fails for a confirmed claim', async () => {
    const building = await createBuildingWithOwner(context);
    const claims = [await submitClaim(building)];
    await confirmClaims(building.admin, claims);

    expect(await rejectClaims(building.admin, claims)).toMatchObject([
      { status: 'failed', errorCode: 'claim_confirmed' },
    ]);
  });
});

describe.each([
  ['confirmed', confirmClaims],
  ['rejected', rejectClaims],
])('resolving claims as %s', (status, resolveClaims) => {
  it('resolves a claim that is listed twice once', async () => {
    const building = await createBuildingWithOwner(context);
    const claim = await submitClaim(building);

    expect(await resolveClaims(building.admin, [claim, claim])).toMatchObject([
      { status },
      { status: 'failed', errorCode: `claim_${status}` },
    ]);
  });

  it('fails a claim of another building', async () => {
    const { admin } = await createBuildingWithOwner(context);
    const claim = await submitClaim(await createBuildingWithOwner(context));

    expect(await resolveClaims(admin, [claim])).toMatchObject([
      { status: 'failed', errorCode: 'not_found' },
    ]);
  });
});
