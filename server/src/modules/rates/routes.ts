import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarMonth } from '../../common/calendar.ts';
import { buildingQuerySchema, createListSchema, noContentSchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { listFlatRates } from './queries.ts';
import { flatRateChangesSchema, flatRateSchema } from './schemas.ts';
import { setFlatRates } from './set-flat-rates.ts';

const tags = ['rates'];

export const rateRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/rates',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listFlatRates',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(flatRateSchema) },
      },
    },
    async ({ query }) => ({
      items: await listFlatRates(database, query.buildingId, getCalendarMonth(clock.getNow())),
    }),
  );

  app.patch(
    '/rates',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'setFlatRates',
        tags,
        querystring: buildingQuerySchema,
        body: flatRateChangesSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => setFlatRates(context, request.body));
      return reply.code(204).send();
    },
  );
};
