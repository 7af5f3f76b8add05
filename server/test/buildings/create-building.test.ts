import { describe, expect, it } from 'vitest';
import type { Due } from '../../src/modules/dues/schemas.ts';
import {
  addTestMember,
  buildNewBuilding,
  createTestBuilding,
  createTestUser,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { getFinances } from '../support/ledger.ts';

const context = setUpTestContext();

function generateFlats(flatCount: number, blockCount = 1) {
  return Array.from({ length: flatCount }, (_, index) => ({
    blockName: `T${index % blockCount}`,
    number: String(index),
  }));
}

describe('POST /buildings', () => {
  it('makes the creator an admin and the owner of the flat they mark', async () => {
    const flats = [{ blockName: 'A', number: '101', isOwnFlat: true }, { number: '102' }];
    const { admin } = await createTestBuilding(context, { flats });

    expect(await listItems(admin, '/buildings')).toMatchObject([
      { role: 'admin', flats: [{ label: 'A-101', role: 'owner' }] },
    ]);
  });

  it('sorts flats by block, then naturally by number', async () => {
    const { flats } = await createTestBuilding(context, {
      flats: [
        { blockName: 'T10', number: '1' },
        { blockName: 'T2', number: 'G1' },
        { blockName: 't2', number: '10' },
        { blockName: 'T2', number: '2' },
      ],
    });

    expect(flats.map(flat => flat.label)).toEqual(['T2-2', 'T2-10', 'T2-G1', 'T10-1']);
  });

  it('issues one due per month from the start month', async () => {
    const { admin, flatId } = await createTestBuilding(context, { startMonth: '2026-11' });

    const dues = await listItems<Due>(admin, '/dues', { flatId });

    expect(dues.map(due => due.dueDate)).toEqual(['2026-11-10', '2026-12-10', '2027-01-10']);
  });

  it('keeps a corpus of ₹3,00,00,000.01 exact', async () => {
    const building = await createTestBuilding(context, { corpusOpening: 3_000_000_001 });

    expect((await getFinances(building)).corpusBalance).toBe(3_000_000_001);
  });

  it('accepts 5,000 flats in 100 blocks', async () => {
    const { flats } = await createTestBuilding(context, { flats: generateFlats(5_000, 100) });

    expect(flats).toHaveLength(5_000);
  });

  it.each([
    ['a start month 25 months back', { startMonth: '2024-12' }, 'start_month_out_of_range'],
    ['a future start month', { startMonth: '2027-02' }, 'start_month_out_of_range'],
    ['a repeated number', { flats: [{ number: 'g1' }, { number: 'G1' }] }, 'flat_number_duplicate'],
    [
      'a repeated label',
      { flats: [{ number: 'A-1' }, { blockName: 'A', number: '1' }] },
      'flat_number_duplicate',
    ],
    ['5,001 flats', { flats: generateFlats(5_001) }, 'validation_failed'],
    ['101 blocks', { flats: generateFlats(101, 101) }, 'block_limit_exceeded'],
    ['a NUL character in the name', { name: 'a\0b' }, 'validation_failed'],
    ['fractional paise', { dueAmount: 100.5 }, 'validation_failed'],
  ])('stores nothing for %s', async (_description, overrides, expectedCode) => {
    const user = await createTestUser(context);

    const response = await user.post('/buildings', buildNewBuilding(overrides));

    expect(response.json().code).toBe(expectedCode);
    expect(await listItems(user, '/buildings')).toEqual([]);
  });
});

describe('setup progress on the admin home', () => {
  async function getSetup({ admin }: TestBuilding) {
    return (await admin.get('/home/admin')).json().setup;
  }

  it("does not count the creator's own flat as a joined owner", async () => {
    const flats = [{ number: '101', isOwnFlat: true }];

    const building = await createTestBuilding(context, { flats });

    expect(await getSetup(building)).toEqual({
      hasUpiId: false,
      hasJoinedOwner: false,
      hasJoinedCaretaker: false,
    });
  });

  it('is null once every step is complete', async () => {
    const building = await createTestBuilding(context);

    await building.admin.patch('/settings', { upiId: 'test@examplebank' });
    await addTestMember(building, 'owner');
    await addTestMember(building, 'caretaker');

    expect(await getSetup(building)).toBeNull();
  });

  it.each([
    ['2027-02-10', expect.objectContaining({ hasUpiId: false })],
    ['2027-02-11', null],
  ])('lasts 30 days from 12 January: on %s', async (date, expectedSetup) => {
    const building = await createTestBuilding(context);

    context.clock.setNow(`${date}T10:00:00+05:30`);

    expect(await getSetup(building)).toEqual(expectedSetup);
  });
});
