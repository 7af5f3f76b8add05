import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { addTestMember, DUE_AMOUNT, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { getCollection, recordPayment } from '../support/ledger.ts';
import { listInbox } from '../support/notifications.ts';
import {
  createMeteredBuilding,
  listWaterDues,
  postBill,
  sendCorrection,
  sendReversal,
} from './support.ts';

const context = setUpTestContext();

async function createPostedBill() {
  const building = await createMeteredBuilding(context);
  return { building, billId: (await postBill(building)).id };
}

describe('POST /water/bills/{id}/reverse', () => {
  it('voids the dues and moves what was paid to the oldest unpaid due', async () => {
    const { building, billId } = await createPostedBill();
    await recordPayment(building, { amount: DUE_AMOUNT + 100_000 });

    await readBody(sendReversal(building, billId));

    expect(await listWaterDues(building)).toEqual([]);
    expect((await getCollection(building, '2026-08'))?.paidAmount).toBe(100_000);
  });

  it('lets the month be corrected and posted again', async () => {
    const { building, billId } = await createPostedBill();
    await readBody(sendReversal(building, billId));

    await readBody(sendCorrection(building, { reading: 130 }));
    await postBill(building);

    expect(await listWaterDues(building)).toMatchObject([{ amount: 200_000 }, { amount: 200_000 }]);
  });

  it('keeps the readings that the reversed bill used', async () => {
    const { building, billId } = await createPostedBill();
    await readBody(sendReversal(building, billId));

    await readBody(sendCorrection(building, { previousReading: 90, reading: 130 }));

    const bill = (await building.admin.get(`/water/bills/${billId}`)).json();
    expect(bill.shares[0]).toMatchObject({ previousReading: 100, reading: 110 });
  });

  it('audits the posting and the reversal', async () => {
    const { building, billId } = await createPostedBill();

    await readBody(sendReversal(building, billId));

    expect(await listItems(building.admin, '/audit', { entity: 'water_bill' })).toMatchObject([
      { action: 'delete', after: { reversed: true }, byUser: building.admin.identity.userId },
      { action: 'create', after: { totalCost: 400_000, totalConsumption: 40 } },
    ]);
  });

  it('notifies the residents', async () => {
    const { building, billId } = await createPostedBill();
    const owner = await addTestMember(building, 'owner');

    await readBody(sendReversal(building, billId));

    expect(await listInbox(owner)).toMatchObject([
      { title: 'Water charge for December 2026 cancelled' },
    ]);
  });

  it('refuses a second reversal', async () => {
    const { building, billId } = await createPostedBill();
    await readBody(sendReversal(building, billId));

    expect((await sendReversal(building, billId)).json().code).toBe('water_bill_reversed');
  });
});
