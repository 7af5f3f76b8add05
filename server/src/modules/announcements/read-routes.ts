import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, idParamsSchema, noContentSchema } from '../../common/schemas.ts';
import {
  findLatestAnnouncement,
  getAnnouncement,
  listAnnouncements,
  markAnnouncementRead,
} from './queries.ts';
import {
  announcementSchema,
  announcementSummarySchema,
  announcementsQuerySchema,
  latestAnnouncementSchema,
} from './schemas.ts';

const tags = ['announcements'];

export const announcementReadRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/announcements',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listAnnouncements',
        tags,
        querystring: announcementsQuerySchema,
        response: { 200: createPageSchema(announcementSummarySchema) },
      },
    },
    ({ member, query }) => listAnnouncements(database, member, query),
  );

  app.get(
    '/announcements/latest',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getLatestAnnouncement',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: latestAnnouncementSchema },
      },
    },
    async ({ member }) => ({ announcement: await findLatestAnnouncement(database, member) }),
  );

  app.get(
    '/announcements/:id',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getAnnouncement',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: announcementSchema },
      },
    },
    ({ member, params }) => getAnnouncement(database, member, params.id),
  );

  app.post(
    '/announcements/:id/read',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'markAnnouncementRead',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ member, params }, reply) => {
      await markAnnouncementRead(database, member, params.id);
      return reply.code(204).send();
    },
  );
};
