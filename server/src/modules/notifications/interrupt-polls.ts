import { sql } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import { PUSH_CHANNEL } from '../../gateways/postgres-push-gateway.ts';

/** Ends the users' long polls on commit. The app refetches its buildings after an empty poll. */
export async function interruptPolls(
  { transaction }: WriteContext,
  userIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    select pg_notify(${PUSH_CHANNEL}, user_id)
    from json_array_elements_text(${JSON.stringify(userIds)}) as user_id
  `);
}
