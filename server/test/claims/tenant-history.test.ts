import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../../dev/api-client.ts';
import { SECONDS_PER_DAY } from '../../src/common/calendar.ts';
import type { StatementEntry } from '../../src/modules/statements/schemas.ts';
import { addTestMember, DUE_AMOUNT, listItems } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext, TODAY } from '../support/context.ts';
import { deletePayment, recordPayment } from '../support/ledger.ts';
import { listInbox } from '../support/notifications.ts';
import { confirmClaims, createBuildingWithOwner, getResidentHome, submitClaim } from './support.ts';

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

describe('a payment dated before a tenant joined', () => {
  async function createBuildingWithTenant() {
    const building = await createBuildingWithOwner(context);
    await runJobsOn(context, '2027-01-20');
    return { ...building, tenant: await addTestMember(building, 'tenant') };
  }

  /** Whether each route shows the flat's only payment. */
  async function getVisibility(tenant: ApiClient, flatId: string, paymentId: string) {
    const entries = await listItems<StatementEntry>(tenant, `/flats/${flatId}/statement`);
    return {
      home: (await getResidentHome(tenant)).flats[0]!.recentPayments.length > 0,
      list: (await listItems(tenant, '/payments', { flatId })).length > 0,
      detail: (await tenant.get(`/payments/${paymentId}`)).statusCode === 200,
      receipt: (await tenant.get(`/payments/${paymentId}/receipt`)).statusCode === 200,
      statement: entries.some(entry => entry.id === paymentId),
    };
  }

  it('is hidden on every route, although it was entered later', async () => {
    const { tenant, ...building } = await createBuildingWithTenant();

    const { id } = await recordPayment(building, { paidOn: TODAY });

    expect(Object.values(await getVisibility(tenant, building.flatId, id))).not.toContain(true);
  });

  it('is shown on every route if the tenant claimed it', async () => {
    const { tenant, admin, flatId } = await createBuildingWithTenant();
    const claim = await submitClaim({ owner: tenant, flatId }, { paidOn: TODAY });

    const [result] = await confirmClaims(admin, [claim]);

    expect(Object.values(await getVisibility(tenant, flatId, result!.paymentId!))).not.toContain(
      false,
    );
  });

  it('is not notified to the tenant', async () => {
    const { tenant, ...building } = await createBuildingWithTenant();

    await deletePayment(building, await recordPayment(building, { paidOn: TODAY }));

    expect(await listInbox(tenant)).toEqual([]);
  });
});
