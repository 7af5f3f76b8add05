import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarMonth } from '../../common/calendar.ts';
import { buildingQuerySchema, createListSchema, noContentSchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { previewRepricing } from './plan-repricing.ts';
import { listFlatRates } from './queries.ts';
import {
  flatRateChangesSchema,
  flatRateSchema,
  proposedRateSchema,
  rateScopeSchema,
  repricingPreviewSchema,
} from './schemas.ts';
import { setFlatRates } from './set-flat-rates.ts';
import { cancelScheduledRates } from './store-rates.ts';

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

  app.post(
    '/rates/preview',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'previewRepricing',
        tags,
        querystring: buildingQuerySchema,
        body: proposedRateSchema,
        response: { 200: repricingPreviewSchema },
      },
    },
    ({ query, body }) => previewRepricing(database, { ...query, now: clock.getNow() }, body),
  );

  app.delete(
    '/rates',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'cancelScheduledRates',
        tags,
        querystring: buildingQuerySchema,
        body: rateScopeSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => cancelScheduledRates(context, request.body));
      return reply.code(204).send();
    },
  );
};
