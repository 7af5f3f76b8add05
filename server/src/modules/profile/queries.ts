import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { users, type UserRow } from '../../database/schema/users.ts';
import { getOnlyRow } from '../../database/sql.ts';

export async function getUser(executor: QueryExecutor, userId: string): Promise<UserRow> {
  return getOnlyRow(await executor.select().from(users).where(eq(users.id, userId)));
}
