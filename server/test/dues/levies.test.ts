import { beforeEach, describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import {
  addTestMember,
  createTestBuilding,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { buildLevy, changeDue, createLevy } from '../support/dues.ts';
import { getBalance, recordPayment } from '../support/ledger.ts';
import { listInbox } from '../support/notifications.ts';

const context = setUpTestContext();
const FLATS = [
  { blockName: 'A', number: '1' },
  { blockName: 'A', number: '2' },
  { blockName: 'B', number: '1' },
];
let building: TestBuilding;

beforeEach(async () => {
  building = await createTestBuilding(context, { flats: FLATS });
});

async function listChargedLabels(scope: object) {
  const { id } = await createLevy(building, scope);
  const { flats } = await readBody<{ flats: { flatLabel: string }[] }>(
    building.admin.get(`/levies/${id}`),
  );
  return flats.map(flat => flat.flatLabel);
}

describe('levies', () => {
  it('charges all flats', async () => {
    expect(await listChargedLabels({})).toEqual(['A-1', 'A-2', 'B-1']);
  });

  it('charges one block', async () => {
    expect(await listChargedLabels({ blockId: building.flats[0]!.blockId })).toEqual([
      'A-1',
      'A-2',
    ]);
  });

  it('charges chosen flats', async () => {
    expect(await listChargedLabels({ flatIds: building.flatIds.slice(1) })).toEqual(['A-2', 'B-1']);
  });

  it('totals what was raised and collected, without waived dues', async () => {
    await createLevy(building);
    await changeDue(building, 'levy', { waived: true });
    await recordPayment(building, { flatId: building.flatIds[1], amount: 350_000 });
    await recordPayment(building, { flatId: building.flatIds[2], amount: 250_000 });

    expect(await listItems(building.admin, '/levies')).toMatchObject([
      { raisedAmount: 300_000, collectedAmount: 200_000, flatCount: 2, paidFlatCount: 1 },
    ]);
  });

  it("notifies the flat's residents", async () => {
    const owner = await addTestMember(building, 'owner');

    await createLevy(building);

    expect(await listInbox(owner)).toMatchObject([
      { title: 'New charge: Painting', body: '₹1,500.00 for A-1. Pay by 31 Jan 2027.' },
    ]);
  });

  it('turns the money of a cancelled levy into an advance', async () => {
    const { id } = await createLevy(building);
    await recordPayment(building, { amount: 350_000 });

    await readBody(building.admin.delete(`/levies/${id}`));

    expect(await getBalance(building)).toMatchObject({ unpaidAmount: 0, advanceAmount: 150_000 });
  });

  it('refuses a due date before the start month', async () => {
    const response = await building.admin.post('/levies', buildLevy({ dueDate: '2026-12-31' }));

    expect(response.json()).toMatchObject({ code: 'date_before_start_month' });
  });

  it('returns 404 for a block of another building', async () => {
    const { admin } = await createTestBuilding(context);

    const response = await admin.post(
      '/levies',
      buildLevy({ blockId: building.flats[0]!.blockId }),
    );

    expect(response.statusCode).toBe(404);
  });
});

describe('a levy in books that start in June', () => {
  beforeEach(async () => {
    building = await createTestBuilding(context, { startMonth: '2026-06' });
  });

  it.each([
    ['2026-06-15', { month: '2026-06', date: '2026-06-15', balance: 350_000 }],
    ['2027-06-15', { month: '2027-01', date: '2027-01-12', balance: 1_750_000 }],
  ])('due on %s has the statement entry %j', async (dueDate, expectedEntry) => {
    await createLevy(building, { dueDate });

    expect(await listItems(building.admin, `/flats/${building.flatId}/statement`)).toContainEqual(
      expect.objectContaining({ kind: 'levy', ...expectedEntry }),
    );
  });

  it('tells residents that a past date has passed', async () => {
    const owner = await addTestMember(building, 'owner');

    await createLevy(building, { dueDate: '2026-06-15' });

    expect(await listInbox(owner)).toMatchObject([
      { body: '₹1,500.00 for 101. It was due on 15 Jun 2026.' },
    ]);
  });
});
