import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { assertOwnFlat } from '../members/access.ts';
import { createRequest } from './create-request.ts';
import { countRequests, getRequestDetail, listRequests } from './queries.ts';
import {
  newRequestSchema,
  requestChangesSchema,
  requestCountsSchema,
  requestDetailSchema,
  requestSchema,
  requestsQuerySchema,
} from './schemas.ts';
import { updateRequest } from './update-request.ts';

const tags = ['requests'];

export const requestRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/requests',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listRequests',
        tags,
        querystring: requestsQuerySchema,
        response: { 200: createPageSchema(requestSchema) },
      },
    },
    ({ member, query }) => listRequests(database, member, query),
  );

  app.get(
    '/requests/counts',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'countRequests',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: requestCountsSchema },
      },
    },
    ({ member }) => countRequests(database, member),
  );

  app.get(
    '/requests/:id',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getRequest',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: requestDetailSchema },
      },
    },
    ({ member, params }) => getRequestDetail(database, member, params.id),
  );

  app.post(
    '/requests',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'createRequest',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newRequestSchema,
        response: { 201: requestSchema },
      },
    },
    async (request, reply) => {
      assertOwnFlat(request.member, request.body.flatId);
      const created = await runBuildingWrite(request, context =>
        createRequest(context, { ...request.body, source: 'resident' }),
      );
      return reply.code(201).send(created);
    },
  );

  app.patch(
    '/requests/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateRequest',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: requestChangesSchema,
        response: { 200: requestSchema },
      },
    },
    request =>
      runBuildingWrite(request, context => updateRequest(context, request.params.id, request.body)),
  );
};
