import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { runJobsOn, setUpTestContext, TODAY } from '../support/context.ts';
import { getBalance } from '../support/ledger.ts';
import {
  confirmClaims,
  createBuildingWithOwner,
  listPendingClaims,
  submitClaim,
} from './support.ts';

const LATE_FEE = 10_000;

const context = setUpTestContext();

async function createBuildingWithLateFee() {
  context.clock.setNow('2027-01-02T10:00:00+05:30');
  const building = await createBuildingWithOwner(context);
  await readBody(building.admin.patch('/settings', { lateFeeEnabled: true, lateFee: LATE_FEE }));
  await runJobsOn(context, TODAY);
  return building;
}

describe.each([
  { paidOn: '2027-01-09', canCancelLateFee: true, unpaidAmount: 0 },
  { paidOn: '2027-01-11', canCancelLateFee: false, unpaidAmount: LATE_FEE },
])(
  'a claim made after the late fee and dated $paidOn',
  ({ paidOn, canCancelLateFee, unpaidAmount }) => {
    it(`is listed with canCancelLateFee ${canCancelLateFee}`, async () => {
      const building = await createBuildingWithLateFee();

      await submitClaim(building, { paidOn });

      expect(await listPendingClaims(building.admin)).toMatchObject([{ canCancelLateFee }]);
    });

    it(`leaves unpaidAmount ${unpaidAmount} when confirmed`, async () => {
      const building = await createBuildingWithLateFee();

      await confirmClaims(building.admin, [await submitClaim(building, { paidOn })]);

      expect(await getBalance(building)).toMatchObject({ unpaidAmount });
    });
  },
);
