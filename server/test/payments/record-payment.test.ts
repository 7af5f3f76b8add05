import { describe, expect, it } from 'vitest';
import { createTestBuilding } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { buildPayment, getCollection, getFinances, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

describe('POST /payments', () => {
  it.each([
    [199_999, 'partial'],
    [200_000, 'paid'],
  ])('makes a flat that pays %i of 200000 paise %s', async (amount, expectedStatus) => {
    const building = await createTestBuilding(context);

    await recordPayment(building, { amount });

    expect((await getCollection(building, CURRENT_MONTH))?.status).toBe(expectedStatus);
  });

  it('numbers concurrent receipts consecutively', async () => {
    const building = await createTestBuilding(context);

    const payments = await Promise.all([1, 2, 3, 4, 5].map(() => recordPayment(building)));

    expect(payments.map(payment => payment.receiptNumber).sort()).toEqual([1, 2, 3, 4, 5]);
  });

  it('counts income in the month of the date paid', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-12' });

    await recordPayment(building, { month: '2026-12', paidOn: '2027-01-03' });

    expect((await getFinances(building)).recentMonths.slice(-2)).toMatchObject([
      { month: '2026-12', incomeAmount: 0 },
      { month: '2027-01', incomeAmount: 200_000 },
    ]);
  });

  it.each([
    [{ month: '2027-02' }, 'month_out_of_range'],
    [{ month: '2026-10' }, 'month_out_of_range'],
    [{ paidOn: '2027-01-13' }, 'date_in_future'],
    [{ paidOn: '2026-12-31' }, 'date_before_start_month'],
    [{ paidOn: '2026-02-30' }, 'validation_failed'],
    [{ amount: 0 }, 'validation_failed'],
    [{ amount: 100_000_000_001 }, 'validation_failed'],
  ])('refuses %j with %s', async (overrides, expectedCode) => {
    const building = await createTestBuilding(context);

    const response = await building.admin.post('/payments', buildPayment(building, overrides));

    expect(response.json().code).toBe(expectedCode);
  });

  it('returns 404 for a flat of another building', async () => {
    const { admin } = await createTestBuilding(context);
    const otherBuilding = await createTestBuilding(context);

    expect((await admin.post('/payments', buildPayment(otherBuilding))).statusCode).toBe(404);
  });

  it('names the receipt that already has the reference', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building, { ref: 'UTR1' });

    const response = await building.admin.post(
      '/payments',
      buildPayment(building, { ref: 'utr1' }),
    );

    expect(response.json()).toMatchObject({
      code: 'reference_duplicate',
      details: { receiptNumber: 1, flatLabel: '101' },
    });
  });

  it('records a repeated reference once it is confirmed', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building, { ref: 'UTR1' });

    const payment = await recordPayment(building, { ref: 'UTR1', allowDuplicateRef: true });

    expect(payment.receiptNumber).toBe(2);
  });
});
