import type { FastifyRequest } from 'fastify';
import { enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit.ts';

/** Each corrected row and each confirmation costs one preview. */
export const PREVIEW_LIMIT: RateLimit = {
  name: 'import_preview',
  maxRequestCount: 200,
  windowSeconds: 600,
};

/** An `onRequest` hook, so that a refused upload is not buffered. */
export async function enforcePreviewLimit({ server, user }: FastifyRequest): Promise<void> {
  const { database, clock } = server.dependencies;
  await enforceRateLimit(database, { limit: PREVIEW_LIMIT, subject: user.id, now: clock.getNow() });
}
