import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { payments } from '../../database/schema/ledger.ts';
import { users } from '../../database/schema/users.ts';
import { getOnlyRow } from '../../database/sql.ts';

export async function getPaymentAuthorName(
  executor: QueryExecutor,
  paymentId: string,
): Promise<string | null> {
  const rows = await executor
    .select({ name: users.name })
    .from(payments)
    .innerJoin(users, eq(users.id, payments.createdBy))
    .where(eq(payments.id, paymentId));
  return getOnlyRow(rows).name;
}
