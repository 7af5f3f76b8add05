import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { Page } from '../../src/common/pagination.ts';
import type { AuditGroup } from '../../src/modules/audit/schemas.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { createLevy } from '../support/dues.ts';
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

describe('GET /audit/groups', () => {
  async function createBuildingWithLevy() {
    const building = await createTestBuilding(context);
    await createLevy(building, { amount: 150_000 });
    return building;
  }

  it('returns the dues of a levy as one group with their total', async () => {
    const { admin } = await createBuildingWithLevy();

    expect(await listItems(admin, '/audit/groups')).toMatchObject([
      { newestEntry: { entity: 'levy' }, entryCount: 1 },
      { newestEntry: { entity: 'due' }, entryCount: 3, totalAmount: 450_000 },
      { newestEntry: { entity: 'membership' }, entryCount: 1, totalAmount: 0 },
    ]);
  });

  it('does not group separate writes', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building);
    await recordPayment(building);

    expect(await listItems(building.admin, '/audit/groups', { entity: 'payment' })).toHaveLength(2);
  });

  it('continues after the oldest entry of a page', async () => {
    const { admin } = await createBuildingWithLevy();
    const page = await readBody<Page<AuditGroup>>(admin.get('/audit/groups', { limit: 2 }));

    expect(await listItems(admin, '/audit/groups', { cursor: page.nextCursor })).toMatchObject([
      { newestEntry: { entity: 'membership' } },
    ]);
  });

  it("returns the id range that selects a group's entries", async () => {
    const { admin } = await createBuildingWithLevy();
    const [, group] = await listItems<AuditGroup>(admin, '/audit/groups');

    const range = { minId: group!.oldestEntryId, maxId: group!.newestEntry.id };

    expect(await listItems(admin, '/audit', range)).toMatchObject(Array(3).fill({ entity: 'due' }));
  });

  it('returns an empty page when no entry matches', async () => {
    const { admin } = await createTestBuilding(context);

    expect(await listItems(admin, '/audit/groups', { entity: 'payment' })).toEqual([]);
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
