import { and, eq, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { ConflictError } from '../common/errors.ts';
import { calculateSha256 } from '../common/hash.ts';
import type { Transaction } from '../database/connection.ts';
import { idempotencyKeys } from '../database/schema/request-guards.ts';
import { getOnlyRow } from '../database/sql.ts';

type RequestIdentity = Record<'userId' | 'route' | 'keyHash' | 'requestHash', string>;

function identifyRequest(request: FastifyRequest): RequestIdentity | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') {
    return undefined;
  }
  return {
    userId: request.user.id,
    route: `${request.method} ${request.routeOptions.url}`,
    keyHash: calculateSha256(key),
    requestHash: calculateSha256(JSON.stringify([request.url, request.body])),
  };
}

function buildKeyFilter({ userId, route, keyHash }: RequestIdentity): SQL | undefined {
  return and(
    eq(idempotencyKeys.userId, userId),
    eq(idempotencyKeys.route, route),
    eq(idempotencyKeys.keyHash, keyHash),
  );
}

/** The result of the committed write that `request` repeats, if there is one. */
export async function findIdempotentResult<Result>(
  request: FastifyRequest,
): Promise<Result | undefined> {
  const identity = identifyRequest(request);
  if (!identity) {
    return undefined;
  }
  const [stored] = await request.server.dependencies.database
    .select()
    .from(idempotencyKeys)
    .where(and(buildKeyFilter(identity), eq(idempotencyKeys.requestHash, identity.requestHash)));
  return stored?.result as Result | undefined;
}

/**
 * Runs `write` once per user, route and `Idempotency-Key`; a repeat returns the stored result.
 * The key commits with the write, so a failed write leaves it unused. `Result` must be JSON.
 */
export async function runIdempotentWrite<Result>(
  request: FastifyRequest,
  transaction: Transaction,
  write: () => Promise<Result>,
): Promise<Result> {
  const identity = identifyRequest(request);
  if (!identity) {
    return write();
  }

  const keyFilter = buildKeyFilter(identity);
  const createdAt = request.server.dependencies.clock.getNow();

  // A concurrent request with the same key blocks here until the first one commits or rolls back.
  const { rowCount } = await transaction
    .insert(idempotencyKeys)
    .values({ ...identity, createdAt })
    .onConflictDoNothing();

  if (rowCount === 0) {
    const stored = getOnlyRow(await transaction.select().from(idempotencyKeys).where(keyFilter));
    if (stored.requestHash !== identity.requestHash) {
      throw new ConflictError(
        'idempotency_key_reused',
        `Idempotency-Key was already used on ${identity.route} with a different request`,
      );
    }
    return (stored.result ?? undefined) as Result;
  }

  const result = await write();
  await transaction
    .update(idempotencyKeys)
    .set({ result: result ?? null })
    .where(keyFilter);
  return result;
}
