import { addMonths, getDateInMonth } from '../../src/common/calendar.ts';
import type { Household } from '../../src/modules/flats/schemas.ts';
import type { JoinCode } from '../../src/modules/join-codes/schemas.ts';
import { createUserClient, readBody, type ApiClient } from '../api-client.ts';
import { getDemoFlat, type DemoBuilding, type SeedEvent } from './demo-building.ts';
import { DEMO_LOGINS } from './logins.ts';

const UNJOINED_FLAT_LABELS = ['A-203', 'A-404', 'A-503', 'B-204', 'B-403', 'B-504'];
const OPTED_IN_FLAT_LABELS = ['A-101', 'A-102', 'A-104', 'A-202', 'A-303', 'B-101', 'B-203'];
const SECOND_ADMIN_FLAT_LABEL = 'A-301';
const RENTED_FLAT_LABEL = 'B-302';
const MONTHS_BEFORE_TENANCY = 7;

function getOwnerClient(building: DemoBuilding, flatLabel: string): ApiClient {
  const client = building.memberClients.get(getDemoFlat(building, flatLabel).ownerPhone ?? '');
  if (!client) {
    throw new Error(`The owner of demo flat ${flatLabel} has not joined`);
  }
  return client;
}

async function joinBuilding(
  building: DemoBuilding,
  { code, ...login }: { code: string; phone: string; name: string | null },
): Promise<void> {
  const user = await createUserClient(building.devApp, login);
  await readBody(user.post('/join', { code }));
  building.memberClients.set(login.phone, user.scopeToBuilding(building.id));
}

async function addOwners(building: DemoBuilding): Promise<void> {
  const { items } = await readBody<{ items: Household[] }>(building.admin.get('/households'));
  for (const { label, ownerName, ownerInvites } of items) {
    const [invite] = ownerInvites;
    if (invite && !UNJOINED_FLAT_LABELS.includes(label)) {
      await joinBuilding(building, { code: invite.code, phone: invite.phone, name: ownerName });
    }
  }

  for (const flatLabel of OPTED_IN_FLAT_LABELS) {
    await readBody(getOwnerClient(building, flatLabel).patch('/me', { showPhone: true }));
  }
}

async function addSecondAdmin(building: DemoBuilding): Promise<void> {
  const { userId } = getOwnerClient(building, SECOND_ADMIN_FLAT_LABEL).identity;
  await readBody(building.admin.put(`/admins/${userId}`, {}));
}

async function addCaretaker(building: DemoBuilding): Promise<void> {
  const { phone, name } = DEMO_LOGINS.caretaker;
  const { code } = await readBody<JoinCode>(
    building.admin.post('/join-codes', { role: 'caretaker', phone }),
  );
  await joinBuilding(building, { code, phone, name });
}

async function addTenant(building: DemoBuilding): Promise<void> {
  const { phone, name } = DEMO_LOGINS.tenant;
  const flatId = getDemoFlat(building, RENTED_FLAT_LABEL).id;
  const owner = getOwnerClient(building, RENTED_FLAT_LABEL);
  const { code } = await readBody<JoinCode>(
    owner.post('/join-codes', { role: 'tenant', phone, flatId }),
  );
  await joinBuilding(building, { code, phone, name });
}

export function listMemberEvents(building: DemoBuilding): SeedEvent[] {
  const firstDate = getDateInMonth(building.startMonth, 1);
  const tenancyDate = getDateInMonth(addMonths(building.startMonth, MONTHS_BEFORE_TENANCY), 1);

  return [
    { date: firstDate, run: () => addOwners(building) },
    { date: firstDate, run: () => addSecondAdmin(building) },
    { date: firstDate, run: () => addCaretaker(building) },
    { date: tenancyDate, run: () => addTenant(building) },
  ];
}
