import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  buildingQuerySchema,
  createListSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { getFlat } from '../flats/queries.ts';
import { assertCanReadFlat, getFlatHistoryStart } from '../members/access.ts';
import { updateDue } from './change-dues.ts';
import { getFlatBalance, listDues } from './queries.ts';
import { dueChangesSchema, dueSchema, duesQuerySchema, flatBalanceSchema } from './schemas.ts';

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
      const historyStart = getFlatHistoryStart(member, query.flatId);
      await getFlat(database, query.buildingId, query.flatId);
      return { items: await listDues(database, { ...query, historyStart }) };
    },
  );

  app.patch(
    '/dues/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateDue',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: dueChangesSchema,
        response: { 200: dueSchema },
      },
    },
    request =>
      runBuildingWrite(request, context => updateDue(context, request.params.id, request.body)),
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
