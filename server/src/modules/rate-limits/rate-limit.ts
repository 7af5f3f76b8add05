import { eq, sql } from 'drizzle-orm';
import { addSeconds, countSecondsBetween, type Instant } from '../../common/calendar.ts';
import type { ErrorCode } from '../../common/error-codes.ts';
import { TooManyRequestsError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { rateLimitCounters } from '../../database/schema/request-guards.ts';
import { getOnlyRow } from '../../database/sql.ts';

/** A window starts with the subject's first request. */
export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
  errorCode?: ErrorCode;
}

interface LimitedRequest {
  limit: RateLimit;
  /** What the limit applies to: a phone number, an IP address or a user id. */
  subject: string;
  now: Instant;
}

export async function countRequest(
  executor: QueryExecutor,
  { limit, subject, now }: LimitedRequest,
): Promise<{ isAllowed: boolean; retryAfterSeconds: number }> {
  const { requestCount, windowEndsAt } = rateLimitCounters;
  const nextWindowEnd = addSeconds(now, limit.windowSeconds);
  const windowExpired = sql`${windowEndsAt} <= ${now}`;

  const counter = getOnlyRow(
    await executor
      .insert(rateLimitCounters)
      .values({ subject, limitName: limit.name, requestCount: 1, windowEndsAt: nextWindowEnd })
      .onConflictDoUpdate({
        target: [rateLimitCounters.subject, rateLimitCounters.limitName],
        set: {
          requestCount: sql`case when ${windowExpired} then 1 else ${requestCount} + 1 end`,
          windowEndsAt: sql`case when ${windowExpired} then ${nextWindowEnd} else ${windowEndsAt} end`,
        },
      })
      .returning(),
  );

  return {
    isAllowed: counter.requestCount <= limit.maxRequestCount,
    retryAfterSeconds: countSecondsBetween(now, counter.windowEndsAt),
  };
}

export async function enforceRateLimit(
  executor: QueryExecutor,
  request: LimitedRequest,
): Promise<void> {
  const { isAllowed, retryAfterSeconds } = await countRequest(executor, request);
  if (!isAllowed) {
    const { name, maxRequestCount, windowSeconds, errorCode = 'rate_limited' } = request.limit;
    throw new TooManyRequestsError(
      errorCode,
      `Rate limit ${name} allows ${maxRequestCount} per ${windowSeconds} seconds`,
      { retryAfterSeconds },
    );
  }
}

export async function resetRateLimits(executor: QueryExecutor, subject: string): Promise<void> {
  await executor.delete(rateLimitCounters).where(eq(rateLimitCounters.subject, subject));
}

/** Removes one request from each of the subject's counters. */
export async function decrementRateLimits(executor: QueryExecutor, subject: string): Promise<void> {
  await executor
    .update(rateLimitCounters)
    .set({ requestCount: sql`${rateLimitCounters.requestCount} - 1` })
    .where(eq(rateLimitCounters.subject, subject));
}
