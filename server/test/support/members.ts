import { readBody, type ApiClient } from '../../dev/api-client.ts';
import type { Building } from '../../src/modules/buildings/schemas.ts';
import type { Household } from '../../src/modules/flats/schemas.ts';
import type { JoinCode, NewJoinCode } from '../../src/modules/join-codes/schemas.ts';
import { createTestUser, listItems, type TestBuilding } from './buildings.ts';

interface InviteOptions {
  role: NewJoinCode['role'];
  issuer?: ApiClient;
  invitee?: ApiClient;
  flatId?: string;
}

export const JOIN_REFUSAL = { code: 'join_code_invalid', message: 'Code not valid' };

/** By default the admin invites a new user to the first flat. */
export async function createInvite(building: TestBuilding, options: InviteOptions) {
  const { role, issuer = building.admin, flatId = building.flatId } = options;
  const user = options.invitee ?? (await createTestUser(building.context));
  const { code } = await readBody<JoinCode>(
    issuer.post('/join-codes', { role, flatId, phone: user.identity.phone }),
  );
  return {
    invitee: user.scopeToBuilding(building.id),
    redeemCode: () => user.post('/join', { code }),
  };
}

export async function joinWithInvite(building: TestBuilding, options: InviteOptions) {
  const { invitee, redeemCode } = await createInvite(building, options);
  await readBody(redeemCode());
  return invitee;
}

/** Lists the buyer's number for the first flat, and joins them as its owner. */
export async function replaceListedOwner(building: TestBuilding, buyer?: ApiClient) {
  const invitee = buyer ?? (await createTestUser(building.context));
  await readBody(
    building.admin.patch(`/flats/${building.flatId}`, { ownerPhone: invitee.identity.phone }),
  );
  return joinWithInvite(building, { role: 'owner', invitee });
}

export function listBuildings(client: ApiClient) {
  return listItems<Building>(client, '/buildings');
}

export function getHousehold({ admin, flatId }: TestBuilding) {
  return readBody<Household>(admin.get(`/flats/${flatId}/household`));
}
