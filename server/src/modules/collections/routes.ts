import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createListSchema } from '../../common/schemas.ts';
import { listCollections } from './list-collections.ts';
import { collectionsQuerySchema, flatCollectionSchema } from './schemas.ts';

export const collectionRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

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
      items: await listCollections(database, request.query),
    }),
  );
};
