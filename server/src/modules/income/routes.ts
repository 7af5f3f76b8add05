import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { deleteIncomeEntry, updateIncomeEntry } from './change-income-entry.ts';
import { insertIncomeEntries } from './insert-income-entries.ts';
import { getIncomeEntry, listIncomeEntries } from './queries.ts';
import {
  incomeChangesSchema,
  incomeDeletionSchema,
  incomeEntrySchema,
  incomeQuerySchema,
  newIncomeEntrySchema,
} from './schemas.ts';

const tags = ['income'];

export const incomeRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/income',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listIncomeEntries',
        tags,
        querystring: incomeQuerySchema,
        response: { 200: createPageSchema(incomeEntrySchema) },
      },
    },
    request => listIncomeEntries(database, request.query),
  );

  app.get(
    '/income/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getIncomeEntry',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: incomeEntrySchema },
      },
    },
    ({ member, params }) => getIncomeEntry(database, member.buildingId, params.id),
  );

  app.post(
    '/income',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'createIncomeEntry',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newIncomeEntrySchema,
        response: { 201: incomeEntrySchema },
      },
    },
    async (request, reply) => {
      const entries = await runBuildingWrite(request, context =>
        insertIncomeEntries(context, [request.body]),
      );
      return reply.code(201).send(getOnlyRow(entries));
    },
  );

  app.patch(
    '/income/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateIncomeEntry',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: incomeChangesSchema,
        response: { 200: incomeEntrySchema },
      },
    },
    request =>
      runBuildingWrite(request, context =>
        updateIncomeEntry(context, request.params.id, request.body),
      ),
  );

  app.delete(
    '/income/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'deleteIncomeEntry',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: incomeDeletionSchema,
        response: { 200: incomeEntrySchema },
      },
    },
    request =>
      runBuildingWrite(request, context =>
        deleteIncomeEntry(context, request.params.id, request.body.version),
      ),
  );
};
