import { and, eq, inArray, lte, ne } from 'drizzle-orm';
import { randomBytes, randomUUID } from 'node:crypto';
import {
  addSeconds,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  type Instant,
} from '../../common/calendar.ts';
import { UnauthorizedError } from '../../common/errors.ts';
import { calculateSha256 } from '../../common/hash.ts';
import type { QueryExecutor, Transaction } from '../../database/connection.ts';
import { sessions, users } from '../../database/schema/users.ts';
import type { TokenPair } from './schemas.ts';

type SessionRow = typeof sessions.$inferSelect;

const TOKEN_BYTE_COUNT = 32;
const SESSION_TOKEN_LIFETIME_SECONDS = SECONDS_PER_HOUR;
const REFRESH_TOKEN_LIFETIME_SECONDS = 90 * SECONDS_PER_DAY;

async function issueTokenPair(
  executor: QueryExecutor,
  session: Pick<SessionRow, 'userId' | 'familyId' | 'generation'>,
  now: Instant,
): Promise<TokenPair> {
  const sessionToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const refreshToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

  await executor.insert(sessions).values({
    ...session,
    sessionTokenHash: calculateSha256(sessionToken),
    sessionExpiresAt: addSeconds(now, SESSION_TOKEN_LIFETIME_SECONDS),
    refreshTokenHash: calculateSha256(refreshToken),
    refreshExpiresAt: addSeconds(now, REFRESH_TOKEN_LIFETIME_SECONDS),
  });
  return { sessionToken, refreshToken };
}

/** Locks the user first, so that a concurrent refresh cannot add a pair to a revoked family. */
async function lockSession(
  transaction: Transaction,
  refreshToken: string,
): Promise<SessionRow | undefined> {
  const tokenFilter = eq(sessions.refreshTokenHash, calculateSha256(refreshToken));
  const userIds = transaction.select({ id: sessions.userId }).from(sessions).where(tokenFilter);
  await transaction.select().from(users).where(inArray(users.id, userIds)).for('no key update');

  const [session] = await transaction.select().from(sessions).where(tokenFilter);
  return session;
}

export function createSession(
  executor: QueryExecutor,
  userId: string,
  now: Instant,
): Promise<TokenPair> {
  return issueTokenPair(executor, { userId, familyId: randomUUID(), generation: 1 }, now);
}

/** `refreshToken` stays valid until a successor is used, so a lost response can be retried. */
export async function rotateSession(
  transaction: Transaction,
  refreshToken: string,
  now: Instant,
): Promise<TokenPair> {
  const session = await lockSession(transaction, refreshToken);
  if (!session || session.refreshExpiresAt <= now) {
    throw new UnauthorizedError('unauthenticated', 'refreshToken is unknown or expired');
  }

  const { id, userId, familyId, generation } = session;
  await transaction
    .delete(sessions)
    .where(
      and(
        eq(sessions.familyId, familyId),
        lte(sessions.generation, generation),
        ne(sessions.id, id),
      ),
    );
  return issueTokenPair(transaction, { userId, familyId, generation: generation + 1 }, now);
}

export async function revokeSession(transaction: Transaction, refreshToken: string): Promise<void> {
  const session = await lockSession(transaction, refreshToken);
  if (session) {
    await transaction.delete(sessions).where(eq(sessions.familyId, session.familyId));
  }
}
