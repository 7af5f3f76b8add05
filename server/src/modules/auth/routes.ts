import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../common/schemas.ts';
import { requestSmsCode } from './request-sms-code.ts';
import {
  refreshTokenBodySchema,
  signInResultSchema,
  smsRequestBodySchema,
  smsVerifyBodySchema,
  tokenPairSchema,
} from './schemas.ts';
import { revokeSession, rotateSession } from './sessions.ts';
import { verifySmsCode } from './verify-sms-code.ts';

const tags = ['auth'];

export const authRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.post(
    '/auth/sms/request',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'requestSmsCode',
        tags,
        body: smsRequestBodySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body, ip, log }, reply) => {
      await requestSmsCode(app.dependencies, { phone: body.phone, ipAddress: ip, logger: log });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/sms/verify',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'verifySmsCode',
        tags,
        body: smsVerifyBodySchema,
        response: { 200: signInResultSchema },
      },
    },
    request => verifySmsCode(app.dependencies, request.body),
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'refreshSession',
        tags,
        body: refreshTokenBodySchema,
        response: { 200: tokenPairSchema },
      },
    },
    ({ body }) =>
      database.transaction(transaction =>
        rotateSession(transaction, body.refreshToken, clock.getNow()),
      ),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'revokeSession',
        tags,
        body: refreshTokenBodySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body }, reply) => {
      await database.transaction(transaction => revokeSession(transaction, body.refreshToken));
      return reply.code(204).send();
    },
  );
};
