import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  noContentSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { deleteSplit, updateSplit } from './change-split.ts';
import { createSplit } from './create-split.ts';
import {
  newSplitSchema,
  settlementSchema,
  shareParamsSchema,
  splitDetailSchema,
  splitReplacementSchema,
} from './schemas.ts';
import { setShareSettled } from './set-share-settled.ts';

const tags = ['splits'];

export const splitWriteRoutes: FastifyPluginCallbackZod = app => {
  app.post(
    '/splits',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'createSplit',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newSplitSchema,
        response: { 201: splitDetailSchema },
      },
    },
    async (request, reply) => {
      const split = await runBuildingWrite(request, context => createSplit(context, request.body));
      return reply.code(201).send(split);
    },
  );

  app.put(
    '/splits/:id',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'updateSplit',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: splitReplacementSchema,
        response: { 200: splitDetailSchema },
      },
    },
    request =>
      runBuildingWrite(request, context => updateSplit(context, request.params.id, request.body)),
  );

  app.put(
    '/splits/:id/shares/:userId',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'setShareSettled',
        tags,
        params: shareParamsSchema,
        querystring: buildingQuerySchema,
        body: settlementSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context =>
        setShareSettled(context, request.params, request.body),
      );
      return reply.code(204).send();
    },
  );

  app.delete(
    '/splits/:id',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'deleteSplit',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => deleteSplit(context, request.params.id));
      return reply.code(204).send();
    },
  );
};
