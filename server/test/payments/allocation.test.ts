import { describe, expect, it } from 'vitest';
import { createTestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { insertWaterDue } from '../support/dues.ts';
import { getBalance, getStatuses, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();
const LAST_THREE_MONTHS = ['2026-11', '2026-12', '2027-01'];

describe('allocation at ₹2,000 a month', () => {
  it('pays January and February with ₹4,000 recorded for February', async () => {
    const building = await createTestBuilding(context);
    await runJobsOn(context, '2027-02-05');

    await recordPayment(building, { amount: 400_000 });

    expect(await getStatuses(building, ['2027-01', '2027-02'])).toEqual(['paid', 'paid']);
  });

  it('keeps January paid when ₹500 of water is then added to February', async () => {
    const building = await createTestBuilding(context);
    await runJobsOn(context, '2027-02-05');
    await recordPayment(building, { amount: 400_000 });

    await insertWaterDue(building, { month: '2027-02', amount: 50_000 });

    expect(await getStatuses(building, ['2027-01', '2027-02'])).toEqual(['paid', 'partial']);
  });

  it("pays the payment's own month, then the oldest month", async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-11' });

    await recordPayment(building, { amount: 300_000 });

    expect(await getStatuses(building, LAST_THREE_MONTHS)).toEqual(['partial', 'pending', 'paid']);
  });

  it('names the months that a payment of arrears covers', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-11' });
    await recordPayment(building);

    const payment = await recordPayment(building, { amount: 400_000 });

    expect(payment.coveredMonths).toEqual(['2026-11', '2026-12']);
  });

  it('holds the excess of ₹6,000 as an advance', async () => {
    const building = await createTestBuilding(context);

    await recordPayment(building, { amount: 600_000 });

    expect(await getBalance(building)).toMatchObject({ unpaidAmount: 0, advanceAmount: 400_000 });
  });

  it('pays February and March from the advance when they are issued', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building, { amount: 600_000 });

    await runJobsOn(context, '2027-04-01');

    expect(await getStatuses(building, ['2027-02', '2027-03', '2027-04'])).toEqual([
      'paid',
      'paid',
      'pending',
    ]);
  });

  it("moves another payment's advance to the dues of a deleted payment", async () => {
    const building = await createTestBuilding(context);
    const { id } = await recordPayment(building);
    await recordPayment(building, { amount: 50_000 });

    await building.admin.delete(`/payments/${id}`, { version: 1, reason: 'Cheque bounced' });

    expect(await getBalance(building)).toMatchObject({ unpaidAmount: 150_000, advanceAmount: 0 });
  });

  it('moves the allocation when the month of a payment is edited', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-11' });
    const { id } = await recordPayment(building);

    await building.admin.patch(`/payments/${id}`, { version: 1, month: '2026-12' });

    expect(await getStatuses(building, LAST_THREE_MONTHS)).toEqual(['pending', 'paid', 'pending']);
  });
});

describe('GET /payments/preview', () => {
  it.each([
    [100_000, { clearedMonths: [], unpaidAmount: 500_000, advanceAmount: 0 }],
    [400_000, { clearedMonths: ['2026-11', '2027-01'], unpaidAmount: 200_000, advanceAmount: 0 }],
    [650_000, { clearedMonths: LAST_THREE_MONTHS, unpaidAmount: 0, advanceAmount: 50_000 }],
  ])('previews %i paise against three unpaid months', async (amount, expectedPreview) => {
    const { admin, flatId } = await createTestBuilding(context, { startMonth: '2026-11' });

    const response = await admin.get('/payments/preview', { flatId, month: '2027-01', amount });

    expect(response.json()).toEqual({ ...expectedPreview, waivedLateFee: 0 });
  });
});
