import { addSeconds, SECONDS_PER_DAY } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { joinCodes } from '../../database/schema/members.ts';
import { insertRows } from '../../database/sql.ts';
import { generateJoinCode } from './code-format.ts';
import type { JoinCode } from './schemas.ts';

export type Invitee = Pick<typeof joinCodes.$inferSelect, 'role' | 'flatId' | 'phone'>;

const CODE_LIFETIME_SECONDS = 7 * SECONDS_PER_DAY;

export async function issueJoinCodes(
  { transaction, building, actorId, now }: UserWriteContext,
  invitees: Invitee[],
): Promise<JoinCode[]> {
  const expiresAt = addSeconds(now, CODE_LIFETIME_SECONDS);
  const rows = invitees.map(invitee => ({
    ...invitee,
    buildingId: building.id,
    code: generateJoinCode(),
    issuedBy: actorId,
    expiresAt,
  }));

  await insertRows(transaction, joinCodes, rows);
  return rows.map(({ code }) => ({ code, expiresAt }));
}
