import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, createListSchema } from '../../common/schemas.ts';
import { listAuditGroups } from './list-audit-groups.ts';
import { listAuditActors, listAuditEntries } from './queries.ts';
import {
  auditActorSchema,
  auditEntrySchema,
  auditGroupSchema,
  auditGroupsQuerySchema,
  auditQuerySchema,
} from './schemas.ts';

export const auditRoutes: FastifyPluginCallbackZod = app => {
  app.get(
    '/audit',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listAuditEntries',
        tags: ['audit'],
        querystring: auditQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    request => listAuditEntries(app.dependencies.database, request.query),
  );

  app.get(
    '/audit/groups',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listAuditGroups',
        tags: ['audit'],
        querystring: auditGroupsQuerySchema,
        response: { 200: createPageSchema(auditGroupSchema) },
      },
    },
    request => listAuditGroups(app.dependencies.database, request.query),
  );

  app.get(
    '/audit/actors',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listAuditActors',
        tags: ['audit'],
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(auditActorSchema) },
      },
    },
    async ({ query }) => ({
      items: await listAuditActors(app.dependencies.database, query.buildingId),
    }),
  );
};
