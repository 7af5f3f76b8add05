import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { PaymentDetail } from '../../src/modules/payments/schemas.ts';
import { formatChargeName } from '../../src/modules/reports/labels.ts';
import { listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { listDuesOfKind } from '../support/dues.ts';
import { recordPayment } from '../support/ledger.ts';
import { createMeteredBuilding, postBill } from '../water/support.ts';

const context = setUpTestContext();
const expectedWaterDue = expect.objectContaining({
  month: '2027-01',
  waterUsage: { month: '2026-12', consumption: 16 },
});

async function createBilledBuilding() {
  const building = await createMeteredBuilding(context, [116, 130, 100]);
  await postBill(building);
  return building;
}

describe("December's water billed in January", () => {
  it('is named by its month of use and its units', async () => {
    const dues = await listDuesOfKind(await createBilledBuilding(), 'water');

    expect(dues.map(formatChargeName)).toEqual(['December 2026 water, 16 units']);
  });

  it('has its usage in the statement', async () => {
    const { admin, flatId } = await createBilledBuilding();

    expect(await listItems(admin, `/flats/${flatId}/statement`)).toContainEqual(expectedWaterDue);
  });

  it("has its usage in a payment's covered dues", async () => {
    const building = await createBilledBuilding();
    const { id } = await recordPayment(building, { amount: 300_000 });

    const { coveredDues } = await readBody<PaymentDetail>(building.admin.get(`/payments/${id}`));

    expect(coveredDues).toContainEqual(expectedWaterDue);
  });
});
