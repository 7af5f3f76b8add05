import type { FastifyInstance } from 'fastify';
import { UnauthorizedError } from '../common/errors.ts';
import { findSessionUser, type SessionUser } from '../modules/auth/queries.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route whose access rule is not `public`. */
    user: SessionUser;
  }
}

export function registerAuthentication(app: FastifyInstance): void {
  const { database, clock } = app.dependencies;

  app.decorateRequest('user');

  app.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.access === 'public') {
      return;
    }

    const sessionToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = sessionToken && (await findSessionUser(database, sessionToken, clock.getNow()));
    if (!user) {
      throw new UnauthorizedError('unauthenticated', 'Bearer token is missing, unknown or expired');
    }
    request.user = user;
  });
}
