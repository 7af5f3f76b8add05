import { beforeEach, describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { Payment } from '../../src/modules/payments/schemas.ts';
import { addTestMember, type TestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext, TODAY } from '../support/context.ts';
import {
  changeSettings,
  createLateFeeBuilding,
  createLevy,
  LATE_FEE,
  listDuesOfKind,
  listReminders,
} from '../support/dues.ts';
import { deletePayment, recordPayment } from '../support/ledger.ts';
import { listInbox } from '../support/notifications.ts';

const context = setUpTestContext();
const JANUARY_FEE = { month: '2027-01', amount: LATE_FEE, dueDate: '2027-01-11' };
let building: TestBuilding;

beforeEach(async () => {
  building = await createLateFeeBuilding(context);
});

async function listChargedFees() {
  return (await listDuesOfKind(building, 'late_fee')).filter(fee => !fee.waived);
}

describe.each(['2027-01-09', '2027-01-12'])('a payment of the 9th entered on %s', entryDate => {
  let payment: Payment;

  beforeEach(async () => {
    await runJobsOn(context, entryDate);
    payment = await recordPayment(building, { paidOn: '2027-01-09' });
    await runJobsOn(context, TODAY);
  });

  it('costs the assessed fee when it is deleted', async () => {
    await changeSettings(building, { lateFee: 50_000 });

    await deletePayment(building, payment);

    expect(await listChargedFees()).toMatchObject([JANUARY_FEE]);
  });

  it('notifies residents of the fee when it is deleted', async () => {
    const owner = await addTestMember(building, 'owner');

    await deletePayment(building, payment);

    expect(await listInbox(owner)).toContainEqual(
      expect.objectContaining({ title: 'Late fee added' }),
    );
  });

  it('costs the fee when it is redated to the 11th', async () => {
    const { id, version } = payment;

    await readBody(building.admin.patch(`/payments/${id}`, { version, paidOn: '2027-01-11' }));

    expect(await listChargedFees()).toMatchObject([JANUARY_FEE]);
  });

  it('costs no fee when the month is repriced upward', async () => {
    await changeSettings(building, { dueAmount: 250_000, effectiveMonth: '2027-01' });

    expect(await listChargedFees()).toEqual([]);
  });

  it('costs no fee when the payment of a backdated levy is deleted', async () => {
    await createLevy(building, { dueDate: '2027-01-05' });

    await deletePayment(building, await recordPayment(building, { amount: 150_000 }));

    expect(await listChargedFees()).toEqual([]);
  });
});

describe('an advance that a levy due in June consumed in January', () => {
  beforeEach(async () => {
    await recordPayment(building, { amount: 600_000 });
    await createLevy(building, { amount: 500_000, dueDate: '2027-06-30' });
  });

  it('prevents the fees of February and March only', async () => {
    await runJobsOn(context, '2027-04-11');

    expect(await listChargedFees()).toMatchObject([{ month: '2027-04' }]);
  });

  it("does not cover April once February's due is paid late", async () => {
    await runJobsOn(context, '2027-04-11');

    const { id, version } = await recordPayment(building, { month: '2027-02' });
    await readBody(building.admin.patch(`/payments/${id}`, { version, method: 'upi' }));

    expect(await listChargedFees()).toMatchObject([{ month: '2027-04' }]);
  });

  it('prevents reminders until April, whose reminder excludes the levy', async () => {
    const owner = await addTestMember(building, 'owner');

    for (const date of ['2027-01-05', '2027-02-05', '2027-03-05', '2027-04-05']) {
      await runJobsOn(context, date);
    }

    expect(await listReminders(owner)).toMatchObject([{ body: '₹2,000.00 is due for 101.' }]);
  });
});
