import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { handovers, type HandoverRow } from '../../database/schema/handovers.ts';
import type { Member } from '../members/access.ts';

/** A party who has since become a caretaker loses access, because the report has amounts. */
export function canReadReport(
  { role, userId }: Member,
  { fromUserId, toUserId }: HandoverRow,
): boolean {
  return role === 'admin' || (role === 'resident' && [fromUserId, toUserId].includes(userId));
}

export async function canReadHandover(
  executor: QueryExecutor,
  member: Member,
  handoverId: string,
): Promise<boolean> {
  const [handover] = await executor
    .select()
    .from(handovers)
    .where(and(eq(handovers.buildingId, member.buildingId), eq(handovers.id, handoverId)));
  return handover !== undefined && canReadReport(member, handover);
}
