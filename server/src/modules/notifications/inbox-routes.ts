import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import { noContentSchema } from '../../common/schemas.ts';
import { countUnreadNotifications, listInbox, markNotificationsRead } from './queries.ts';
import {
  inboxQuerySchema,
  notificationSchema,
  readRangeSchema,
  unreadCountSchema,
} from './schemas.ts';

const tags = ['notifications'];

export const inboxRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/notifications',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'listNotifications',
        tags,
        querystring: inboxQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    ({ user, query }) => listInbox(database, user.id, query),
  );

  app.get(
    '/notifications/unread-count',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'countUnreadNotifications',
        tags,
        response: { 200: unreadCountSchema },
      },
    },
    async ({ user }) => ({ unreadCount: await countUnreadNotifications(database, user.id) }),
  );

  app.post(
    '/notifications/read',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'markNotificationsRead',
        tags,
        body: readRangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, body }, reply) => {
      await markNotificationsRead(database, { ...body, userId: user.id, now: clock.getNow() });
      return reply.code(204).send();
    },
  );
};
