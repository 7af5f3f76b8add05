import { createUserClient, readBody, type ApiClient } from '../../dev/api-client.ts';
import { getCalendarDate, getInstantOnDate } from '../../src/common/calendar.ts';
import { memberships, type MembershipRole } from '../../src/database/schema/members.ts';
import type { Flat } from '../../src/modules/flats/schemas.ts';
import type { TestContext } from './context.ts';

export const DUE_AMOUNT = 200_000;

export type TestBuilding = Awaited<ReturnType<typeof createTestBuilding>>;

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+91${9_800_000_000 + phoneCount}`;
}

export function createTestUser(context: TestContext, name: string | null = 'Test User') {
  return createUserClient(context, { phone: generatePhone(), name });
}

export async function listItems<Item>(client: ApiClient, url: string, query?: object) {
  return (await readBody<{ items: Item[] }>(client.get(url, query))).items;
}

export function buildNewBuilding(overrides: object = {}) {
  return {
    name: 'Test Residency',
    dueAmount: DUE_AMOUNT,
    corpusOpening: 0,
    flats: [{ number: '101' }, { number: '102' }, { number: '103' }],
    ...overrides,
  };
}

/** By default three flats at ₹2,000 a month. `flatId` is the first flat. */
export async function createTestBuilding(context: TestContext, overrides: object = {}) {
  const user = await createTestUser(context, 'Test Admin');
  const { id } = await readBody<{ id: string }>(
    user.post('/buildings', buildNewBuilding(overrides)),
  );
  const admin = user.scopeToBuilding(id);
  const flats = await listItems<Flat>(admin, '/flats');
  const flatIds = flats.map(flat => flat.id);

  return { context, id, admin, flats, flatIds, flatId: flatIds[0]! };
}

/** Owners and tenants are added to `flatId`, by default the first flat. */
export async function addTestMember(
  building: TestBuilding,
  role: MembershipRole,
  flatId = building.flatId,
) {
  const { context } = building;
  const now = context.clock.getNow();
  const user = await createTestUser(context, `Test ${role}`);
  await context.database.insert(memberships).values({
    buildingId: building.id,
    userId: user.identity.userId,
    role,
    flatId: role === 'owner' || role === 'tenant' ? flatId : null,
    joinedAt: now,
    historyStartsAt: role === 'tenant' ? getInstantOnDate(getCalendarDate(now)) : null,
  });
  return user.scopeToBuilding(building.id);
}
