import { randomUUID } from 'node:crypto';
import { getCalendarDate } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { claims } from '../../database/schema/claims.ts';
import { notifyAdmins } from '../notifications/notify.ts';
import { assertPaymentPeriod } from '../payments/rules.ts';
import { buildSubmissionMessage } from './messages.ts';
import { getClaim } from './queries.ts';
import type { Claim, NewClaim } from './schemas.ts';

export async function submitClaim(context: UserWriteContext, fields: NewClaim): Promise<Claim> {
  const { transaction, building, actorId, now } = context;
  const paidOn = fields.paidOn ?? getCalendarDate(now);
  assertPaymentPeriod(context, { month: fields.month, paidOn });

  const id = randomUUID();
  await transaction
    .insert(claims)
    .values({ ...fields, id, paidOn, buildingId: building.id, userId: actorId, createdAt: now });

  const claim = await getClaim(transaction, building.id, id);
  await notifyAdmins(context, [buildSubmissionMessage(claim)]);
  return claim;
}
