import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection.ts';
import { users, type UserRow } from '../../database/schema/users.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { fillMissingOwnerNames } from '../flats/fill-missing-owner-names.ts';
import type { ProfileChanges } from './schemas.ts';

export async function updateProfile(
  transaction: Transaction,
  userId: string,
  changes: ProfileChanges,
): Promise<UserRow> {
  const user = getOnlyRow(
    await transaction.update(users).set(changes).where(eq(users.id, userId)).returning(),
  );
  await fillMissingOwnerNames(transaction, user);
  return user;
}
