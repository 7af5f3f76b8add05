import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import { buildOccupantFilter } from './access.ts';
import { listVisitors } from './queries.ts';
import { visitorSchema, visitorsQuerySchema } from './schemas.ts';

const listSchema = {
  tags: ['visitors'],
  querystring: visitorsQuerySchema,
  response: { 200: createPageSchema(visitorSchema) },
};

export const visitorRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/visitors',
    { config: { access: ['admin'] }, schema: { ...listSchema, operationId: 'listVisitors' } },
    ({ query }) => listVisitors(database, query),
  );

  app.get(
    '/visitors/mine',
    {
      config: { access: ['admin', 'resident'] },
      schema: { ...listSchema, operationId: 'listOwnVisitors' },
    },
    ({ member, query }) => listVisitors(database, query, buildOccupantFilter(member)),
  );
};
