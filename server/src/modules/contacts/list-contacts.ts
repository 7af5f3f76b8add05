import type { QueryExecutor } from '../../database/connection.ts';
import { listBuildingMembers } from '../members/queries.ts';
import type { Contact } from './schemas.ts';

/** Every admin, then the residents who have opted in. */
export async function listContacts(
  executor: QueryExecutor,
  buildingId: string,
): Promise<Contact[]> {
  const members = await listBuildingMembers(executor, buildingId);
  const admins = members.filter(member => member.role === 'admin');
  const residents = members.filter(member => member.role === 'resident' && member.showPhone);

  return [...admins, ...residents].map(member => ({
    userId: member.userId,
    name: member.name,
    isAdmin: member.role === 'admin',
    flatLabels: member.flats.map(flat => flat.label),
    phone: member.showPhone ? member.phone : null,
  }));
}
