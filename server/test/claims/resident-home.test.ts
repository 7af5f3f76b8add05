import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY } from '../../src/common/calendar.ts';
import { addTestMember, createTestBuilding, DUE_AMOUNT } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { createBuildingWithOwner, getResidentHome, rejectClaims, submitClaim } from './support.ts';

const context = setUpTestContext();

async function createBuildingWithRejection() {
  const building = await createBuildingWithOwner(context);
  await rejectClaims(building.admin, [await submitClaim(building)], 'Not in the bank');
  return building;
}

describe('GET /home/resident', () => {
  it("itemizes only the resident's flat, with its earliest due date", async () => {
    const { owner } = await createBuildingWithOwner(context, { startMonth: '2026-12' });

    expect((await getResidentHome(owner)).flats).toMatchObject([
      {
        flatLabel: '101',
        unpaidDues: [{ month: '2026-12' }, { month: '2027-01' }],
        unpaidAmount: 2 * DUE_AMOUNT,
        dueDate: '2026-12-10',
      },
    ]);
  });

  it('subtracts pending claims from payableAmount only', async () => {
    const building = await createBuildingWithOwner(context);

    await submitClaim(building, { amount: 50_000 });

    expect((await getResidentHome(building.owner)).flats).toMatchObject([
      { unpaidAmount: DUE_AMOUNT, payableAmount: 150_000, claims: [{ canWithdraw: true }] },
    ]);
  });

  it('keeps the advance and the two newest payments of each flat apart', async () => {
    const flats = ['101', '102'].map(number => ({ number, isOwnFlat: true }));
    const building = await createTestBuilding(context, { flats });
    await recordPayment(building, { flatId: building.flatIds[1], amount: 700 });
    for (const amount of [DUE_AMOUNT, 200, 300]) {
      await recordPayment(building, { amount });
    }

    expect((await getResidentHome(building.admin)).flats).toMatchObject([
      { advanceAmount: 500, dueDate: null, recentPayments: [{ amount: 300 }, { amount: 200 }] },
      { advanceAmount: 0, recentPayments: [{ amount: 700 }] },
    ]);
  });

  it('returns the finances to a resident without a flat', async () => {
    const building = await createTestBuilding(context, { corpusOpening: 900 });

    const home = await getResidentHome(await addTestMember(building, 'resident'));

    expect(home).toMatchObject({ flats: [], finances: { corpusBalance: 900 } });
  });

  it('includes a rejected claim with its reason', async () => {
    const { owner } = await createBuildingWithRejection();

    expect((await getResidentHome(owner)).flats).toMatchObject([
      {
        payableAmount: DUE_AMOUNT,
        claims: [{ rejectionReason: 'Not in the bank', canWithdraw: false }],
      },
    ]);
  });

  it('omits a rejection that a new claim followed', async () => {
    const building = await createBuildingWithRejection();

    await submitClaim(building);

    expect((await getResidentHome(building.owner)).flats).toMatchObject([
      { claims: [{ state: 'pending' }] },
    ]);
  });

  it('omits a rejection that a payment followed', async () => {
    const building = await createBuildingWithRejection();

    await recordPayment(building);

    expect((await getResidentHome(building.owner)).flats).toMatchObject([{ claims: [] }]);
  });

  it('omits a rejection after 14 days', async () => {
    const { owner } = await createBuildingWithRejection();

    context.clock.advanceSeconds(14 * SECONDS_PER_DAY + 1);

    expect((await getResidentHome(owner)).flats).toMatchObject([{ claims: [] }]);
  });
});
