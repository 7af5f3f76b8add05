import { describe, expect, it } from 'vitest';
import { createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

async function createBuildingWithBlocks() {
  const flats = ['A', 'B'].map(blockName => ({ blockName, number: '101' }));
  const building = await createTestBuilding(context, { flats });
  return { ...building, blockUrl: `/blocks/${building.flats[0]!.blockId}` };
}

describe('blocks', () => {
  it('creates an empty block', async () => {
    const { admin } = await createBuildingWithBlocks();

    const response = await admin.post('/blocks', { name: 'C' });

    expect(response.json()).toMatchObject({ name: 'C', flatCount: 0 });
  });

  it('relabels and reorders the flats of a renamed block', async () => {
    const { admin, blockUrl } = await createBuildingWithBlocks();

    await admin.patch(blockUrl, { name: 'East' });

    expect(await listItems(admin, '/flats')).toMatchObject([
      { label: 'B-101' },
      { label: 'East-101' },
    ]);
  });

  it('refuses a name that differs from another only in case', async () => {
    const { admin, blockUrl } = await createBuildingWithBlocks();

    const response = await admin.patch(blockUrl, { name: 'b' });

    expect(response.json().code).toBe('block_name_duplicate');
  });

  it('deletes an empty block', async () => {
    const { admin, blockUrl, flatId } = await createBuildingWithBlocks();
    await admin.delete(`/flats/${flatId}`);

    await admin.delete(blockUrl);

    expect(await listItems(admin, '/blocks')).toMatchObject([{ name: 'B' }]);
  });

  it('archives a block with its flats', async () => {
    const building = await createBuildingWithBlocks();

    await building.admin.delete(building.blockUrl);

    expect(await listItems(building.admin, '/blocks')).toMatchObject([
      { name: 'A', archived: true, flatCount: 0 },
      { name: 'B', archived: false, flatCount: 1 },
    ]);
  });

  it('restores an archived block when one of its flats is restored', async () => {
    const building = await createBuildingWithBlocks();
    await recordPayment(building);
    await building.admin.delete(building.blockUrl);

    await building.admin.post(`/flats/${building.flatId}/restore`);

    expect((await listItems(building.admin, '/blocks'))[0]).toMatchObject({ archived: false });
  });
});
