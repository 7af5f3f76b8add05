import { readBody, type ApiClient } from '../../dev/api-client.ts';
import { runBuildingTransaction } from '../../src/database/building-transaction.ts';
import { addDues } from '../../src/modules/dues/add-dues.ts';
import type { Due } from '../../src/modules/dues/schemas.ts';
import type { Levy } from '../../src/modules/levies/schemas.ts';
import type { Settings, SettingsChanges } from '../../src/modules/settings/schemas.ts';
import { createTestBuilding, listItems, type TestBuilding } from './buildings.ts';
import type { TestContext } from './context.ts';
import { listInbox } from './notifications.ts';

export const LATE_FEE = 10_000;

export function insertWaterDue(
  building: TestBuilding,
  { month, amount, flatId = building.flatId }: { month: string; amount: number; flatId?: string },
) {
  return runBuildingTransaction(
    building.context,
    { buildingId: building.id, actorId: null },
    context => addDues(context, [{ flatId, month, amount, kind: 'water', dueDate: `${month}-28` }]),
  );
}

export function changeSettings(building: TestBuilding, changes: SettingsChanges) {
  return readBody<Settings>(building.admin.patch('/settings', changes));
}

/** Created on 1 January 2027, with a ₹100 late fee after the 10th. */
export async function createLateFeeBuilding(context: TestContext, overrides: object = {}) {
  context.clock.setNow('2027-01-01T10:00:00+05:30');
  const building = await createTestBuilding(context, overrides);
  await changeSettings(building, { lateFeeEnabled: true, lateFee: LATE_FEE });
  return building;
}

/** Oldest first. */
export async function listDuesOfKind(
  building: TestBuilding,
  kind: Due['kind'],
  flatId = building.flatId,
) {
  const dues = await listItems<Due>(building.admin, '/dues', { flatId });
  return dues.filter(due => due.kind === kind);
}

/** Changes the first flat's oldest due of `kind`. */
export async function changeDue(building: TestBuilding, kind: Due['kind'], changes: object) {
  const [due] = await listDuesOfKind(building, kind);
  return readBody<Due>(
    building.admin.patch(`/dues/${due!.id}`, { version: due!.version, ...changes }),
  );
}

export function setOpeningBalance(
  building: TestBuilding,
  amount: number,
  flatId = building.flatId,
) {
  return readBody(building.admin.patch('/opening-balances', { items: [{ flatId, amount }] }));
}

export function buildLevy(overrides: object = {}) {
  return { name: 'Painting', amount: 150_000, dueDate: '2027-01-31', ...overrides };
}

export function createLevy(building: TestBuilding, overrides: object = {}) {
  return readBody<Levy>(building.admin.post('/levies', buildLevy(overrides)));
}

/** Oldest first. */
export async function listReminders(resident: ApiClient) {
  return (await listInbox(resident)).filter(({ title }) => title === 'Payment reminder').reverse();
}
