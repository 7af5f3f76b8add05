import { describe, expect, it } from 'vitest';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

describe('GET /audit', () => {
  it('filters by record type and names the flat', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building);

    expect(await listItems(building.admin, '/audit', { entity: 'payment' })).toMatchObject([
      { entity: 'payment', flatLabel: '101' },
    ]);
  });

  it('filters by person', async () => {
    const building = await createTestBuilding(context);
    const otherAdmin = await addTestMember(building, 'admin');
    const { id } = await recordPayment({ ...building, admin: otherAdmin });

    const entries = await listItems(building.admin, '/audit', {
      byUser: otherAdmin.identity.userId,
    });

    expect(entries).toMatchObject([{ entityId: id }]);
  });

  it('names the member of a role change', async () => {
    const { admin } = await createTestBuilding(context);

    expect(await listItems(admin, '/audit', { entity: 'membership' })).toMatchObject([
      { memberName: 'Test Admin', flatLabel: null },
    ]);
  });

  it('keeps the label and the dues total of a deleted flat', async () => {
    const { admin, flatId } = await createTestBuilding(context, { startMonth: '2026-12' });

    await admin.delete(`/flats/${flatId}`);

    expect(await listItems(admin, '/audit', { entityId: flatId })).toMatchObject([
      { flatLabel: '101', before: { amount: 400_000 } },
    ]);
  });

  it('returns nothing for a record of another building', async () => {
    const { id } = await recordPayment(await createTestBuilding(context));
    const { admin } = await createTestBuilding(context);

    expect(await listItems(admin, '/audit', { entityId: id })).toEqual([]);
  });
});

describe('GET /audit/actors', () => {
  it('omits a member who has changed nothing', async () => {
    const building = await createTestBuilding(context);
    await addTestMember(building, 'admin');

    expect(await listItems(building.admin, '/audit/actors')).toMatchObject([
      { name: 'Test Admin' },
    ]);
  });
});
