import type { BuildingMember } from '../../../shared/infrastructure/api/generated';

export interface Successor {
  userId: string;
  name: string;
  isAdmin: boolean;
  flatLabels: string[];
}

/** Every member except caretakers and the current user can take over the books. */
export function listSuccessors(
  members: BuildingMember[],
  currentUserId: string | undefined,
): Successor[] {
  return members
    .filter(({ role, userId }) => role !== 'caretaker' && userId !== currentUserId)
    .map(({ userId, name, phone, role, flats }) => ({
      userId,
      name: name ?? phone,
      isAdmin: role === 'admin',
      flatLabels: flats.map(flat => flat.label),
    }));
}
