import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { memberships } from '../../database/schema/members.ts';
import type { UserRow } from '../../database/schema/users.ts';

/** Sets `ownerName` to the user's name on each flat that they own and that has none. */
export async function fillMissingOwnerNames(
  transaction: Transaction,
  user: UserRow,
): Promise<void> {
  const ownedFlatIds = transaction
    .select({ flatId: memberships.flatId })
    .from(memberships)
    .where(and(eq(memberships.userId, user.id), eq(memberships.role, 'owner'), memberships.active));

  await transaction
    .update(flats)
    .set({ ownerName: user.name })
    .where(and(inArray(flats.id, ownedFlatIds), isNull(flats.ownerName)));
}
