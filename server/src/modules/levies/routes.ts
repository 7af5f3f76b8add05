import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  noContentSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { cancelLevy } from './cancel-levy.ts';
import { createLevy } from './create-levy.ts';
import { getLevy, listLevies, listLevyFlats } from './queries.ts';
import { leviesQuerySchema, levyDetailSchema, levySchema, newLevySchema } from './schemas.ts';

const tags = ['levies'];

export const levyRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/levies',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listLevies',
        tags,
        querystring: leviesQuerySchema,
        response: { 200: createPageSchema(levySchema) },
      },
    },
    request => listLevies(database, request.query),
  );

  app.get(
    '/levies/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getLevy',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: levyDetailSchema },
      },
    },
    async ({ query, params }) => ({
      ...(await getLevy(database, query.buildingId, params.id)),
      flats: await listLevyFlats(database, params.id),
    }),
  );

  app.post(
    '/levies',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'createLevy',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newLevySchema,
        response: { 201: levySchema },
      },
    },
    async (request, reply) => {
      const levy = await runBuildingWrite(request, context => createLevy(context, request.body));
      return reply.code(201).send(levy);
    },
  );

  app.delete(
    '/levies/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'cancelLevy',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => cancelLevy(context, request.params.id));
      return reply.code(204).send();
    },
  );
};
