import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createListSchema } from '../../common/schemas.ts';
import { PushListener } from '../../gateways/push-listener.ts';
import { pollNotifications } from './poll-notifications.ts';
import { getLatestNotificationId } from './queries.ts';
import {
  deviceRegistrationSchema,
  deviceSchema,
  notificationSchema,
  pollQuerySchema,
} from './schemas.ts';

const tags = ['notifications'];

export const deviceRoutes: FastifyPluginCallbackZod = app => {
  const { database, pushGateway } = app.dependencies;
  const pushListener = new PushListener(database);
  app.addHook('preClose', () => pushListener.close());

  app.post(
    '/devices',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'registerDevice',
        tags,
        body: deviceSchema,
        response: { 200: deviceRegistrationSchema },
      },
    },
    async ({ user, body }) => {
      await pushGateway.register(body.token, user.id);
      return { latestNotificationId: await getLatestNotificationId(database, user.id) };
    },
  );

  app.get(
    '/notifications/poll',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'pollNotifications',
        tags,
        querystring: pollQuerySchema,
        response: { 200: createListSchema(notificationSchema) },
      },
    },
    async ({ user, query }) => ({
      items: await pollNotifications({ database, pushListener }, user.id, query),
    }),
  );
};
