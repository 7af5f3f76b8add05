import { describe, expect, it } from 'vitest';
import { createTestBuilding, DUE_AMOUNT, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { changeDue, listDuesOfKind } from '../support/dues.ts';
import { getStatuses, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

describe('PATCH /dues/{id}', () => {
  it('audits both amounts and the user', async () => {
    const building = await createTestBuilding(context);

    const { id } = await changeDue(building, 'maintenance', { amount: 150_000 });

    expect(await listItems(building.admin, '/audit', { entityId: id })).toMatchObject([
      {
        byUser: building.admin.identity.userId,
        before: { amount: DUE_AMOUNT },
        after: { amount: 150_000 },
      },
    ]);
  });

  it('moves the money of a waived due to the next unpaid due', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-12' });
    await recordPayment(building, { month: '2026-12' });

    await changeDue(building, 'maintenance', { waived: true });

    expect(await getStatuses(building, ['2026-12', '2027-01'])).toEqual(['paid', 'paid']);
  });

  it('releases only the excess of a reduced due, from the latest payment', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building, { amount: 120_000 });
    await recordPayment(building, { amount: 80_000 });

    await changeDue(building, 'maintenance', { amount: 150_000 });

    expect(await listItems(building.admin, '/payments')).toMatchObject([
      { advanceAmount: 50_000 },
      { advanceAmount: 0 },
    ]);
  });

  it('returns 409 for a stale version', async () => {
    const building = await createTestBuilding(context);
    const { id } = await changeDue(building, 'maintenance', { amount: 150_000 });

    const response = await building.admin.patch(`/dues/${id}`, { version: 1, waived: true });

    expect(response.statusCode).toBe(409);
  });

  it('returns 404 for a due of another building', async () => {
    const { admin } = await createTestBuilding(context);
    const [due] = await listDuesOfKind(await createTestBuilding(context), 'maintenance');

    const response = await admin.patch(`/dues/${due!.id}`, { version: 1, waived: true });

    expect(response.statusCode).toBe(404);
  });
});
