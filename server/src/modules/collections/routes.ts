import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarDate } from '../../common/calendar.ts';
import { createListSchema } from '../../common/schemas.ts';
import { listCollections } from './list-collections.ts';
import { collectionsQuerySchema, flatCollectionSchema } from './schemas.ts';

export const collectionRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/collections',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listCollections',
        tags: ['collections'],
        querystring: collectionsQuerySchema,
        response: { 200: createListSchema(flatCollectionSchema) },
      },
    },
    async request => ({
      items: await listCollections(database, request.query, getCalendarDate(clock.getNow())),
    }),
  );
};
