import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { ConflictError } from '../common/errors.ts';
import { calculateSha256 } from '../common/hash.ts';
import type { Transaction } from '../database/connection.ts';
import { idempotencyKeys } from '../database/schema/request-guards.ts';
import { getOnlyRow } from '../database/sql.ts';

/**
 * Runs `write` once per user, route and `Idempotency-Key`; a repeat returns the stored result.
 * The key commits with the write, so a failed write leaves it unused. `Result` must be JSON.
 */
export async function runIdempotentWrite<Result>(
  request: FastifyRequest,
  transaction: Transaction,
  write: () => Promise<Result>,
): Promise<Result> {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') {
    return write();
  }

  const userId = request.user.id;
  const route = `${request.method} ${request.routeOptions.url}`;
  const keyHash = calculateSha256(key);
  const requestHash = calculateSha256(JSON.stringify([request.url, request.body]));
  const createdAt = request.server.dependencies.clock.getNow();
  const keyFilter = and(
    eq(idempotencyKeys.userId, userId),
    eq(idempotencyKeys.route, route),
    eq(idempotencyKeys.keyHash, keyHash),
  );

  // A concurrent request with the same key blocks here until the first one commits or rolls back.
  const { rowCount } = await transaction
    .insert(idempotencyKeys)
    .values({ userId, route, keyHash, requestHash, createdAt })
    .onConflictDoNothing();

  if (rowCount === 0) {
    const stored = getOnlyRow(await transaction.select().from(idempotencyKeys).where(keyFilter));
    if (stored.requestHash !== requestHash) {
      throw new ConflictError(
        'idempotency_key_reused',
        `Idempotency-Key was already used on ${route} with a different request`,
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
