import { beforeEach, describe, expect, it } from 'vitest';
import { readBody, type ApiClient } from '../../dev/api-client.ts';
import type { Page } from '../../src/common/pagination.ts';
import type { Payment } from '../../src/modules/payments/schemas.ts';
import type { StatementEntry } from '../../src/modules/statements/schemas.ts';
import {
  addTestMember,
  createTestBuilding,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { setOpeningBalance } from '../support/dues.ts';
import { deletePayment, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();
let building: TestBuilding;
let payment: Payment;

beforeEach(async () => {
  building = await createTestBuilding(context, { startMonth: '2026-12' });
  await setOpeningBalance(building, 50_000);
  payment = await recordPayment(building, {
    month: '2026-12',
    amount: 300_000,
    paidOn: '2026-12-05',
  });
});

function getStatement(client: ApiClient, query?: object) {
  return readBody<Page<StatementEntry>>(client.get(`/flats/${building.flatId}/statement`, query));
}

describe('GET /flats/{id}/statement', () => {
  it('has a running balance that skips a deleted payment', async () => {
    await deletePayment(building, await recordPayment(building));

    expect((await getStatement(building.admin)).items).toMatchObject([
      { kind: 'payment', date: '2027-01-12', isCancelled: true, balance: 150_000 },
      { kind: 'maintenance', date: '2027-01-01', balance: 150_000 },
      { kind: 'payment', date: '2026-12-05', balance: -50_000 },
      { kind: 'maintenance', date: '2026-12-01', balance: 250_000 },
      { kind: 'opening_balance', date: '2026-11-30', balance: 50_000, previousBalance: 0 },
    ]);
  });

  it('continues the balance on the next page', async () => {
    const { nextCursor } = await getStatement(building.admin, { limit: 2 });

    expect(await getStatement(building.admin, { cursor: nextCursor })).toMatchObject({
      items: [{ balance: 250_000 }, { balance: 50_000 }],
      nextCursor: null,
    });
  });

  it('returns 404 to a neighbour', async () => {
    const neighbour = await addTestMember(building, 'owner', building.flatIds[1]);

    const response = await neighbour.get(`/flats/${building.flatId}/statement`);

    expect(response.statusCode).toBe(404);
  });
});

describe('a tenant who joined later', () => {
  let tenant: ApiClient;

  beforeEach(async () => {
    await runJobsOn(context, '2027-01-20');
    tenant = await addTestMember(building, 'tenant');
  });

  it('sees only the open dues', async () => {
    expect(await listItems(tenant, '/dues', { flatId: building.flatId })).toMatchObject([
      { month: '2027-01' },
    ]);
  });

  it('sees only the payments since joining', async () => {
    const { id } = await recordPayment(building);

    expect(await listItems(tenant, '/payments', { flatId: building.flatId })).toMatchObject([
      { id },
    ]);
  });

  it('gets 404 for an earlier payment', async () => {
    expect((await tenant.get(`/payments/${payment.id}`)).statusCode).toBe(404);
  });

  it('has a statement that starts with the balance brought forward', async () => {
    await recordPayment(building, { amount: 150_000 });

    expect((await getStatement(tenant)).items).toMatchObject([
      { kind: 'payment', balance: 0 },
      { kind: 'brought_forward', date: '2027-01-20', amount: 150_000, balance: 150_000 },
    ]);
  });

  it('gets a payment backdated to before joining only in the balance brought forward', async () => {
    await recordPayment(building, { amount: 200_000, paidOn: '2027-01-19' });

    expect((await getStatement(tenant)).items).toMatchObject([
      { kind: 'brought_forward', balance: -50_000 },
    ]);
  });

  it('gets the balance brought forward on the last page', async () => {
    await recordPayment(building);
    const { nextCursor } = await getStatement(tenant, { limit: 1 });

    expect(await getStatement(tenant, { cursor: nextCursor })).toMatchObject({
      items: [{ kind: 'brought_forward' }],
      nextCursor: null,
    });
  });
});
