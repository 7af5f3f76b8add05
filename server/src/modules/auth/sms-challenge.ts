import { eq, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import { countSecondsBetween, type Instant } from '../../common/calendar.ts';
import { TooManyRequestsError } from '../../common/errors.ts';
import type { Transaction } from '../../database/connection.ts';
import { smsChallenges, type SmsChallengeRow } from '../../database/schema/users.ts';

export function hashSmsCode(secret: string, phone: string, code: string): string {
  return createHmac('sha256', secret).update(`${phone}:${code}`).digest('hex');
}

export function createPhoneLockedError(now: Instant, lockedUntil: Instant): TooManyRequestsError {
  return new TooManyRequestsError('phone_locked', `Sign-in is locked until ${lockedUntil}`, {
    retryAfterSeconds: countSecondsBetween(now, lockedUntil),
  });
}

/**
 * Serializes the sign-in attempts of `phone` for the rest of the transaction, and throws while
 * sign-in is locked. The lock is advisory, because the row does not exist before the first request.
 */
export async function acquireSmsChallenge(
  transaction: Transaction,
  phone: string,
  now: Instant,
): Promise<SmsChallengeRow | undefined> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${phone}, 0))`);

  const [challenge] = await transaction
    .select()
    .from(smsChallenges)
    .where(eq(smsChallenges.phone, phone));

  if (challenge?.lockedUntil && challenge.lockedUntil > now) {
    throw createPhoneLockedError(now, challenge.lockedUntil);
  }
  return challenge;
}
