import { describe, expect, it } from 'vitest';
import { createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { listDuesOfKind, setOpeningBalance } from '../support/dues.ts';
import { getBalance, getFinances, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

describe('opening balances', () => {
  it('dates arrears in the month before the start month', async () => {
    const building = await createTestBuilding(context);

    await setOpeningBalance(building, 600_000);

    expect(await listDuesOfKind(building, 'opening_balance')).toMatchObject([
      { month: '2026-12', dueDate: '2026-12-31', amount: 600_000 },
    ]);
  });

  it('allocates an advance', async () => {
    const building = await createTestBuilding(context);

    await setOpeningBalance(building, -250_000);

    expect(await getBalance(building)).toMatchObject({ unpaidAmount: 0, advanceAmount: 50_000 });
  });

  it('does not count an advance as income', async () => {
    const building = await createTestBuilding(context);

    await setOpeningBalance(building, -250_000);

    expect((await getFinances(building)).corpusBalance).toBe(0);
  });

  it('gives an advance no receipt', async () => {
    const building = await createTestBuilding(context);
    await setOpeningBalance(building, -250_000);

    await recordPayment(building);

    expect(await listItems(building.admin, '/payments')).toMatchObject([{ receiptNumber: 1 }]);
  });

  it.each([
    [500_000, 20_000],
    [500_000, -70_000],
    [-70_000, 500_000],
    [-70_000, -10_000],
    [500_000, 0],
    [-70_000, 0],
  ])('replaces %i with %i', async (firstAmount, amount) => {
    const building = await createTestBuilding(context);
    await setOpeningBalance(building, firstAmount);
    await recordPayment(building, { amount: 300_000 });

    await setOpeningBalance(building, amount);

    const { unpaidAmount, advanceAmount } = await getBalance(building);
    expect(unpaidAmount - advanceAmount).toBe(amount - 100_000);
    expect(await listItems(building.admin, '/opening-balances')).toMatchObject([
      { amount },
      { amount: 0 },
      { amount: 0 },
    ]);
  });
});
