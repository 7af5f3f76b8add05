import { readBody } from '../../../dev/api-client.ts';
import { getOnlyRow } from '../../../src/database/sql.ts';
import { eq } from 'drizzle-orm';
import { joinCodes } from '../../../src/database/schema/members.ts';
import { addTestMember, createTestBuilding, type TestBuilding } from '../../support/buildings.ts';
import { TODAY, type TestContext } from '../../support/context.ts';
import { createLevy, listDuesOfKind } from '../../support/dues.ts';
import { createContract, createExpense, createVendor } from '../../support/expenses.ts';
import { uploadPhoto } from '../../support/files.ts';
import { buildPayment, recordPayment } from '../../support/ledger.ts';
import { buildNewBill, enterReadings, postBill } from '../../water/support.ts';

const AMOUNT = 50_000;

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** The keys are the path segments that precede `{id}`. */
async function createRecords(building: TestBuilding, userId: string) {
  const { admin, flatId } = building;
  const createRecord = async (path: string, body: object) =>
    (await readBody<{ id: string }>(admin.post(path, body))).id;
  const shares = [{ userId }, { userId: admin.identity.userId }];

  return {
    flats: flatId,
    blocks: building.flats[0]!.blockId!,
    dues: (await listDuesOfKind(building, 'maintenance'))[0]!.id,
    payments: (await recordPayment(building, { amount: AMOUNT, month: '2026-12' })).id,
    expenses: (await createExpense(building, { date: '2026-12-05' })).id,
    vendors: (await createVendor(building)).id,
    contracts: (await createContract(building)).id,
    levies: (await createLevy(building, { flatIds: building.flatIds.slice(1) })).id,
    files: await uploadPhoto(admin),
    bills: (await postBill(building, { month: '2026-11', billingMonth: '2026-11' })).id,
    claims: await createRecord('/claims', buildPayment(building, { amount: AMOUNT })),
    income: await createRecord('/income', { category: 'rent', amount: AMOUNT, date: TODAY }),
    announcements: await createRecord('/announcements', { title: 'Water', body: 'No supply' }),
    requests: await createRecord('/requests', { flatId, title: 'Leak' }),
    splits: await createRecord('/splits', {
      title: 'Tanker',
      total: AMOUNT,
      method: 'equal',
      shares,
    }),
  };
}

/** Invites the admin to a second flat. */
async function createJoinCode({ context, admin, flatIds }: TestBuilding) {
  const invite = { role: 'owner', flatId: flatIds[1], phone: admin.identity.phone };
  const { code } = await readBody<{ code: string }>(admin.post('/join-codes', invite));
  return getOnlyRow(
    await context.database.select().from(joinCodes).where(eq(joinCodes.code, code)),
  );
}

/** A building with one record of every kind. Its admin owns the first flat. */
export async function createFixture(context: TestContext) {
  const building = await createTestBuilding(context, {
    startMonth: '2026-10',
    flats: ['101', '102', '103'].map(number => ({
      blockName: 'A',
      number,
      isOwnFlat: number === '101',
    })),
  });
  await addTestMember(building, 'admin');
  const caretaker = await addTestMember(building, 'caretaker');
  const owner = await addTestMember(building, 'owner');
  const { userId } = owner.identity;
  // This notifies the admin, whose long poll then returns without waiting.
  await readBody(owner.post('/requests', { flatId: building.flatId, title: 'Lift' }));
  await enterReadings(building, '2026-10', [10, 10, 10]);
  await enterReadings(building, '2026-11', [20, 20, 20]);
  await enterReadings(building, '2026-12', [30, 30, 30]);

  const joinCode = await createJoinCode(building);
  const records = await createRecords(building, userId);
  const ids: Record<string, string> = {
    ...records,
    'join-codes': joinCode.id,
    buildingId: building.id,
    userId,
    byUser: building.admin.identity.userId,
    toUserId: userId,
    flatId: records.flats,
    flatIds: records.flats,
    blockId: records.blocks,
    claimIds: records.claims,
    vendorId: records.vendors,
    fileId: records.files,
    expenseId: records.expenses,
    repeatedFromId: records.expenses,
    renewedContractId: records.contracts,
    entityId: records.payments,
    matchedRecordIds: records.payments,
  };

  return {
    ...building,
    caretaker,
    ids,
    joinCode: joinCode.code,
    newWaterBill: await buildNewBill(building),
  };
}
