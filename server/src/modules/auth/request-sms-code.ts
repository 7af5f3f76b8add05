import type { FastifyBaseLogger } from 'fastify';
import { randomInt } from 'node:crypto';
import {
  addSeconds,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from '../../common/calendar.ts';
import { BadGatewayError } from '../../common/errors.ts';
import { LIMITS } from '../../common/limits.ts';
import { isForeignPhone } from '../../common/phone.ts';
import { smsChallenges } from '../../database/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  countRequest,
  decrementRateLimits,
  enforceRateLimit,
  type RateLimit,
} from '../rate-limits/rate-limit.ts';
import { isKnownPhone } from './queries.ts';
import { acquireSmsChallenge, hashSmsCode } from './sms-challenge.ts';

interface SmsCodeRequest {
  phone: string;
  ipAddress: string;
  logger: FastifyBaseLogger;
}

const CODE_LIFETIME_SECONDS = 5 * SECONDS_PER_MINUTE;

const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'sms_per_ip_address',
  maxRequestCount: 100,
  windowSeconds: SECONDS_PER_HOUR,
};

/** Longest window first, so that a refusal reports the longest applicable delay. */
const PHONE_LIMITS: RateLimit[] = [
  { name: 'sms_per_day', maxRequestCount: 15, windowSeconds: SECONDS_PER_DAY },
  { name: 'sms_per_hour', maxRequestCount: 5, windowSeconds: SECONDS_PER_HOUR },
  {
    name: 'sms_resend',
    maxRequestCount: 1,
    windowSeconds: LIMITS.smsResendSeconds,
    errorCode: 'sms_resend_too_soon',
  },
];

async function createSmsChallenge(
  { database, clock, config }: Dependencies,
  { phone, ipAddress }: SmsCodeRequest,
): Promise<string> {
  const now = clock.getNow();
  const code = String(randomInt(10 ** LIMITS.smsCodeLength)).padStart(LIMITS.smsCodeLength, '0');
  const challenge = {
    codeHash: hashSmsCode(config.smsCodeSecret, phone, code),
    expiresAt: addSeconds(now, CODE_LIFETIME_SECONDS),
  };

  await database.transaction(async transaction => {
    await acquireSmsChallenge(transaction, phone, now);
    for (const limit of PHONE_LIMITS) {
      await enforceRateLimit(transaction, { limit, subject: phone, now });
    }
    await enforceRateLimit(transaction, { limit: IP_ADDRESS_LIMIT, subject: ipAddress, now });

    await transaction
      .insert(smsChallenges)
      .values({ phone, ...challenge })
      .onConflictDoUpdate({ target: smsChallenges.phone, set: challenge });
  });
  return code;
}

async function reserveForeignSms(
  { database, clock, config }: Dependencies,
  { phone, logger }: SmsCodeRequest,
): Promise<boolean> {
  if (!(await isKnownPhone(database, phone))) {
    return false;
  }

  const maxRequestCount = config.foreignSmsDailyLimit;
  const { isAllowed } = await countRequest(database, {
    limit: { name: 'foreign_sms', maxRequestCount, windowSeconds: SECONDS_PER_DAY },
    subject: 'server',
    now: clock.getNow(),
  });
  if (!isAllowed) {
    logger.warn(`SMS not sent: FOREIGN_SMS_DAILY_LIMIT of ${maxRequestCount} is reached`);
  }
  return isAllowed;
}

/** Succeeds also when a foreign number gets no SMS, so that a caller cannot enumerate users. */
export async function requestSmsCode(
  dependencies: Dependencies,
  request: SmsCodeRequest,
): Promise<void> {
  const code = await createSmsChallenge(dependencies, request);

  if (isForeignPhone(request.phone) && !(await reserveForeignSms(dependencies, request))) {
    return;
  }

  try {
    await dependencies.smsSender.sendCode(request.phone, code);
  } catch (error) {
    request.logger.error({ err: error }, 'SMS delivery failed');
    await decrementRateLimits(dependencies.database, request.phone);
    throw new BadGatewayError('sms_delivery_failed', 'SMS gateway did not accept the message');
  }
}
