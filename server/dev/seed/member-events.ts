import { getDateInMonth } from '../../src/common/calendar.ts';
import type { JoinCode } from '../../src/modules/join-codes/schemas.ts';
import { createUserClient, readBody } from '../api-client.ts';
import { getDemoFlat, type DemoBuilding, type SeedEvent } from './demo-building.ts';

const JOINED_FLAT_LABELS = ['A-102', 'A-103', 'A-104', 'A-201', 'A-202', 'B-101', 'B-203', 'B-302'];

async function joinAsOwner(building: DemoBuilding, flatLabel: string): Promise<void> {
  const flat = getDemoFlat(building, flatLabel);
  const phone = flat.ownerPhone ?? '';
  const owner = await createUserClient(building.devApp, { phone, name: flat.ownerName });

  const { code } = await readBody<JoinCode>(
    building.admin.post('/join-codes', { role: 'owner', flatId: flat.id, phone }),
  );
  await readBody(owner.post('/join', { code }));
  building.memberClients.set(phone, owner.scopeToBuilding(building.id));
}

export function listMemberEvents(building: DemoBuilding): SeedEvent[] {
  return JOINED_FLAT_LABELS.map(flatLabel => ({
    date: getDateInMonth(building.startMonth, 1),
    run: () => joinAsOwner(building, flatLabel),
  }));
}
