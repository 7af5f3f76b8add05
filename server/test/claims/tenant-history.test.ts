import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY } from '../../src/common/calendar.ts';
import { addTestMember, DUE_AMOUNT, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { createBuildingWithOwner, getResidentHome, submitClaim } from './support.ts';

const context = setUpTestContext();

/** The flat has a payment and a claim of 100 before the tenant joins, and of 200 afterwards. */
async function createFlatWithTenant() {
  const building = await createBuildingWithOwner(context);
  await recordPayment(building, { amount: 100 });
  await submitClaim(building, { amount: 100 });
  context.clock.advanceSeconds(SECONDS_PER_DAY);

  const tenant = await addTestMember(building, 'tenant');
  await recordPayment(building, { amount: 200 });
  await submitClaim(building, { amount: 200 });
  return { tenant, flatId: building.flatId };
}

describe('a tenant', () => {
  it('gets the open dues on the home, but no earlier payment or claim', async () => {
    const { tenant } = await createFlatWithTenant();

    expect((await getResidentHome(tenant)).flats).toMatchObject([
      {
        unpaidAmount: DUE_AMOUNT - 300,
        recentPayments: [{ amount: 200 }],
        claims: [{ amount: 200, canWithdraw: false }],
      },
    ]);
  });

  it('lists no earlier claim', async () => {
    const { tenant, flatId } = await createFlatWithTenant();

    expect(await listItems(tenant, '/claims', { flatId })).toMatchObject([{ amount: 200 }]);
  });
});
