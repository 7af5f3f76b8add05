import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { NotFoundError } from '../src/common/errors.ts';
import { createListSchema, idSchema, noContentSchema, phoneSchema } from '../src/common/schemas.ts';
import { runScheduledJobs } from '../src/jobs/scheduled-jobs.ts';
import type { DevDependencies } from './dependencies.ts';
import { DEMO_LOGINS } from './seed/logins.ts';

const config = { access: 'public' } as const;

const loginSchema = z.object({ name: z.string(), phone: z.string(), description: z.string() });

export const devRoutes: FastifyPluginCallbackZod<{ dependencies: DevDependencies }> = (
  app,
  { dependencies },
) => {
  app.get(
    '/dev/sms',
    {
      config,
      schema: {
        hide: true,
        querystring: z.object({ phone: phoneSchema.optional() }),
        response: { 200: z.object({ phone: z.string(), code: z.string() }).nullable() },
      },
    },
    ({ query }) => {
      const message = dependencies.smsSender.findLatestMessage(query.phone);
      if (!message && query.phone) {
        throw new NotFoundError('SMS to', query.phone);
      }
      return message ?? null;
    },
  );

  app.get(
    '/dev/logins',
    { config, schema: { hide: true, response: { 200: z.array(loginSchema) } } },
    () => Object.values(DEMO_LOGINS),
  );

  app.get(
    '/dev/pushes',
    {
      config,
      schema: {
        hide: true,
        querystring: z.object({ userId: idSchema }),
        response: { 200: createListSchema(z.object({ title: z.string(), body: z.string() })) },
      },
    },
    ({ query }) => ({ items: dependencies.pushGateway.listPushes(query.userId) }),
  );

  app.post(
    '/dev/clock',
    {
      config,
      schema: {
        hide: true,
        body: z.object({ now: z.iso.datetime({ offset: true }) }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      dependencies.clock.setNow(request.body.now);
      await runScheduledJobs({ ...dependencies, logger: request.log });
      return reply.code(204).send();
    },
  );
};
