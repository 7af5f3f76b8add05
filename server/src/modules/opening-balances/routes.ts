import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { buildingQuerySchema, createListSchema, noContentSchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { listOpeningBalances } from './queries.ts';
import { flatOpeningBalanceSchema, openingBalanceChangesSchema } from './schemas.ts';
import { setOpeningBalances } from './set-opening-balances.ts';

const tags = ['opening-balances'];

export const openingBalanceRoutes: FastifyPluginCallbackZod = app => {
  app.get(
    '/opening-balances',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listOpeningBalances',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(flatOpeningBalanceSchema) },
      },
    },
    async ({ query }) => ({
      items: await listOpeningBalances(app.dependencies.database, query.buildingId),
    }),
  );

  app.patch(
    '/opening-balances',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'setOpeningBalances',
        tags,
        querystring: buildingQuerySchema,
        body: openingBalanceChangesSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => setOpeningBalances(context, request.body.items));
      return reply.code(204).send();
    },
  );
};
