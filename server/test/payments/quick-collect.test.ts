import { describe, expect, it } from 'vitest';
import {
  createTestBuilding,
  DUE_AMOUNT,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext, TODAY } from '../support/context.ts';
import { getBalance, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

async function collectFlats({ admin }: TestBuilding, flatIds: string[], amount = DUE_AMOUNT) {
  const items = flatIds.map(flatId => ({ flatId, amount }));
  const body = { month: CURRENT_MONTH, method: 'cash', paidOn: TODAY, items };
  return (await admin.post('/payments/bulk', body)).json().results;
}

describe('POST /payments/bulk', () => {
  it('stores 3 payments and 3 audit entries when 3 flats are sent twice', async () => {
    const building = await createTestBuilding(context);

    await Promise.all([1, 2].map(() => collectFlats(building, building.flatIds)));

    expect(await listItems(building.admin, '/payments')).toHaveLength(3);
    expect(await listItems(building.admin, '/audit', { entity: 'payment' })).toHaveLength(3);
  });

  it('settles the month with ₹1,500 after ₹500 was paid', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building, { amount: 50_000 });

    await collectFlats(building, [building.flatId], 150_000);

    expect(await getBalance(building)).toMatchObject({ unpaidAmount: 0, advanceAmount: 0 });
  });

  it('fails only the flat whose balance changed', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building, { amount: 50_000 });

    expect(await collectFlats(building, building.flatIds)).toMatchObject([
      { status: 'failed', errorCode: 'balance_changed' },
      { status: 'recorded' },
      { status: 'recorded' },
    ]);
  });

  it('records a flat that is listed twice once', async () => {
    const building = await createTestBuilding(context);

    expect(await collectFlats(building, [building.flatId, building.flatId])).toMatchObject([
      { status: 'recorded' },
      { status: 'failed' },
    ]);
  });

  it('fails a flat of another building', async () => {
    const building = await createTestBuilding(context);
    const { flatId } = await createTestBuilding(context);

    expect(await collectFlats(building, [flatId])).toEqual([
      { flatId, status: 'failed', errorCode: 'not_found' },
    ]);
  });
});
