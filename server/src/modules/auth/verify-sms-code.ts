import { eq } from 'drizzle-orm';
import { timingSafeEqual } from 'node:crypto';
import { addSeconds, SECONDS_PER_MINUTE, type Instant } from '../../common/calendar.ts';
import { ApiError, UnauthorizedError } from '../../common/errors.ts';
import type { Transaction } from '../../database/connection.ts';
import { smsChallenges, users, type SmsChallengeRow } from '../../database/schema/users.ts';
import { getOnlyRow } from '../../database/sql.ts';
import type { Dependencies } from '../../dependencies.ts';
import { resetRateLimits } from '../rate-limits/rate-limit.ts';
import type { SignInResult, SmsVerifyBody } from './schemas.ts';
import { createSession } from './sessions.ts';
import { acquireSmsChallenge, createPhoneLockedError, hashSmsCode } from './sms-challenge.ts';

const MAX_FAILED_ATTEMPTS = 5;
const LOCK_DURATION_SECONDS = 15 * SECONDS_PER_MINUTE;

function createInvalidCodeError(): ApiError {
  return new UnauthorizedError('sms_code_invalid', 'Code not valid');
}

async function recordFailedAttempt(
  transaction: Transaction,
  challenge: SmsChallengeRow,
  now: Instant,
): Promise<ApiError> {
  const phoneFilter = eq(smsChallenges.phone, challenge.phone);
  const failedAttemptCount = challenge.failedAttemptCount + 1;

  if (failedAttemptCount < MAX_FAILED_ATTEMPTS) {
    await transaction.update(smsChallenges).set({ failedAttemptCount }).where(phoneFilter);
    return createInvalidCodeError();
  }

  const lockedUntil = addSeconds(now, LOCK_DURATION_SECONDS);
  await transaction
    .update(smsChallenges)
    .set({ failedAttemptCount: 0, lockedUntil })
    .where(phoneFilter);
  return createPhoneLockedError(now, lockedUntil);
}

export async function verifySmsCode(
  { database, clock, config }: Dependencies,
  { phone, code, language }: SmsVerifyBody,
): Promise<SignInResult> {
  const now = clock.getNow();
  const codeHash = hashSmsCode(config.smsCodeSecret, phone, code);

  // A refusal is returned, not thrown, so that the failed attempt commits.
  const result = await database.transaction(async transaction => {
    const challenge = await acquireSmsChallenge(transaction, phone, now);
    if (!challenge || challenge.expiresAt <= now) {
      return createInvalidCodeError();
    }
    if (!timingSafeEqual(Buffer.from(challenge.codeHash), Buffer.from(codeHash))) {
      return recordFailedAttempt(transaction, challenge, now);
    }

    await transaction.delete(smsChallenges).where(eq(smsChallenges.phone, phone));
    await resetRateLimits(transaction, phone);

    const user = getOnlyRow(
      await transaction
        .insert(users)
        .values({ phone, language, createdAt: now })
        .onConflictDoUpdate({ target: users.phone, set: { phone, language } })
        .returning(),
    );
    return { ...(await createSession(transaction, user.id, now)), user };
  });

  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
