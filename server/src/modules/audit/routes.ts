import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import { listAuditEntries } from './queries.ts';
import { auditEntrySchema, auditQuerySchema } from './schemas.ts';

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
};
