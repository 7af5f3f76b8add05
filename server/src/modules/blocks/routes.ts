import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  buildingQuerySchema,
  createListSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { removalResultSchema } from '../flats/schemas.ts';
import { listBlocks } from './queries.ts';
import { removeBlock } from './remove-block.ts';
import { createBlock, renameBlock } from './save-block.ts';
import { blockBodySchema, blockSchema } from './schemas.ts';

const tags = ['blocks'];

export const blockRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/blocks',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listBlocks',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(blockSchema) },
      },
    },
    async request => ({ items: await listBlocks(database, request.query.buildingId) }),
  );

  app.post(
    '/blocks',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'createBlock',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: blockBodySchema,
        response: { 201: blockSchema },
      },
    },
    async (request, reply) => {
      const block = await runBuildingWrite(request, context =>
        createBlock(context, request.body.name),
      );
      return reply.code(201).send(block);
    },
  );

  app.patch(
    '/blocks/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'renameBlock',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        body: blockBodySchema,
        response: { 200: blockSchema },
      },
    },
    request =>
      runBuildingWrite(request, context =>
        renameBlock(context, request.params.id, request.body.name),
      ),
  );

  app.delete(
    '/blocks/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'removeBlock',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: removalResultSchema },
      },
    },
    request => runBuildingWrite(request, context => removeBlock(context, request.params.id)),
  );
};
