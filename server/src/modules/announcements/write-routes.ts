import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  noContentSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import {
  deleteAnnouncement,
  setAnnouncementPinned,
  updateAnnouncement,
} from './change-announcement.ts';
import { publishAnnouncement } from './publish-announcement.ts';
import {
  announcementChangesSchema,
  announcementSchema,
  newAnnouncementSchema,
  pinChangeSchema,
} from './schemas.ts';

const tags = ['announcements'];

export const announcementWriteRoutes: FastifyPluginCallbackZod = app => {
  app.post(
    '/announcements',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'publishAnnouncement',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newAnnouncementSchema,
        response: { 201: announcementSchema },
      },
    },
    async (request, reply) => {
      const announcement = await runBuildingWrite(request, context =>
        publishAnnouncement(context, request.body),
      );
      return reply.code(201).send(announcement);
    },
  );

  app.patch(
    '/announcements/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateAnnouncement',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: announcementChangesSchema,
        response: { 200: announcementSchema },
      },
    },
    request =>
      runBuildingWrite(request, context =>
        updateAnnouncement(context, request.params.id, request.body),
      ),
  );

  app.put(
    '/announcements/:id/pin',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'setAnnouncementPinned',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        body: pinChangeSchema,
        response: { 200: announcementSchema },
      },
    },
    request =>
      runBuildingWrite(request, context =>
        setAnnouncementPinned(context, request.params.id, request.body),
      ),
  );

  app.delete(
    '/announcements/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'deleteAnnouncement',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => deleteAnnouncement(context, request.params.id));
      return reply.code(204).send();
    },
  );
};
