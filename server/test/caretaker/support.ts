import { randomUUID } from 'node:crypto';
import { readBody } from '../../dev/api-client.ts';
import type { CaretakerSnapshot } from '../../src/modules/caretaker/snapshot-schemas.ts';
import type { SyncResult } from '../../src/modules/caretaker/sync-schemas.ts';
import type { JobTick } from '../../src/modules/job-ticks/schemas.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { TODAY, type TestContext } from '../support/context.ts';

export type StaffedBuilding = Awaited<ReturnType<typeof createStaffedBuilding>>;

export async function createStaffedBuilding(context: TestContext, overrides: object = {}) {
  const building = await createTestBuilding(context, overrides);
  return { ...building, caretaker: await addTestMember(building, 'caretaker') };
}

/** Gives each item a new `clientId` and the current time, unless it has its own. */
export async function syncItems(
  { caretaker, context }: StaffedBuilding,
  fields: object[],
  sentAt?: string,
) {
  const capturedAt = context.clock.getNow();
  const items = fields.map(item => ({ clientId: randomUUID(), capturedAt, ...item }));
  return (
    await readBody<{ results: SyncResult[] }>(caretaker.post('/caretaker/sync', { items, sentAt }))
  ).results;
}

export function buildVisitor({ flatId }: StaffedBuilding, overrides: object = {}) {
  return { type: 'visitor', flatId, name: 'Suresh', purpose: 'guest', ...overrides };
}

export function listTicks({ admin }: StaffedBuilding, date = TODAY) {
  return listItems<JobTick>(admin, '/job-ticks', { date });
}

export function getSnapshot({ caretaker }: StaffedBuilding) {
  return readBody<CaretakerSnapshot>(caretaker.get('/caretaker/snapshot'));
}
