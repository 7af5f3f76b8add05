import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { buildingQuerySchema, createListSchema, idParamsSchema } from '../../common/schemas.ts';
import { getFlat } from '../flats/queries.ts';
import { assertCanReadFlat } from '../members/access.ts';
import { getFlatBalance, listDues } from './queries.ts';
import { dueSchema, duesQuerySchema, flatBalanceSchema } from './schemas.ts';

const tags = ['dues'];

export const dueRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/dues',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listDues',
        tags,
        querystring: duesQuerySchema,
        response: { 200: createListSchema(dueSchema) },
      },
    },
    async ({ member, query }) => {
      assertCanReadFlat(member, query.flatId);
      await getFlat(database, query.buildingId, query.flatId);
      return { items: await listDues(database, query) };
    },
  );

  app.get(
    '/flats/:id/balance',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getFlatBalance',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: flatBalanceSchema },
      },
    },
    ({ member, params }) => {
      assertCanReadFlat(member, params.id);
      return getFlatBalance(database, member.buildingId, params.id);
    },
  );
};
