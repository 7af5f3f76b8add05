import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { buildingQuerySchema, createListSchema } from '../../common/schemas.ts';
import { listContacts } from './list-contacts.ts';
import { contactSchema } from './schemas.ts';

export const contactRoutes: FastifyPluginCallbackZod = app => {
  app.get(
    '/contacts',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listContacts',
        tags: ['contacts'],
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(contactSchema) },
      },
    },
    async ({ query }) => ({
      items: await listContacts(app.dependencies.database, query.buildingId),
    }),
  );
};
