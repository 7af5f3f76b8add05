import { beforeEach, describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { findFlatIdsWithCancellableLateFee } from '../../src/modules/late-fees/queries.ts';
import { listItems, type TestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext, TODAY } from '../support/context.ts';
import {
  changeDue,
  createLateFeeBuilding,
  createLevy,
  LATE_FEE,
  listDuesOfKind,
} from '../support/dues.ts';
import { deletePayment, getBalance, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();
let building: TestBuilding;

beforeEach(async () => {
  building = await createLateFeeBuilding(context);
  await runJobsOn(context, TODAY);
});

const listLateFees = () => listDuesOfKind(building, 'late_fee');

describe.each([
  { amount: 200_000, paidOn: '2027-01-09', waived: true },
  { amount: 200_000, paidOn: '2027-01-10', waived: true },
  { amount: 200_000, paidOn: '2027-01-11', waived: false },
  { amount: 199_999, paidOn: '2027-01-09', waived: false },
])('$amount paise paid on $paidOn and recorded on the 12th', ({ waived, ...payment }) => {
  it(`leaves the fee with waived ${waived}`, async () => {
    await recordPayment(building, payment);

    expect(await listLateFees()).toMatchObject([{ waived }]);
  });

  it('has the same outcome as a candidate payment', async () => {
    const candidate = { ...payment, flatId: building.flatId, month: '2027-01' };

    const flatIds = await findFlatIdsWithCancellableLateFee(context.database, building.id, [
      candidate,
    ]);

    expect(flatIds.has(building.flatId)).toBe(waived);
  });
});

describe('automatic waiver', () => {
  it('is audited without a user', async () => {
    await recordPayment(building, { paidOn: '2027-01-09' });

    const [latestEntry] = await listItems(building.admin, '/audit', { entity: 'due' });

    expect(latestEntry).toMatchObject({
      byUser: null,
      before: { waived: false },
      after: { waived: true },
    });
  });

  it('is reversed when the payment is deleted', async () => {
    const payment = await recordPayment(building, { paidOn: '2027-01-09' });

    await deletePayment(building, payment);

    expect(await listLateFees()).toMatchObject([{ waived: false }]);
  });

  it.each([{ paidOn: '2027-01-11' }, { amount: 100_000 }])(
    'is reversed by the edit %j',
    async changes => {
      const { id, version } = await recordPayment(building, { paidOn: '2027-01-09' });

      await readBody(building.admin.patch(`/payments/${id}`, { version, ...changes }));

      expect(await listLateFees()).toMatchObject([{ waived: false }]);
    },
  );

  it("does not count money that paid a later month's dues", async () => {
    await runJobsOn(context, '2027-02-12');

    await recordPayment(building, { month: '2027-02', paidOn: '2027-01-09' });

    expect(await listLateFees()).toMatchObject([{ waived: false }, { waived: true }]);
  });

  it("counts the money that a later month's cancelled levy releases", async () => {
    await runJobsOn(context, '2027-02-05');
    const levy = await createLevy(building, { amount: 200_000, dueDate: '2027-02-28' });
    await recordPayment(building, { month: '2027-02', amount: 400_000, paidOn: '2027-01-09' });

    await readBody(building.admin.delete(`/levies/${levy.id}`));

    expect(await listLateFees()).toMatchObject([{ month: '2027-01', waived: true }]);
  });

  it('stays when a later levy takes the advance that caused it', async () => {
    await recordPayment(building, { amount: 210_000 });
    await runJobsOn(context, '2027-02-05');
    await recordPayment(building, { month: '2027-02', amount: 400_000, paidOn: '2027-01-09' });
    await runJobsOn(context, '2027-02-06');
    await createLevy(building, { amount: 300_000, dueDate: '2027-02-28' });

    await changeDue(building, 'maintenance', { amount: 200_000 });

    expect(await listLateFees()).toMatchObject([{ month: '2027-01', waived: true }]);
  });

  it('covers two months when their exact dues were paid in advance', async () => {
    await runJobsOn(context, '2027-02-12');

    await recordPayment(building, { month: '2027-01', amount: 400_000, paidOn: '2027-01-09' });

    expect(await getBalance(building)).toMatchObject({ unpaidAmount: 0, advanceAmount: 0 });
  });
});

describe("an admin's waiver", () => {
  it('turns the ₹100 of a ₹2,100 payment into an advance', async () => {
    await recordPayment(building, { amount: 210_000 });

    await changeDue(building, 'late_fee', { waived: true });

    expect(await getBalance(building)).toMatchObject({ unpaidAmount: 0, advanceAmount: LATE_FEE });
  });

  it('never returns', async () => {
    await changeDue(building, 'late_fee', { waived: true });

    await deletePayment(building, await recordPayment(building, { paidOn: '2027-01-09' }));
    await runJobsOn(context, '2027-01-20');

    expect(await listLateFees()).toMatchObject([{ waived: true }]);
  });

  it('can be undone for a fee that was waived automatically', async () => {
    await recordPayment(building, { paidOn: '2027-01-09' });

    const fee = await changeDue(building, 'late_fee', { waived: false });

    expect(fee.remainingAmount).toBe(LATE_FEE);
  });
});

describe('lateFee of POST /payments', () => {
  it.each([
    [5_000, { amount: 5_000, paidAmount: 5_000, waived: false }],
    [0, { amount: LATE_FEE, waived: true }],
  ])('changes the existing fee to %i', async (lateFee, expectedFee) => {
    await recordPayment(building, { amount: 205_000, lateFee });

    expect(await listLateFees()).toMatchObject([expectedFee]);
  });

  it('creates a fee that the job does not duplicate', async () => {
    await runJobsOn(context, '2027-02-02');
    await recordPayment(building, { amount: 100, lateFee: 5_000 });

    await runJobsOn(context, '2027-02-11');

    expect(await listLateFees()).toMatchObject([{ amount: LATE_FEE }, { amount: 5_000 }]);
  });

  it.each([
    [{ lateFee: 0 }, { unpaidAmount: 0, waivedLateFee: 0 }],
    [{ lateFee: 5_000 }, { unpaidAmount: 5_000, waivedLateFee: 0 }],
    [{ paidOn: '2027-01-09' }, { unpaidAmount: 0, waivedLateFee: LATE_FEE }],
  ])('is previewed for %j', async (fields, expectedPreview) => {
    const query = { flatId: building.flatId, month: '2027-01', amount: 200_000, ...fields };

    expect(await readBody(building.admin.get('/payments/preview', query))).toMatchObject(
      expectedPreview,
    );
  });
});
