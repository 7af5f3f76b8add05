import { describe, expect, it } from 'vitest';
import { createTestBuilding, listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { getCollection, getFinances, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();
const DELETION = { version: 1, reason: 'Cheque bounced' };

async function createPayment() {
  const building = await createTestBuilding(context, { startMonth: '2026-12' });
  const { id } = await recordPayment(building, { ref: 'UTR1' });
  return { building, admin: building.admin, id, url: `/payments/${id}` };
}

describe('PATCH /payments/{id}', () => {
  it('audits both amounts and the user', async () => {
    const { admin, id, url } = await createPayment();

    await admin.patch(url, { version: 1, amount: 120_000 });

    expect((await listItems(admin, '/audit', { entityId: id }))[0]).toMatchObject({
      action: 'update',
      byUser: admin.identity.userId,
      before: { amount: 200_000 },
      after: { amount: 120_000 },
    });
  });

  it('writes no audit entry when nothing changes', async () => {
    const { admin, id, url } = await createPayment();

    await admin.patch(url, { version: 1, amount: 200_000, ref: 'UTR1' });

    expect(await listItems(admin, '/audit', { entityId: id })).toHaveLength(1);
  });

  it('moves the income to the month of the new date', async () => {
    const { building, admin, url } = await createPayment();

    await admin.patch(url, { version: 1, paidOn: '2026-12-31' });

    expect((await getFinances(building)).recentMonths.slice(-2)).toMatchObject([
      { incomeAmount: 200_000 },
      { incomeAmount: 0 },
    ]);
  });

  it('returns 409 for a stale version', async () => {
    const { admin, url } = await createPayment();
    await admin.patch(url, { version: 1, method: 'upi' });

    const response = await admin.patch(url, { version: 1, method: 'bank' });

    expect([response.statusCode, response.json().code]).toEqual([409, 'version_conflict']);
  });

  it('refuses a deleted payment', async () => {
    const { admin, url } = await createPayment();
    await admin.delete(url, DELETION);

    expect((await admin.patch(url, { version: 2, amount: 1 })).json().code).toBe('payment_deleted');
  });
});

describe('DELETE /payments/{id}', () => {
  it('reopens the dues', async () => {
    const { building, admin, url } = await createPayment();

    await admin.delete(url, DELETION);

    expect((await getCollection(building, CURRENT_MONTH))?.status).toBe('pending');
  });

  it('removes the amount from the corpus', async () => {
    const { building, admin, url } = await createPayment();

    await admin.delete(url, DELETION);

    expect((await getFinances(building)).corpusBalance).toBe(0);
  });

  it('keeps the receipt number as void', async () => {
    const { building, admin, url } = await createPayment();
    await admin.delete(url, DELETION);

    await recordPayment(building, { ref: 'UTR1' });

    expect(await listItems(admin, '/payments')).toMatchObject([
      { receiptNumber: 2, deleted: false },
      { receiptNumber: 1, deleted: true, deletionReason: 'Cheque bounced' },
    ]);
  });

  it('returns 404 for a payment of another building', async () => {
    const { url } = await createPayment();
    const { admin } = await createTestBuilding(context);

    expect((await admin.delete(url, DELETION)).statusCode).toBe(404);
  });
});
