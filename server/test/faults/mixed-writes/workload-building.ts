import { eq } from 'drizzle-orm';
import { addMonths, getCalendarDate, getMonthOfDate } from '../../../src/common/calendar.ts';
import { dues } from '../../../src/database/schema/ledger.ts';
import { addTestMember, createTestBuilding } from '../../support/buildings.ts';
import type { TestContext } from '../../support/context.ts';
import { ExpectedLedger } from './expected-ledger.ts';

const FLAT_COUNT = 12;

export type WorkloadBuilding = Awaited<ReturnType<typeof createWorkloadBuilding>>;

/** Three months of dues, three admins, and an owner in every flat. */
export async function createWorkloadBuilding(context: TestContext) {
  const today = getCalendarDate(context.clock.getNow());
  const months = [-2, -1, 0].map(offset => addMonths(getMonthOfDate(today), offset));
  const building = await createTestBuilding(context, {
    startMonth: months[0],
    flats: Array.from({ length: FLAT_COUNT }, (_, index) => ({ number: String(101 + index) })),
  });
  const admins = [
    building.admin,
    await addTestMember(building, 'admin'),
    await addTestMember(building, 'admin'),
  ];
  const owners = [];
  for (const flatId of building.flatIds) {
    owners.push(await addTestMember(building, 'owner', flatId));
  }

  const ledger = new ExpectedLedger();
  const issuedDues = await context.database
    .select()
    .from(dues)
    .where(eq(dues.buildingId, building.id));
  issuedDues.forEach(due => ledger.addRecord('due', due.id, due.amount));

  return { ...building, today, months, admins, owners, ledger };
}
